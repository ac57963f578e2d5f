import type { ReactElement } from "react";

import { t } from "@/src/utils/i18n";

import { ConfirmDialog } from "./ConfirmDialog";

export function DiscardDialog(answers: { onConfirm(): void; onCancel(): void }): ReactElement {
  return (
    <ConfirmDialog
      title={t("common.discardTitle")}
      message={t("common.discardMessage")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      {...answers}
    />
  );
}
