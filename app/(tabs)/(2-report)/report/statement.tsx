import { useState, type ReactElement } from "react";

import { MonthStepper } from "@/src/components/statement/MonthStepper";
import { StatementExport } from "@/src/components/statement/StatementExport";
import { StatementPage } from "@/src/components/statement/StatementPage";
import { Segments } from "@/src/components/ui/fields/Segments";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { Screen } from "@/src/components/ui/screens/Screen";
import { useStatement } from "@/src/hooks/data/statements";
import { BASES, type Basis } from "@/src/types/statement";
import { t } from "@/src/utils/i18n";

export default function ShowStatement(): ReactElement {
  const [month, setMonth] = useState<string>();
  const [basis, setBasis] = useState<Basis>("price");
  return (
    <Loaded query={useStatement(month)} missing={t("missing.page")}>
      {(statement) => (
        <Screen
          title={t("statement.title")}
          actions={<StatementExport month={statement.month} />}
          controls={
            <>
              <MonthStepper statement={statement} chosen={month} onChoose={setMonth} />
              <Segments
                values={BASES}
                labelOf={(each) => t(`statement.bases.${each}`)}
                selected={basis}
                onSelect={setBasis}
              />
            </>
          }
        >
          <StatementPage statement={statement} basis={basis} />
        </Screen>
      )}
    </Loaded>
  );
}
