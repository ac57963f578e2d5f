import { useRef } from "react";
import type { TextInputProps } from "react-native";

type ScanHandlers = Pick<TextInputProps, "onChangeText" | "onSelectionChange" | "onSubmitEditing">;

/**
 * Reads the codes that a keyboard scanner types, each ended by Enter, from an uncontrolled input.
 * A phone ignores a `clear()` or a selection once newer keys have arrived, so the text can still
 * start with the code before.
 */
export function useScans(
  onText: (text: string) => void,
  onScan: (code: string, textLength: number) => void,
): ScanHandlers {
  const leftover = useRef("");
  return {
    onChangeText(text) {
      const isJoined = text.length > leftover.current.length && text.startsWith(leftover.current);
      if (!isJoined) leftover.current = "";
      onText(text.slice(leftover.current.length));
    },
    onSelectionChange({ nativeEvent }) {
      if (nativeEvent.selection.start === 0) leftover.current = "";
    },
    onSubmitEditing({ nativeEvent: { text } }) {
      const code = text.startsWith(leftover.current) ? text.slice(leftover.current.length) : text;
      leftover.current = text;
      if (code.trim() !== "") onScan(code.trim(), text.length);
    },
  };
}
