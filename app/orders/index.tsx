import type { ReactElement } from "react";

import { OrderBoardList } from "@/src/components/sheets/OrderBoardList";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useOrderBoard } from "@/src/hooks/data/orders";
import { t } from "@/src/utils/i18n";

export default function Orders(): ReactElement {
  return (
    <Loaded query={useOrderBoard()} missing={t("missing.page")}>
      {(board) => (
        <Screen title={t("sheets.order.title")}>
          <OrderBoardList board={board} />
        </Screen>
      )}
    </Loaded>
  );
}
