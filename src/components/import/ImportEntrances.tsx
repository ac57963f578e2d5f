import type { ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import { useOpen } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";

export function ImportRow(): ReactElement {
  const open = useOpen();
  return (
    <RowCard
      glyph="file-import-outline"
      title={t("import.title")}
      detail={t("import.from")}
      onPress={() => open("/import")}
    />
  );
}

export function ImportButton(): ReactElement {
  const open = useOpen();
  return <AppButton look="plain" label={t("import.title")} onPress={() => open("/import")} />;
}
