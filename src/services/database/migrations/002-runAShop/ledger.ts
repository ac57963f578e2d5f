// The ledger is most of a shop's file, so it refers to a product by its `seq` and not by its id.
import dayjs from "dayjs";

import { searchText } from "@/src/utils/search";

import type { Connection } from "../../connection";

import { LEDGER_TRIGGERS } from "./ledgerTriggers";
import { MONEY } from "./products";

const KINDS = ["sold", "received", "returned", "damaged", "counted", "other"];
const NAMES_A_KIND = "reason IN ('Sold', 'Received', 'Returned', 'Damaged', 'Counted', 'Other')";
const OLD_KIND = `iif(${NAMES_A_KIND}, lower(reason), 'other')`;

// Each old movement becomes an entry. Its price was not recorded, so it has none, and no scale.
const ENTRIES = `
CREATE TABLE entries (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  kinds TEXT NOT NULL,
  line_count INTEGER NOT NULL,
  units INTEGER NOT NULL,
  units_added INTEGER NOT NULL DEFAULT 0,
  scale INTEGER,
  contact_id TEXT REFERENCES contacts (id) ON DELETE SET NULL,
  -- An undo names the entry that began its chain: depth 1 reverses that, and 2 reverses 1.
  origin_id TEXT,
  undo_depth INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  reason TEXT CHECK (length(reason) <= 100),
  search_text TEXT
) STRICT;

ALTER TABLE movements RENAME TO old_movements;
CREATE TABLE movements (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  entry_seq INTEGER NOT NULL REFERENCES entries (seq),
  product_seq INTEGER NOT NULL REFERENCES products (seq) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (${KINDS.map((kind) => `kind = '${kind}'`).join(" OR ")}),
  delta INTEGER NOT NULL CHECK (delta <> 0),
  quantity_after INTEGER NOT NULL CHECK (quantity_after BETWEEN 0 AND 9999999),
  unit_price_minor INTEGER CHECK (unit_price_minor ${MONEY}),
  cost_minor INTEGER CHECK (cost_minor ${MONEY}),
  reason TEXT CHECK (length(reason) <= 100)
) STRICT;
INSERT INTO movements
SELECT seq, id, seq, (SELECT seq FROM products WHERE id = product_id), ${OLD_KIND}, delta,
  quantity_after, NULL, NULL, reason
FROM old_movements;
INSERT INTO entries (seq, id, kinds, line_count, units, units_added, created_at, reason)
SELECT seq, id, json_array(${OLD_KIND}), 1, delta, max(delta, 0), created_at,
  iif(${NAMES_A_KIND}, NULL, reason)
FROM old_movements;`;

const ENTRY_INDEXES = `
CREATE INDEX movements_by_entry ON movements (entry_seq);
CREATE UNIQUE INDEX entries_by_id ON entries (id);
CREATE UNIQUE INDEX entries_by_origin ON entries (origin_id, undo_depth) WHERE origin_id NOT NULL;
CREATE INDEX entries_by_contact ON entries (contact_id) WHERE contact_id NOT NULL;
CREATE INDEX entries_for_search ON entries (seq, search_text) WHERE search_text NOT NULL;
${KINDS.map(
  (kind) => `CREATE INDEX ${kind}_entries ON entries (seq) WHERE instr(kinds, '${kind}');`,
).join("\n")}`;

// Last, and without overwriting: a freed page that stays as it is need not go through the journal.
const DROP_OLD_MOVEMENTS = `
PRAGMA secure_delete = FAST;
DROP TABLE old_movements;
PRAGMA secure_delete = ON;
CREATE INDEX movements_by_product ON movements (product_seq, entry_seq);`;

// "Keep prices" rewrites no history. An amount is stored with the scale of its moment, which is
// how many places the decimal point had been moved by then, and is converted when it is read.
const MONTHS = `
-- The latest month is the open one. '' is the time before the first statement.
CREATE TABLE months (month TEXT PRIMARY KEY, scale INTEGER NOT NULL, upgrade_day TEXT)
STRICT, WITHOUT ROWID;
INSERT INTO months VALUES ('', 0, NULL);
CREATE VIEW open_month AS SELECT month, scale FROM months ORDER BY month DESC LIMIT 1;

CREATE TABLE month_lines (
  month TEXT,
  line TEXT,
  scale INTEGER,
  has_cost INTEGER,
  value_high INTEGER NOT NULL,
  value_low INTEGER NOT NULL,
  cost_high INTEGER NOT NULL,
  cost_low INTEGER NOT NULL,
  PRIMARY KEY (month, line, scale, has_cost)
) STRICT, WITHOUT ROWID;

CREATE TABLE month_sales (
  month TEXT,
  product_seq INTEGER,
  scale INTEGER,
  units INTEGER NOT NULL,
  value_high INTEGER NOT NULL,
  value_low INTEGER NOT NULL,
  PRIMARY KEY (month, product_seq, scale)
) STRICT, WITHOUT ROWID;

CREATE TABLE closed_categories (
  month TEXT,
  seq INTEGER,
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  value_high INTEGER NOT NULL,
  value_low INTEGER NOT NULL,
  cost_high INTEGER NOT NULL,
  cost_low INTEGER NOT NULL,
  without_cost INTEGER NOT NULL,
  PRIMARY KEY (month, seq)
) STRICT, WITHOUT ROWID;

-- A product stood like this at the close of each month from since_month to before until_month.
ALTER TABLE products ADD COLUMN since_month TEXT NOT NULL DEFAULT '';
CREATE TABLE closed_products (
  product_seq INTEGER NOT NULL,
  since_month TEXT NOT NULL,
  until_month TEXT NOT NULL,
  category_seq INTEGER NOT NULL,
  quantity INTEGER NOT NULL,
  unit_price_minor INTEGER NOT NULL,
  cost_minor INTEGER
) STRICT;

-- Past months still refer to these, so no new product may take their seq.
CREATE TABLE deleted_products (seq INTEGER PRIMARY KEY, id TEXT NOT NULL) STRICT;`;

async function foldReasons(connection: Connection): Promise<void> {
  const reasons = await connection.getAllAsync<{ reason: string; seqs: string }>(
    "SELECT reason, json_group_array(seq) AS seqs FROM entries WHERE reason NOT NULL GROUP BY 1",
    [],
  );
  await connection.runAsync(
    `WITH folded AS MATERIALIZED (SELECT value->>0 AS text, value->>1 AS seqs FROM json_each(?))
     UPDATE entries SET search_text = folded.text
     FROM folded, json_each(folded.seqs) listed WHERE entries.seq = listed.value`,
    [JSON.stringify(reasons.map(({ reason, seqs }) => [searchText(reason), seqs]))],
  );
}

export async function openLedger(connection: Connection): Promise<void> {
  await connection.execAsync(ENTRIES);
  await foldReasons(connection);
  await connection.execAsync(ENTRY_INDEXES + DROP_OLD_MOVEMENTS + MONTHS + LEDGER_TRIGGERS);
  await connection.runAsync(
    "INSERT INTO months SELECT ?, 0, ? WHERE EXISTS (SELECT 1 FROM products)",
    [dayjs().format("YYYY-MM"), dayjs().format("YYYY-MM-DD")],
  );
}
