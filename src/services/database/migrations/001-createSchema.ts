import type { Connection } from "../connection";

// A category's value can pass 2^63, so the high and the low nine digits are summed apart.
const changeTotals = (sign: "+" | "-", product: "NEW" | "OLD"): string => `
  UPDATE categories SET
    product_count = product_count ${sign} 1,
    units = units ${sign} ${product}.quantity,
    low_count = low_count ${sign} ${product}.is_low,
    value_high = value_high ${sign} ${product}.quantity * ${product}.unit_price_minor / 1000000000,
    value_low = value_low ${sign} ${product}.quantity * ${product}.unit_price_minor % 1000000000
  WHERE id = ${product}.category_id;`;

const SCHEMA = `
CREATE TABLE categories (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 50),
  name_key TEXT NOT NULL UNIQUE,
  sort_key TEXT NOT NULL,
  search_text TEXT NOT NULL,
  product_count INTEGER NOT NULL DEFAULT 0,
  units INTEGER NOT NULL DEFAULT 0,
  low_count INTEGER NOT NULL DEFAULT 0,
  value_high INTEGER NOT NULL DEFAULT 0,
  value_low INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX categories_by_name ON categories (sort_key, name_key);

CREATE TABLE contacts (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL CHECK (kind IN ('supplier', 'customer')),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  company TEXT CHECK (length(company) <= 80),
  phone TEXT CHECK (length(phone) <= 30),
  email TEXT CHECK (length(email) <= 254),
  address TEXT CHECK (length(address) <= 200),
  notes TEXT CHECK (length(notes) <= 1000),
  sort_key TEXT NOT NULL,
  search_text TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX contacts_by_name ON contacts (kind, sort_key, seq, search_text);

CREATE TABLE products (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  category_id TEXT NOT NULL REFERENCES categories (id),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  sku TEXT CHECK (length(sku) BETWEEN 1 AND 40),
  quantity INTEGER NOT NULL CHECK (quantity BETWEEN 0 AND 9999999),
  unit_price_minor INTEGER NOT NULL CHECK (unit_price_minor BETWEEN 0 AND 99999999999),
  low_stock_level INTEGER CHECK (low_stock_level BETWEEN 0 AND 9999999),
  supplier_id TEXT REFERENCES contacts (id) ON DELETE SET NULL,
  sku_key TEXT UNIQUE,
  sort_key TEXT NOT NULL,
  search_text TEXT NOT NULL,
  is_low INTEGER NOT NULL AS (coalesce(quantity <= low_stock_level, 0)) STORED,
  -- Negated, so that every sort order ascends and one row comparison finds the next page.
  value_rank INTEGER NOT NULL AS (-quantity * unit_price_minor) STORED,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  description TEXT CHECK (length(description) <= 500)
) STRICT;
CREATE INDEX products_by_name ON products (category_id, sort_key);
CREATE INDEX products_by_quantity ON products (category_id, quantity, sort_key);
CREATE INDEX products_by_value ON products (category_id, value_rank, sort_key);
CREATE INDEX low_products_by_name ON products (sort_key) WHERE is_low;
CREATE INDEX low_products_by_quantity ON products (quantity, sort_key) WHERE is_low;
CREATE INDEX low_products_by_value ON products (value_rank, sort_key) WHERE is_low;
CREATE INDEX products_by_supplier ON products (supplier_id, sort_key);
CREATE INDEX products_for_search ON products (sort_key, seq, search_text);

CREATE TRIGGER totals_after_insert AFTER INSERT ON products BEGIN ${changeTotals("+", "NEW")} END;
CREATE TRIGGER totals_after_delete AFTER DELETE ON products BEGIN ${changeTotals("-", "OLD")} END;
CREATE TRIGGER totals_after_update
AFTER UPDATE OF category_id, quantity, unit_price_minor, low_stock_level ON products
BEGIN ${changeTotals("-", "OLD")} ${changeTotals("+", "NEW")} END;

CREATE TABLE movements (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  product_id TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
  delta INTEGER NOT NULL CHECK (delta <> 0),
  reason TEXT CHECK (length(reason) <= 100),
  quantity_after INTEGER NOT NULL CHECK (quantity_after BETWEEN 0 AND 9999999),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX movements_by_product ON movements (product_id);

CREATE TABLE notes (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  pinned INTEGER NOT NULL CHECK (pinned IN (0, 1)),
  edit_order INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  title TEXT NOT NULL CHECK (length(title) <= 100),
  heading TEXT NOT NULL CHECK (heading <> ''),
  preview TEXT NOT NULL,
  -- Long columns come last: SQLite reads a row only as far as the columns that are asked for.
  search_text TEXT NOT NULL,
  anchors TEXT NOT NULL,
  body TEXT NOT NULL CHECK (length(body) <= 20000)
) STRICT;
CREATE INDEX notes_by_edit ON notes (edit_order);
CREATE INDEX pinned_notes_by_edit ON notes (edit_order) WHERE pinned;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  currency_symbol TEXT NOT NULL CHECK (length(currency_symbol) <= 4),
  decimals INTEGER NOT NULL CHECK (decimals BETWEEN 0 AND 3),
  last_export_at TEXT
) STRICT;
INSERT INTO settings VALUES (1, '$', 2, NULL);
`;

export function createSchema(connection: Connection): Promise<void> {
  return connection.execAsync(SCHEMA);
}
