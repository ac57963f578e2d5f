import type { ComponentProps, PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View, type ScrollViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export { KeyboardProvider } from "react-native-keyboard-controller";

// Room under the focused field for its message and for the footer that rides on the keyboard.
const BELOW_FIELD = 150;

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
export function FieldScroller({
  ref,
  children,
}: Pick<ComponentProps<typeof KeyboardAwareScrollView>, "ref" | "children">): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={BELOW_FIELD}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** The same for a virtualised list whose rows hold fields. */
export const FIELD_LIST = {
  renderScrollComponent: (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
    <KeyboardAwareScrollView {...props} bottomOffset={BELOW_FIELD} />
  ),
  // Android detaches the rows that are out of sight, and a detached field takes no focus.
  removeClippedSubviews: false,
};

/** Gives up its room while the keyboard is open. */
export function AwayWhileTyping({ children }: PropsWithChildren): ReactElement {
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  return <View style={isTyping && styles.away}>{children}</View>;
}

export function OnKeyboard({ children }: PropsWithChildren): ReactElement {
  // The keyboard covers the home bar, so the footer's room for it is given back.
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, away: { display: "none" } });
