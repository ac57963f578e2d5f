// Small enough for the screen to draw between two statements.
const BATCH_SIZE = 2000;

/** Each batch travels as one JSON parameter, which is far quicker than a statement for each row. */
export function batchesOf<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
