import { useLayoutEffect, useState, type ReactElement } from "react";

import { ImportPreview } from "@/src/components/import/ImportPreview";
import { ImportResult } from "@/src/components/import/ImportResult";
import { ImportStart, ImportWaiting } from "@/src/components/import/ImportStart";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useImportFile, type Imported } from "@/src/hooks/data/imports";
import { withdrawUndo } from "@/src/stores/toast";
import { t } from "@/src/utils/i18n";

export default function ImportScreen(): ReactElement {
  const { file, share, error, choose, chooseSheet, cancel } = useImportFile();
  const [imported, setImported] = useState<Imported | null>(null);
  // An earlier action's Undo would cover the preview's answers.
  useLayoutEffect(withdrawUndo, []);

  function step(): ReactElement {
    if (imported) return <ImportResult {...imported} />;
    if (file) {
      return (
        <ImportPreview
          key={file.id}
          file={file}
          onFile={choose}
          onSheet={chooseSheet}
          onCancel={cancel}
          onImported={setImported}
        />
      );
    }
    if (share !== null)
      return <ImportWaiting label={t("import.reading")} share={share} onCancel={cancel} />;
    return <ImportStart error={error} onChoose={choose} />;
  }
  return <Screen title={t("import.title")}>{step()}</Screen>;
}
