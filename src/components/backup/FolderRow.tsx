import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { MenuDialog } from "@/src/components/ui/dialogs/MenuDialog";
import { Failure, Problem } from "@/src/components/ui/feedback/Problem";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { useFolderChange } from "@/src/hooks/data/backups";
import type { CopyFolder } from "@/src/types/backup";
import { t } from "@/src/utils/i18n";

const CHANGES = ["choose", "forget"] as const;

export function FolderRow({ folder }: { folder: CopyFolder | null }): ReactElement {
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { run, error } = useFolderChange();
  const actions = CHANGES.map((name) => ({
    name,
    label: t(`backup.folder.${name}`),
    run: () => run(name),
  }));
  return (
    <View>
      <RowCard
        title={t("backup.folder.title")}
        detail={folder?.name ?? t("backup.folder.off")}
        onPress={() => (folder ? setMenuOpen(true) : run("choose"))}
      />
      {folder?.isFailing && <Problem message={t("backup.folder.failing")} />}
      <Failure error={error} />
      {isMenuOpen && (
        <MenuDialog
          title={t("backup.folder.title")}
          actions={actions}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </View>
  );
}
