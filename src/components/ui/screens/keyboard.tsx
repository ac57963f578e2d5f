import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export { KeyboardProvider } from "react-native-keyboard-controller";

// Room under the focused field for its message and for the footer that rides on the keyboard.
const BELOW_FIELD = 120;

/** Fills its parent down to the keyboard. The parent must start at the top of the window. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  // The keyboard covers the home bar, so the room that the children keep for it is given back.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** Scrolls the focused field clear of the keyboard. */
export function FieldScroller({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAwareScrollView bottomOffset={BELOW_FIELD} keyboardShouldPersistTaps="handled">
      {children}
    </KeyboardAwareScrollView>
  );
}

export function OnKeyboard({ children }: PropsWithChildren): ReactElement {
  // The keyboard covers the home bar, so the footer's room for it is given back.
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
