import type { ReactElement } from "react";

import { RowCard } from "@/src/components/ui/lists/RowCard";
import { useBackupRecord } from "@/src/hooks/data/backups";
import { useOpen } from "@/src/hooks/ui/navigation";
import { useToday } from "@/src/hooks/ui/useToday";
import type { BackupRecord } from "@/src/types/backup";
import { formatDay } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";

function describe({ savedAt, folder }: BackupRecord, today: number): string {
  return dotted(
    savedAt ? t("backup.lastSaved", { when: formatDay(savedAt, today) }) : t("backup.neverSaved"),
    folder?.isFailing && t("backup.folder.stopped"),
  );
}

export function BackupRow(): ReactElement {
  const record = useBackupRecord();
  const today = useToday();
  const open = useOpen();
  return (
    <RowCard
      glyph="shield-check-outline"
      title={t("backup.title")}
      detail={record && describe(record, today)}
      onPress={() => open("/backup")}
    />
  );
}
