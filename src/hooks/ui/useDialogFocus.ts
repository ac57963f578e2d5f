import { useRef, type ComponentRef, type RefObject } from "react";
import type { View } from "react-native";

export type CardRef = RefObject<ComponentRef<typeof View> | null>;

/** On a phone, Paper handles the back button and keeps a screen reader inside the dialog. */
export function useDialogFocus(_onDismiss: () => void): CardRef {
  return useRef(null);
}
