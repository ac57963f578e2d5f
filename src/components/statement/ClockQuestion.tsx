import { useState, type ReactElement } from "react";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { ConfirmDialog } from "@/src/components/ui/dialogs/ConfirmDialog";
import { useMonthsMerge } from "@/src/hooks/data/statements";
import { formatDate, formatMonth, monthOf } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";

/** For books that are ahead of the phone's date. Either of the two may be the wrong one. */
export function ClockQuestion({ today }: { today: number }): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const merge = useMonthsMerge();
  return (
    <>
      <AppButton
        look="plain"
        label={t("statement.clock.isRight")}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t("statement.clock.title", { day: formatDate(today) })}
          message={t("statement.clock.message", { month: formatMonth(monthOf(today)) })}
          confirmLabel={t("statement.clock.confirm")}
          write={merge}
          onConfirm={merge.run}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
