import { countCharacters } from "@/src/utils/characters";
import { PRODUCT_LIMITS } from "@/src/validations/product";

import { cleanLine } from "../text";

import type { Reading } from "./amounts";
import type { KnownProduct, KnownShop } from "./knownShop";

// '007 and ="007" are how exports keep a spreadsheet from dropping the zeros.
const KEPT_AS_TEXT = /^'(?=\d)|^="(.*)"$/;
const SCIENTIFIC = /^(\d)(?:[.,](\d+))?e\+(\d\d)$/i;
const WITH_POINT = /^\d+\.0$/;
// What people and spreadsheets write where there is no code.
const NO_CODE = /^([-–—?]+|n\/a|none|null|#(n\/a|ref!|value!|name\?))$/i;

interface SkuReading extends Reading<string> {
  /** The product that has this SKU. */
  product?: KnownProduct;
}

/** Undoes what a program that took the code for a number did to it, if its digits are all there. */
function restoreDigits(code: string, hasPoints: boolean): Reading<string> {
  const [, first, rest = "", exponent] = SCIENTIFIC.exec(code) ?? [];
  if (first === undefined)
    return { value: hasPoints && WITH_POINT.test(code) ? code.slice(0, -2) : code };
  const length = Number(exponent);
  const isWhole = rest.length >= length && Number(rest.slice(length)) === 0;
  return isWhole ? { value: first + rest.slice(0, length) } : { problem: "roundedSku" };
}

/** Reads a column's filled cells from the top down, since a SKU goes to the first row that has it. */
export function createSkuReader(
  samples: string[],
  { identify }: KnownShop,
): (said: string) => SkuReading {
  const hasPoints = samples.every((sample) => WITH_POINT.test(sample));
  const used = new Set<KnownProduct | string>();
  function claim(sku: string, identity = identify(sku)): SkuReading {
    const isNew = typeof identity === "string";
    if (isNew && countCharacters(sku) > PRODUCT_LIMITS.sku) return { problem: "longSku" };
    if (isNew && NO_CODE.test(sku)) return { problem: "unreadable" };
    if (used.has(identity)) return { problem: "repeatedSku" };
    used.add(identity);
    return isNew ? { value: sku } : { product: identity };
  }
  return (said) => {
    const identity = identify(said);
    // A SKU that the shop has is right as it stands, however odd it looks.
    if (typeof identity !== "string") return claim(said, identity);
    const code = cleanLine(cleanLine(said).replace(KEPT_AS_TEXT, "$1"));
    const { value, problem } = restoreDigits(code, hasPoints);
    return value ? claim(value, value === said ? identity : undefined) : { problem };
  };
}
