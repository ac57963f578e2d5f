import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SheetScreen } from "@/src/components/sheets/SheetScreen";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { useSheet } from "@/src/hooks/data/sheets";
import { t } from "@/src/utils/i18n";

export default function FillSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useSheet(id)} missing={t("missing.supplier")}>
      {(sheet) => <SheetScreen key={id} opened={sheet} />}
    </Loaded>
  );
}
