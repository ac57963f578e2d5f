import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { EmptyState, StorageProblem } from "@/src/components/ui/feedback/EmptyState";
import { useLeave } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";

import { Screen } from "./Screen";

export function MissingScreen({ message }: { message: string }): ReactElement {
  const action = { label: t("common.goBack"), onPress: useLeave() };
  return (
    <Screen>
      <EmptyState glyph="alert-circle-outline" title={message} action={action} />
    </Screen>
  );
}

interface LoadedProps<Record> {
  query: UseQueryResult<Record | null>;
  /** Shown, with a way back, when the record does not exist. */
  missing: string;
  children(record: Record): ReactElement;
}

/** Draws a record's screen once the record is read, or says why it cannot. */
export function Loaded<Record>({ query, missing, children }: LoadedProps<Record>): ReactElement {
  const { data, error, refetch } = query;
  if (error) {
    return (
      <Screen>
        <StorageProblem error={error} onRetry={refetch} />
      </Screen>
    );
  }
  if (data === null) return <MissingScreen message={missing} />;
  return data === undefined ? <Screen /> : children(data);
}
