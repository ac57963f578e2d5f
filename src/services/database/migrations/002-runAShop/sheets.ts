import type { Connection } from "../../connection";

const SCHEMA = `
CREATE TABLE orders (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  supplier_id TEXT REFERENCES contacts (id) ON DELETE SET NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX orders_by_supplier ON orders (supplier_id);

CREATE TABLE order_lines (
  seq INTEGER PRIMARY KEY,
  order_id TEXT NOT NULL REFERENCES orders (id),
  product_id TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
  ordered INTEGER NOT NULL CHECK (ordered BETWEEN 1 AND 9999999),
  received INTEGER NOT NULL DEFAULT 0 CHECK (received >= 0),
  is_cancelled INTEGER NOT NULL DEFAULT 0 CHECK (is_cancelled IN (0, 1)),
  due INTEGER NOT NULL AS (iif(is_cancelled, 0, max(0, ordered - received))) STORED
) STRICT;
CREATE INDEX order_lines_by_order ON order_lines (order_id);
CREATE INDEX order_lines_by_product ON order_lines (product_id, due);
CREATE INDEX due_order_lines ON order_lines (order_id) WHERE due > 0;

-- How much of an entry arrived for each line of an order.
CREATE TABLE deliveries (
  entry_id TEXT REFERENCES entries (id) ON DELETE CASCADE,
  line_seq INTEGER REFERENCES order_lines (seq) ON DELETE CASCADE,
  units INTEGER NOT NULL CHECK (units > 0),
  PRIMARY KEY (entry_id, line_seq)
) STRICT, WITHOUT ROWID;
CREATE INDEX deliveries_by_line ON deliveries (line_seq);

CREATE TRIGGER received_after_delivery AFTER INSERT ON deliveries BEGIN
  UPDATE order_lines SET received = received + NEW.units WHERE seq = NEW.line_seq;
END;
CREATE TRIGGER received_after_undo AFTER INSERT ON entries WHEN NEW.origin_id NOT NULL BEGIN
  UPDATE order_lines SET received = received + iif(NEW.undo_depth % 2, -d.units, d.units)
  FROM deliveries d WHERE d.entry_id = NEW.origin_id AND order_lines.seq = d.line_seq;
END;

CREATE TABLE sheets (
  id TEXT PRIMARY KEY,
  contact_id TEXT REFERENCES contacts (id) ON DELETE SET NULL,
  category_id TEXT REFERENCES categories (id) ON DELETE SET NULL,
  order_id TEXT REFERENCES orders (id),
  reference TEXT NOT NULL,
  shortfall_kind TEXT NOT NULL DEFAULT 'counted' CHECK (shortfall_kind IN ('counted', 'sold'))
) STRICT;

CREATE TABLE sheet_lines (
  sheet_id TEXT REFERENCES sheets (id) ON DELETE CASCADE,
  product_id TEXT REFERENCES products (id) ON DELETE CASCADE,
  stock_then INTEGER NOT NULL,
  typed TEXT NOT NULL,
  -- The product's latest entry at the moment of typing, if it had one.
  entry_seq_then INTEGER,
  PRIMARY KEY (sheet_id, product_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX sheet_lines_by_product ON sheet_lines (product_id);

-- A Counted movement, or the undo of an entry from before the typing, moves no goods. It corrects
-- the stock that a line was counted against, so the count must not correct that again.
CREATE TRIGGER correct_stock_then AFTER INSERT ON movements
WHEN EXISTS (SELECT 1 FROM sheets WHERE id = 'count') BEGIN
  UPDATE sheet_lines SET stock_then = stock_then + NEW.delta
  WHERE sheet_id = 'count' AND product_id = (SELECT id FROM products WHERE seq = NEW.product_seq)
    AND (NEW.kind = 'counted' OR entry_seq_then >= (
      SELECT seq FROM entries WHERE id = (SELECT origin_id FROM entries WHERE seq = NEW.entry_seq)
    ));
END;
`;

export function addSheets(connection: Connection): Promise<void> {
  return connection.execAsync(SCHEMA);
}
