import type { Href } from "expo-router";
import { useState, type ReactElement } from "react";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import type { Write } from "@/src/hooks/data/useWrite";
import { useLeave, useOpen } from "@/src/hooks/ui/navigation";
import { showToast } from "@/src/stores/toast";
import { t } from "@/src/utils/i18n";

interface RecordActionsProps {
  name?: string;
  form: Href;
  deletion: Write;
  /** What else the deletion does. */
  consequence: string;
  deletedMessage: string;
}

/** Edit and Delete in a detail screen's header. Delete asks first, and then leaves the screen. */
export function RecordActions({
  name,
  consequence,
  deletedMessage,
  form,
  deletion,
}: RecordActionsProps): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const [open, leave] = [useOpen(), useLeave()];

  function cancel(): void {
    setAsking(false);
    deletion.reset();
  }

  function finish(): void {
    setAsking(false);
    showToast(deletedMessage);
    leave();
  }

  return (
    <>
      <GlyphButton glyph="pencil-outline" label={t("common.edit")} onPress={() => open(form)} />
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
          write={deletion}
          onConfirm={() => deletion.run(undefined, finish)}
          onCancel={cancel}
        />
      )}
    </>
  );
}
