import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppDialog, ButtonRow, DialogBody } from "@/src/components/ui/dialogs/AppDialog";
import { AppText } from "@/src/components/ui/text/AppText";
import type { NoteDraft } from "@/src/hooks/data/notes";
import type { NoteText } from "@/src/types/note";
import { countCharacters, isBlank } from "@/src/utils/characters";
import { t } from "@/src/utils/i18n";
import { isBlankNote } from "@/src/utils/noteText";
import { fieldProblem, withTitleInBody } from "@/src/validations/note";

const FIELDS = ["title", "body"] as const;

interface Choices {
  onStay(): void;
  onDiscard(): void;
}

function StayOrDiscard({ onStay, onDiscard }: Choices): ReactElement {
  return (
    <ButtonRow>
      <AppButton grow look="plain" label={t("common.keepEditing")} onPress={onStay} />
      <AppButton grow look="danger" label={t("common.discard")} onPress={onDiscard} />
    </ButtonRow>
  );
}

function WhatIsKept({ text }: { text: NoteText }): ReactElement {
  if (isBlankNote(text)) return <AppText>{t("notes.unfit.keepsNothing")}</AppText>;
  return (
    <>
      <AppText>{t("notes.unfit.keeps")}</AppText>
      <View className="gap-2 rounded-control bg-panel p-3">
        {FIELDS.filter((field) => !isBlank(text[field])).map((field) => (
          <View key={field}>
            <AppText size="small" tone="quiet">
              {t("notes.unfit.length", {
                field: t(`notes.${field}`),
                count: countCharacters(text[field]),
              })}
            </AppText>
            <AppText numberOfLines={3}>{text[field].trim()}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

export function UnfitDialog({ draft, onStay }: { draft: NoteDraft; onStay(): void }): ReactElement {
  const shown = useStore(draft.state, (state) => state.shown);
  const kept = useStore(draft.state, useShallow(draft.textWithoutUnfit));
  const moved = withTitleInBody(shown);
  const problems = FIELDS.flatMap((field) => {
    const problem = fieldProblem(field, shown[field]);
    return problem ? t("notes.unfit.problem", { field: t(`notes.${field}`), problem }) : [];
  });
  return (
    <AppDialog title={t("notes.unfit.title")} onDismiss={onStay}>
      <DialogBody>
        <AppText tone="quiet">{problems.join("\n")}</AppText>
        {moved && <AppButton label={t("notes.moveTitle")} onPress={() => draft.rewrite(moved)} />}
        <WhatIsKept text={kept} />
        <StayOrDiscard onStay={onStay} onDiscard={() => draft.rewrite(kept)} />
      </DialogBody>
    </AppDialog>
  );
}

export function UnsavedDialog({
  onRetry,
  ...choices
}: Choices & { onRetry(): void }): ReactElement {
  return (
    <AppDialog title={t("notes.failedTitle")} onDismiss={choices.onStay}>
      <DialogBody>
        <AppText tone="quiet">{t("notes.failedMessage")}</AppText>
        <AppButton label={t("common.retry")} onPress={onRetry} />
        <StayOrDiscard {...choices} />
      </DialogBody>
    </AppDialog>
  );
}
