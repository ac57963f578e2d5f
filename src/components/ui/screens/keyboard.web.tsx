// A browser moves the page for its keyboard by itself.
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

export {
  Fragment as AwayWhileTyping,
  Fragment as KeyboardProvider,
  Fragment as OnKeyboard,
} from "react";
export { ScrollView as FieldScroller } from "react-native";

export const FIELD_LIST = {
  // With "on-drag", any scroll would end the focus, even the one that brings a field into view.
  keyboardDismissMode: "none",
  // A browser would leave a field that is half in view where it is.
  style: { scrollPaddingBottom: 96 },
};

export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-1">{children}</View>;
}
