import { useState, type ReactElement } from "react";

import { ExportControls } from "@/src/components/more/ExportControls";
import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { AppDialog, DialogBody } from "@/src/components/ui/dialogs/AppDialog";
import { useStatementExport } from "@/src/hooks/data/statements";
import { formatMonth } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";

function ExportDialog({ month, onClose }: { month: string; onClose(): void }): ReactElement {
  const write = useStatementExport(month, onClose);
  return (
    <AppDialog
      title={t("statement.exportTitle", { month: formatMonth(month) })}
      isBusy={write.isBusy}
      onDismiss={onClose}
    >
      <DialogBody>
        <ExportControls write={write} />
        <AppButton look="plain" label={t("common.cancel")} onPress={onClose} />
      </DialogBody>
    </AppDialog>
  );
}

export function StatementExport({ month }: { month: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <GlyphButton
        glyph="export-variant"
        label={t("export.action")}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ExportDialog month={month} onClose={() => setOpen(false)} />}
    </>
  );
}
