import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppDialog, DialogBody } from "@/src/components/ui/dialogs/AppDialog";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { Progress } from "@/src/components/ui/feedback/Progress";
import { AppText } from "@/src/components/ui/text/AppText";
import { useDecimalsAnswer } from "@/src/hooks/data/settings";
import type { DecimalsAnswer, DecimalsQuestion } from "@/src/types/settings";
import { t } from "@/src/utils/i18n";
import { isolated } from "@/src/utils/lines";
import { formatMoney } from "@/src/utils/money";

const ANSWERS: DecimalsAnswer[] = ["keep", "reformat"];

/** What an answer would do to the price that the question shows. */
function effectOf(answer: DecimalsAnswer, question: DecimalsQuestion): string {
  const { after, example, roundedCount: count, isTooLarge } = question;
  const price = formatMoney(answer === "keep" ? example.afterMinor : example.beforeMinor, after);
  if (answer === "reformat") return t("settings.reformatEffect", { price });
  if (isTooLarge) return t("settings.tooLarge", { price });
  return t("settings.keepEffect", { price, count });
}

interface DecimalsDialogProps {
  question: DecimalsQuestion;
  onAnswered(): void;
  onCancel(): void;
}

export function DecimalsDialog({
  question,
  onAnswered,
  onCancel,
}: DecimalsDialogProps): ReactElement {
  const { before, after, example, roundedCount, isTooLarge } = question;
  const { run, isBusy, error } = useDecimalsAnswer(after);
  const [chosen, setChosen] = useState<DecimalsAnswer>();
  const mainAnswer = roundedCount === 0 && !isTooLarge ? "keep" : null;
  return (
    <AppDialog title={t("settings.decimalsTitle")} isBusy={isBusy} onDismiss={onCancel}>
      <DialogBody>
        <AppText tone="quiet">
          {t(`settings.example.${example.kind}`, {
            name: isolated(example.name),
            price: formatMoney(example.beforeMinor, before),
          })}
        </AppText>
        {ANSWERS.map((answer) => (
          <View key={answer} className="gap-1">
            <AppButton
              look={answer === mainAnswer ? "primary" : "plain"}
              label={t(`settings.${answer}`)}
              isBusy={isBusy && answer === chosen}
              onPress={() => {
                setChosen(answer);
                run(answer, onAnswered);
              }}
            />
            <AppText weight="medium" className="pb-1 text-center">
              {effectOf(answer, question)}
            </AppText>
          </View>
        ))}
      </DialogBody>
      <Failure error={error} />
      {isBusy ? (
        <Progress label={t("settings.saving")} />
      ) : (
        <AppButton look="plain" label={t("common.cancel")} onPress={onCancel} />
      )}
    </AppDialog>
  );
}
