import type { FieldColumns, FileRow } from "@/src/types/import";
import { CATEGORY_NAME_LIMIT } from "@/src/validations/category";
import { CONTACT_NAME_LIMIT } from "@/src/validations/contact";
import { PRODUCT_LIMITS } from "@/src/validations/product";

import { textAt } from "../cells";
import { cleanLine, cleanProse, shorten } from "../text";

import type { Reading } from "./amounts";
import type { KnownShop, Names } from "./knownShop";

type Link = [field: "categoryName" | "supplierName", byCell: Map<string, Reading<string>>];

// Square follows a category's name with its own id for it.
const SQUARE_ID = / \([A-Z2-7]{24}\)/g;

function fitted(said: string, value: string): Reading<string> {
  return value === said ? { value } : { value, said, problem: "shortened" };
}

export function readName(cell: string, option: string): Reading<string> {
  const limit = PRODUCT_LIMITS.name;
  const title = cleanLine(cell);
  const ending = title && option && ` – ${option}`;
  // The title gives way first, so that variants keep different names.
  const room = limit - Math.min(ending.length, limit / 2);
  return fitted(title + ending, shorten(shorten(title, room) + ending, limit));
}

/** Starts a description with the whole of a shortened name. */
export function describeWithName(description: string, fullName = ""): Reading<string> {
  const whole = description.includes(fullName)
    ? description
    : cleanProse(`${fullName}\n${description}`);
  return fitted(whole, shorten(whole, PRODUCT_LIMITS.description));
}

export function readDescription(cell: string, fullName?: string): Reading<string> {
  const description = cleanProse(cell);
  return description ? describeWithName(description, fullName) : {};
}

/** Reads each different category and supplier once. */
export function readLinks(rows: FileRow[], columns: FieldColumns, shop: KnownShop): Link[] {
  function read(field: Link[0], names: Names, limit: number): Link {
    const cells = [...new Set(rows.map((row) => textAt(row, columns[field])))];
    // Of gifts, GIFTS and Gifts, the last is the one to keep.
    const mixedCase = cells.filter(
      (cell) => cell !== cell.toLowerCase() && cell !== cell.toUpperCase(),
    );
    const readings = [...new Set([...mixedCase, ...cells])].map(
      (cell): [string, Reading<string>] => {
        const said = cleanLine(cell.replace(SQUARE_ID, ""));
        const name = shorten(said, limit);
        return [cell, { ...fitted(said, name), value: name && names.spell(name) }];
      },
    );
    return [field, new Map(readings)];
  }
  return [
    read("categoryName", shop.categories, CATEGORY_NAME_LIMIT),
    read("supplierName", shop.suppliers, CONTACT_NAME_LIMIT),
  ];
}
