import type { ComponentRef } from "react";
import type { TextInput } from "react-native";

import type { TextRange } from "@/src/types/note";

/** A phone scrolls to an input's selection. It gets no focus, so that no keyboard covers the text. */
export function showRange(input: ComponentRef<typeof TextInput>, { start, end }: TextRange): void {
  input.setSelection(start, end);
}
