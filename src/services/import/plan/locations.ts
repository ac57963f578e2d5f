import type { FileRow } from "@/src/types/import";
import type { StockLine } from "@/src/types/product";
import { MAX_QUANTITY } from "@/src/validations/product";

import { textAt } from "../cells";
import type { Layout } from "../columns/chooseColumns";
import { nameKey } from "../text";

type Fields = Partial<StockLine>;

/**
 * For exports with a row for each product at each location. Given the rows from the top down, it
 * adds a later location's quantity to the fields of the first, and says whether it did.
 */
export function createLocationAdder({
  columns,
  best,
}: Layout): (row: FileRow, fields: Fields) => boolean {
  const [[handle], [location]] = [best("handle"), best("location")];
  const firsts = new Map<string, { fields: Fields; places: Set<string> }>();

  return (row, fields) => {
    const place = textAt(row, location);
    // A name alone is not enough, since two products may share one.
    const codes = place ? [textAt(row, handle), textAt(row, columns.sku)] : [];
    if (!codes.some(Boolean)) return false;
    const key = [...codes, fields.name ?? ""].map(nameKey).join("\n");
    const first = firsts.get(key) ?? { fields, places: new Set([place]) };
    firsts.set(key, first);
    const sum = (first.fields.quantity ?? 0) + (fields.quantity ?? 0);
    if (first.places.has(place) || sum > MAX_QUANTITY) return false;
    first.places.add(place);
    if (fields.quantity !== undefined) first.fields.quantity = sum;
    return true;
  };
}
