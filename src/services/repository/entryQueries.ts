/** Whether the entry `e` has been undone. */
export const IS_UNDONE = `EXISTS (SELECT 1 FROM entries undos
  WHERE undos.origin_id = coalesce(e.origin_id, e.id) AND undos.undo_depth > e.undo_depth)`;
