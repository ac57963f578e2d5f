import type { ReactElement } from "react";
import { View } from "react-native";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { AppText } from "@/src/components/ui/text/AppText";
import { Locked } from "@/src/hooks/ui/useLocked";
import type { Statement } from "@/src/types/statement";
import { addMonths, formatMonth } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";

interface MonthStepperProps {
  statement: Statement;
  /** Ahead of the statement while that is being read, so that every quick tap counts. */
  chosen?: string;
  /** The latest month is given as none, since it can change. */
  onChoose(month?: string): void;
}

export function MonthStepper({ statement, chosen, onChoose }: MonthStepperProps): ReactElement {
  const month = chosen ?? statement.latest;
  const choose = (next: string): void => onChoose(next < statement.latest ? next : undefined);
  const arrow = (step: 1 | -1, isAtEnd: boolean): ReactElement => (
    <Locked value={isAtEnd}>
      <GlyphButton
        glyph={step > 0 ? "chevron-right" : "chevron-left"}
        label={t(step > 0 ? "statement.next" : "statement.previous")}
        color={isAtEnd ? "faint" : "ink"}
        onPress={() => choose(addMonths(month, step))}
      />
    </Locked>
  );
  return (
    <View className="min-h-control flex-row items-center rounded-control border border-edge px-1">
      {arrow(-1, month <= statement.first)}
      <AppText aria-live="polite" weight="semibold" className="flex-1 text-center">
        {formatMonth(statement.month)}
      </AppText>
      {arrow(1, month >= statement.latest)}
    </View>
  );
}
