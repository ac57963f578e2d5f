import type { ReactElement } from "react";

import { FolderRow } from "@/src/components/backup/FolderRow";
import { RestoreChoices } from "@/src/components/backup/RestoreChoices";
import { SaveSection } from "@/src/components/backup/SaveSection";
import { Screen } from "@/src/components/ui/screens/Screen";
import { ScrollingPage } from "@/src/components/ui/screens/ScrollingPage";
import { canKeepFolder, useBackupRecord } from "@/src/hooks/data/backups";
import { t } from "@/src/utils/i18n";

export default function BackupScreen(): ReactElement {
  const record = useBackupRecord();
  return (
    <Screen title={t("backup.title")}>
      {record && (
        <ScrollingPage>
          <SaveSection savedAt={record.savedAt} />
          <RestoreChoices>{canKeepFolder && <FolderRow folder={record.folder} />}</RestoreChoices>
        </ScrollingPage>
      )}
    </Screen>
  );
}
