import type { ReactElement } from "react";

import { RowCard } from "@/src/components/ui/lists/RowCard";
import { useOpen } from "@/src/hooks/ui/navigation";
import type { HistorySubject } from "@/src/types/ledger";
import { t } from "@/src/utils/i18n";

interface HistoryLinkProps {
  detail: string;
  params?: HistorySubject;
}

export function HistoryLink({ detail, params }: HistoryLinkProps): ReactElement {
  const open = useOpen();
  return (
    <RowCard
      glyph="history"
      title={t("history.title")}
      detail={detail}
      onPress={() => open({ pathname: "/history", params })}
    />
  );
}
