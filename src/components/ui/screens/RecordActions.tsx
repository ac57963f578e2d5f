import { useState, type ReactElement } from "react";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import { useLeave } from "@/src/hooks/ui/navigation";
import { showToast } from "@/src/stores/toast";
import { t } from "@/src/utils/i18n";

interface RecordActionsProps {
  name: string;
  /** What else the deletion does. */
  consequence: string;
  deletedMessage: string;
  onEdit(): void;
  onDelete(): Promise<void>;
}

/** Edit and Delete in a detail screen's header. Delete asks first, and then leaves the screen. */
export function RecordActions({
  name,
  consequence,
  deletedMessage,
  onEdit,
  onDelete,
}: RecordActionsProps): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const leave = useLeave();

  async function deleteAndLeave(): Promise<void> {
    await onDelete();
    setAsking(false);
    showToast(deletedMessage);
    leave();
  }

  return (
    <>
      <GlyphButton glyph="pencil-outline" label={t("common.edit")} onPress={onEdit} />
      <GlyphButton
        glyph="trash-can-outline"
        color="accent"
        label={t("common.delete")}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t("common.deleteTitle", { name })}
          message={consequence}
          confirmLabel={t("common.delete")}
          onConfirm={deleteAndLeave}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
