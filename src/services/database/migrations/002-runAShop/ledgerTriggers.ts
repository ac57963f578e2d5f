// The statement's bookkeeping. Being triggers, it is the same for one product and for thousands,
// and costs a sale no further statement. As with categories, a sum's low nine digits are kept apart.
type Row = "NEW" | "OLD";

const OPEN_MONTH = "(SELECT max(month) FROM months)";
const OPEN_SCALE = "(SELECT scale FROM open_month)";

const ofEntry = (column: string): string =>
  `(SELECT ${column} FROM entries WHERE seq = NEW.entry_seq)`;

const halves = (amount: string): string => `${amount} / 1000000000, ${amount} % 1000000000`;

const orAdd = (...columns: string[]): string =>
  `ON CONFLICT DO UPDATE SET ${columns.map((name) => `${name} = ${name} + excluded.${name}`)};`;

const addToLine = (line: string, units: string, row: Row, scale: string): string => `
  INSERT INTO month_lines VALUES (
    ${OPEN_MONTH}, ${line}, ${scale}, ${row}.cost_minor NOT NULL,
    ${halves(`${units} * ${row}.unit_price_minor`)},
    ${halves(`${units} * coalesce(${row}.cost_minor, 0)`)}
  ) ${orAdd("value_high", "value_low", "cost_high", "cost_low")}`;

const IS_FIRST_CHANGE = `OLD.since_month < ${OPEN_MONTH}`;
const KEEP_CLOSING = `
  INSERT INTO closed_products VALUES (OLD.seq, OLD.since_month, ${OPEN_MONTH},
    (SELECT seq FROM categories WHERE id = OLD.category_id),
    OLD.quantity, OLD.unit_price_minor, OLD.cost_minor);`;

export const LEDGER_TRIGGERS = `
CREATE TRIGGER close_month BEFORE INSERT ON months BEGIN
  INSERT INTO closed_categories
  SELECT ${OPEN_MONTH}, seq, id, name, value_high, value_low, cost_high, cost_low,
    product_count - costed_count
  FROM categories WHERE product_count > 0;
END;

CREATE TRIGGER book_new_product AFTER INSERT ON products BEGIN
  ${addToLine("'new'", "NEW.quantity", "NEW", OPEN_SCALE)}
END;
CREATE TRIGGER book_deleted_product AFTER DELETE ON products BEGIN
  INSERT INTO deleted_products VALUES (OLD.seq, OLD.id);
  ${addToLine("'deleted'", "-OLD.quantity", "OLD", OPEN_SCALE)}
END;

CREATE TRIGGER close_deleted_product AFTER DELETE ON products WHEN ${IS_FIRST_CHANGE}
BEGIN ${KEEP_CLOSING} END;
CREATE TRIGGER close_changed_product
AFTER UPDATE OF category_id, quantity, unit_price_minor, cost_minor ON products
WHEN ${IS_FIRST_CHANGE} BEGIN
  ${KEEP_CLOSING}
  UPDATE products SET since_month = ${OPEN_MONTH} WHERE seq = NEW.seq;
END;

CREATE TRIGGER book_movement AFTER INSERT ON movements BEGIN
  UPDATE products SET quantity = NEW.quantity_after, updated_at = ${ofEntry("created_at")}
  WHERE seq = NEW.product_seq;
  ${addToLine("NEW.kind", "NEW.delta", "NEW", ofEntry("scale"))}
END;
CREATE TRIGGER book_sale AFTER INSERT ON movements WHEN NEW.kind = 'sold' BEGIN
  INSERT INTO month_sales VALUES (
    ${OPEN_MONTH}, NEW.product_seq, ${ofEntry("scale")}, -NEW.delta,
    ${halves("-NEW.delta * NEW.unit_price_minor")}
  ) ${orAdd("units", "value_high", "value_low")}
END;
CREATE TRIGGER shorten_entry AFTER DELETE ON movements BEGIN
  UPDATE entries SET line_count = line_count - 1, units = units - OLD.delta,
    units_added = units_added - max(OLD.delta, 0)
  WHERE seq = OLD.entry_seq;
  DELETE FROM entries WHERE seq = OLD.entry_seq AND line_count = 0;
  UPDATE entries
  SET kinds = (SELECT json_group_array(value) FROM json_each(kinds) WHERE value <> OLD.kind)
  WHERE seq = OLD.entry_seq
    AND NOT EXISTS (SELECT 1 FROM movements WHERE entry_seq = OLD.entry_seq AND kind = OLD.kind);
END;`;
