/** Where a page starts. Only the query that produced it can read it. */
export type Cursor = string[];

export interface Page<Row> {
  rows: Row[];
  next: Cursor | null;
}

/** Which rows of a list to read. With nothing given, it is the first page. */
export interface PageRange {
  after?: Cursor | null;
  size?: number;
  /** Only the row with this id, if the list has it. */
  id?: string;
  /** A read that is given up before its turn, such as a search that a later key overtook, is skipped. */
  signal?: AbortSignal;
}

export const PAGE_SIZE = 40;
