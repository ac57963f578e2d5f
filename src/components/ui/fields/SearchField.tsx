import { useIsFocused } from "expo-router";
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type Ref,
} from "react";
import { Keyboard, TextInput, View, type TextInputSubmitEditingEvent } from "react-native";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { Problem } from "@/src/components/ui/feedback/Problem";
import { Glyph } from "@/src/components/ui/text/Glyph";
import { useScans } from "@/src/hooks/ui/useScans";
import { CARET } from "@/src/theme/caret";
import { colors } from "@/src/theme/tokens";
import { t } from "@/src/utils/i18n";
import { searchProblem } from "@/src/validations/search";

import { PasteGuard } from "./PasteGuard";
import { selectAll } from "./selectAll";

interface SearchFieldProps {
  hint: string;
  /** A screen that sets this back to "" empties the box. */
  search?: string;
  onSearch(search: string): void;
  /** Takes each code that ends in Enter, and the box is emptied. Without it, the code stays. */
  onScan?(code: string): void;
  ref?: Ref<{ focus(): void }>;
}

// Above a scanner, iOS shows a strip that counts as a keyboard too.
const TALLEST_STRIP = 150;
const isTypedOnScreen = (): boolean =>
  Keyboard.isVisible() && (Keyboard.metrics()?.height ?? 0) > TALLEST_STRIP;

export function SearchField({
  hint,
  search,
  onSearch,
  onScan,
  ref,
}: SearchFieldProps): ReactElement {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [text, setText] = useState("");
  const [isFocused, setFocused] = useState(false);
  const [lastScan, setLastScan] = useState<{ length: number } | null>(null);
  const [clearings, setClearings] = useState(0);
  const isInFront = useIsFocused();
  const problem = searchProblem(text);
  const isEmpty = text === "" || (search === "" && text.trim() !== "" && !problem);

  function change(typed: string): void {
    setText(typed);
    setLastScan(null);
    if (!searchProblem(typed)) onSearch(typed.trim());
  }

  function clear(): void {
    input.current?.clear();
    setClearings(clearings + 1);
    change("");
  }

  const scanning = useScans(change, (code, length) => {
    if (!onScan) return setLastScan({ length });
    clear();
    onScan(code);
  });

  /** The on-screen Search key ends no code: what is typed next adds to the same search. */
  function submit(event: TextInputSubmitEditingEvent): void {
    if (!onScan && isTypedOnScreen()) Keyboard.dismiss();
    else scanning.onSubmitEditing?.(event);
  }

  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));
  // A phone ignores a `clear()` that was sent before its latest key had been drawn.
  useEffect(() => {
    if (isEmpty) input.current?.clear();
  }, [isEmpty, clearings]);
  // A scanned code stays selected, also after a visit to its product, so the next one replaces it.
  useEffect(() => {
    if (!lastScan || !isInFront || !input.current) return;
    input.current.focus();
    selectAll(input.current, lastScan.length);
  }, [lastScan, isInFront]);

  return (
    <View className="gap-1">
      <PasteGuard>
        <View
          className={`flex-row items-center rounded-control border pl-3 ${isFocused ? "border-ink" : "border-edge"}`}
        >
          <Glyph name="magnify" color="quiet" />
          <TextInput
            {...CARET}
            {...scanning}
            ref={input}
            aria-label={t("common.search")}
            placeholder={hint}
            placeholderTextColor={colors.quiet}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
            // Enter keeps the focus: a phone follows the first of these, and a browser the second.
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={submit}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            className="min-h-[50px] min-w-0 flex-1 px-2 font-regular text-[0.9375rem] text-ink web:text-ellipsis web:outline-none"
          />
          {!isEmpty && (
            <GlyphButton glyph="close" label={t("common.clearSearch")} onPress={clear} />
          )}
        </View>
      </PasteGuard>
      <Problem message={problem} />
    </View>
  );
}
