import { useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { Problem } from "@/src/components/ui/feedback/Problem";
import { Glyph } from "@/src/components/ui/text/Glyph";
import { colors } from "@/src/theme/tokens";
import { t } from "@/src/utils/i18n";
import { searchProblem } from "@/src/validations/search";

import { PasteGuard } from "./PasteGuard";

interface SearchFieldProps {
  hint: string;
  onSearch(search: string): void;
}

export function SearchField({ hint, onSearch }: SearchFieldProps): ReactElement {
  const [text, setText] = useState("");
  const [isFocused, setFocused] = useState(false);

  function change(typed: string): void {
    setText(typed);
    if (!searchProblem(typed)) onSearch(typed.trim());
  }

  return (
    <View className="gap-1">
      <PasteGuard>
        <View
          className={`flex-row items-center rounded-control border pl-3 ${isFocused ? "border-accent" : "border-hairline"}`}
        >
          <Glyph name="magnify" color="quiet" />
          <TextInput
            aria-label={t("common.search")}
            placeholder={hint}
            placeholderTextColor={colors.quiet}
            cursorColor={colors.accent}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
            value={text}
            onChangeText={change}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            className="min-h-[50px] min-w-0 flex-1 px-2 font-regular text-[0.9375rem] text-ink web:text-ellipsis web:outline-none"
          />
          {text !== "" && (
            <GlyphButton
              glyph="close"
              color="quiet"
              label={t("common.clearSearch")}
              onPress={() => change("")}
            />
          )}
        </View>
      </PasteGuard>
      <Problem message={searchProblem(text)} />
    </View>
  );
}
