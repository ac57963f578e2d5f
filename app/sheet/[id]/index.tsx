import { useLocalSearchParams } from "expo-router";
import { useLayoutEffect, type ReactElement } from "react";

import { SheetScreen } from "@/src/components/sheets/SheetScreen";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { useSheet } from "@/src/hooks/data/sheets";
import { withdrawUndo } from "@/src/stores/toast";
import { t } from "@/src/utils/i18n";

export default function FillSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Over a sheet, Undo would cover a field and seem to be about the typing.
  useLayoutEffect(withdrawUndo, []);
  return (
    <Loaded query={useSheet(id)} missing={t("missing.supplier")}>
      {(sheet) => <SheetScreen key={id} opened={sheet} />}
    </Loaded>
  );
}
