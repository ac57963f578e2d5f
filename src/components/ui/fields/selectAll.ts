import type { ComponentRef } from "react";
import type { TextInput } from "react-native";

export function selectAll(input: ComponentRef<typeof TextInput>, length: number): void {
  input.setSelection(0, length);
}

export const SELECT_ON_FOCUS = { selectTextOnFocus: true };
