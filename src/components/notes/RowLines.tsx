import type { ReactElement, ReactNode } from "react";
import { Text } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import type { NoteLines } from "@/src/types/note";
import { markMatches } from "@/src/utils/search";

function highlighted(text: string, words: string[]): ReactNode {
  return markMatches(text, words).map((run, index) =>
    run.matched ? (
      <Text key={index} testID="match" className="bg-caution-edge text-ink">
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}

interface RowLinesProps {
  lines: NoteLines & { hasTitle?: boolean };
  footer: string;
  /** What is being searched for. */
  words?: string[];
}

/** The text of a note's row. */
export function RowLines({ lines, footer, words = [] }: RowLinesProps): ReactElement {
  const isResult = words.length > 0;
  // Only the heading can show a match in the title. One in the body has the line under it.
  const headingLines = isResult && lines.hasTitle ? undefined : 2;
  return (
    <>
      <AppText size="strong" weight="semibold" numberOfLines={headingLines}>
        {highlighted(lines.heading, words)}
      </AppText>
      {lines.preview !== "" && (
        <AppText size="caption" tone="quiet" numberOfLines={isResult ? 2 : 1}>
          {highlighted(lines.preview, words)}
        </AppText>
      )}
      <AppText size="small" tone="quiet">
        {footer}
      </AppText>
    </>
  );
}
