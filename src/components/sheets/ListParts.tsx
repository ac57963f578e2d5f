import type { ReactElement } from "react";
import { FlatList, View, type FlatListProps } from "react-native";

import { Problem } from "@/src/components/ui/feedback/Problem";
import { WINDOWING } from "@/src/components/ui/lists/PagedList";
import { Heading } from "@/src/components/ui/text/Heading";
import { useBarClearance } from "@/src/hooks/ui/useBarClearance";

export function ListHeading({ children }: { children: string }): ReactElement {
  return (
    <View className="mb-2">
      <Heading>{children}</Heading>
    </View>
  );
}

/** What is wrong with the row above. */
export function RowProblem({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <View className="-mt-1 mb-2 px-4">
      <Problem message={message} />
    </View>
  );
}

/** A virtualised list whose rows are all held, because its totals need them all. */
export function WholeList<Row>(props: FlatListProps<Row>): ReactElement {
  const padding = { paddingHorizontal: 12, paddingBottom: useBarClearance() };
  return <FlatList {...WINDOWING} tabIndex={0} contentContainerStyle={padding} {...props} />;
}
