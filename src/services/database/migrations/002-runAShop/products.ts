import type { Connection } from "../../connection";
import { totalsOf } from "../../totals";

export const MONEY = "BETWEEN 0 AND 99999999999";

const changeTotals = (sign: "+" | "-", row: "NEW" | "OLD"): string => `
  UPDATE categories
  SET ${totalsOf(2, row).map(([column, share]) => `${column} = ${column} ${sign} (${share})`)}
  WHERE id = ${row}.category_id;`;

const COSTS = `
ALTER TABLE products ADD COLUMN cost_minor INTEGER CHECK (cost_minor ${MONEY});
ALTER TABLE categories ADD COLUMN costed_count INTEGER NOT NULL DEFAULT 0;
ALTER TABLE categories ADD COLUMN cost_high INTEGER NOT NULL DEFAULT 0;
ALTER TABLE categories ADD COLUMN cost_low INTEGER NOT NULL DEFAULT 0;

DROP TRIGGER totals_after_insert;
DROP TRIGGER totals_after_delete;
DROP TRIGGER totals_after_update;
CREATE TRIGGER totals_after_insert AFTER INSERT ON products BEGIN ${changeTotals("+", "NEW")} END;
CREATE TRIGGER totals_after_delete AFTER DELETE ON products BEGIN ${changeTotals("-", "OLD")} END;
CREATE TRIGGER totals_after_update
AFTER UPDATE OF category_id, quantity, unit_price_minor, low_stock_level, cost_minor ON products
BEGIN ${changeTotals("-", "OLD")} ${changeTotals("+", "NEW")} END;`;

// Each holds all that its scan looks at, which would otherwise read every page of the table.
const INDEXES = `
DROP INDEX products_by_name;
CREATE INDEX products_by_name ON products (category_id, sort_key, seq, search_text);
CREATE INDEX products_without_cost ON products (sort_key) WHERE cost_minor IS NULL;
CREATE INDEX low_products_by_supplier
ON products (supplier_id, sort_key, seq, id, category_id, quantity, low_stock_level) WHERE is_low;`;

export function extendProducts(connection: Connection): Promise<void> {
  return connection.execAsync(COSTS + INDEXES);
}
