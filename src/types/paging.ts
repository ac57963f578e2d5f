/** Where a page starts. Only the query that produced it can read it. */
export type Cursor = string;

export interface Page<Row> {
  rows: Row[];
  next: Cursor | null;
}
