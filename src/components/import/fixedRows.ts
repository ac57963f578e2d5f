import type { PagedRows } from "@/src/hooks/data/usePagedRows";

/** Rows that are all in memory, in the shape that the shared lists draw. */
export function fixedRows<Row>(rows: Row[], filter = ""): PagedRows<Row> {
  return {
    entity: "import",
    rows,
    filter,
    isCurrent: true,
    isBehind: false,
    error: null,
    retry() {},
    loadMore() {},
    find: async () => null,
  };
}
