import type { PressableProps } from "react-native";

export interface RowAction {
  /** Tells actions apart, whatever their labels say. */
  name: string;
  label: string;
  isDestructive?: boolean;
  run(): void;
}

/** Offers a screen reader what a long press or a swipe offers. */
export function screenReaderActions(actions: RowAction[]): PressableProps {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}
