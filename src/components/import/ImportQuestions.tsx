import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Segments } from "@/src/components/ui/fields/Segments";
import { AppText } from "@/src/components/ui/text/AppText";
import { Heading } from "@/src/components/ui/text/Heading";
import type { ImportChoices, ImportPlan } from "@/src/types/import";
import { t } from "@/src/utils/i18n";

function Question({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      <Heading>{title}</Heading>
      <AppText size="caption" tone="quiet">
        {hint}
      </AppText>
      {children}
    </View>
  );
}

interface ImportQuestionsProps {
  plan: ImportPlan;
  choices: ImportChoices;
  onChoose(choice: ImportChoices): void;
}

/** What the file leaves open. Neither answer is chosen beforehand. */
export function ImportQuestions({ plan, choices, onChoose }: ImportQuestionsProps): ReactElement {
  const { markQuestion, quantityQuestion } = plan;
  return (
    <>
      {markQuestion && (
        <Question
          title={t("import.mark.question", { said: markQuestion.said })}
          hint={t("import.mark.hint", { row: markQuestion.row })}
        >
          <Segments
            values={[".", ","] as const}
            labelOf={(mark) => markQuestion.readings[mark]}
            selected={choices.mark}
            onSelect={(mark) => onChoose({ mark })}
          />
        </Question>
      )}
      {quantityQuestion && (
        <Question
          title={t("import.quantities.question", { count: quantityQuestion.count })}
          hint={t("import.quantities.hint", quantityQuestion.example)}
        >
          <Segments
            values={["file", "shop"] as const}
            labelOf={(source) => t(`import.quantities.${source}`)}
            selected={choices.quantities}
            onSelect={(quantities) => onChoose({ quantities })}
          />
        </Question>
      )}
    </>
  );
}
