import { useState, type ReactElement, type ReactNode } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { Failure } from "@/src/components/ui/feedback/Problem";
import { useKeptCopies } from "@/src/hooks/data/backups";
import { useBackupPick, type RestoreSource } from "@/src/hooks/data/restore";
import { t } from "@/src/utils/i18n";

import { KeptCopies } from "./KeptCopies";
import { RestoreDialog } from "./RestoreDialog";

interface RestoreChoicesProps {
  /** What gets the accent, on a screen whose main action is restoring. */
  main?: "file" | "newestCopy";
  onRestored?(): void;
  /** Goes between the buttons and the list of copies. */
  children?: ReactNode;
}

export function RestoreChoices({ main, onRestored, children }: RestoreChoicesProps): ReactElement {
  const [source, setSource] = useState<RestoreSource | null>(null);
  const pick = useBackupPick(setSource);
  const copies = useKeptCopies();
  const checked = copies?.filter((copy) => copy.summary) ?? [];
  const offersNewest = main === "newestCopy" && checked.length > 0;
  return (
    <>
      {offersNewest && (
        <AppButton label={t("recovery.newest")} onPress={() => setSource({ copies: checked })} />
      )}
      <AppButton
        look={main && !offersNewest ? "primary" : "plain"}
        label={t("backup.fromFile")}
        onPress={pick.run}
      />
      <Failure error={pick.error} otherwise={t("backup.refusal.unreadable")} />
      {children}
      {copies && <KeptCopies copies={copies} onChoose={(copy) => setSource({ copies: [copy] })} />}
      {source && (
        <RestoreDialog source={source} onClose={() => setSource(null)} onRestored={onRestored} />
      )}
    </>
  );
}
