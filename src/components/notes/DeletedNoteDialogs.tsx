import type { ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppDialog, ButtonRow, DialogBody } from "@/src/components/ui/dialogs/AppDialog";
import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import { StorageProblem } from "@/src/components/ui/feedback/EmptyState";
import { AppText } from "@/src/components/ui/text/AppText";
import { useDeletedNote, useDeleteForever } from "@/src/hooks/data/deletedNotes";
import type { DeletedNote } from "@/src/types/note";
import { t } from "@/src/utils/i18n";
import { shortName } from "@/src/utils/lines";
import { joinedText } from "@/src/utils/noteText";

interface DialogProps {
  note: DeletedNote;
  onClose(): void;
}

export function ReadingDialog({
  note,
  onRestore,
  onClose,
}: DialogProps & { onRestore(note: DeletedNote): void }): ReactElement | null {
  const { data, error, refetch, isPending } = useDeletedNote(note.id);
  if (isPending) return null;
  return (
    <AppDialog title={t("deletedNotes.readingTitle")} onDismiss={onClose}>
      <DialogBody>
        {error && <StorageProblem error={error} onRetry={refetch} />}
        <AppText selectable>{data && joinedText(data)}</AppText>
      </DialogBody>
      <ButtonRow>
        <AppButton grow look="plain" label={t("common.done")} onPress={onClose} />
        <AppButton
          grow
          label={t("deletedNotes.restore")}
          onPress={() => {
            onClose();
            onRestore(note);
          }}
        />
      </ButtonRow>
    </AppDialog>
  );
}

export function DeleteForeverDialog({ note, onClose }: DialogProps): ReactElement {
  const deletion = useDeleteForever();
  return (
    <ConfirmDialog
      title={t("deletedNotes.deleteTitle", { name: shortName(note.heading) })}
      message={t("deletedNotes.deleteMessage")}
      confirmLabel={t("deletedNotes.deleteForever")}
      write={deletion}
      onConfirm={() => deletion.run(note.id, onClose)}
      onCancel={onClose}
    />
  );
}
