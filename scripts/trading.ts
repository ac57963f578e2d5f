import { mock } from "node:test";

import type { Sql } from "../src/services/database/connection";
import { insertProducts, updateProducts } from "../src/services/repository/productWrites";
import { selectRecords } from "../src/services/repository/records";
import type { MovementKind } from "../src/types/ledger";
import type { ProductInput } from "../src/types/product";
import { monthOf } from "../src/utils/dates";

import { storeEntries, type PlannedEntry } from "./bulkEntries";
import { price, prose, type Dice } from "./sampleText";

const TWO_YEARS_MS = 730 * 86_400_000;
const MOVEMENTS_EACH = 10;
const MOST_MOVEMENTS = 1_000_000;
const KINDS: MovementKind[] = [
  ...Array<MovementKind>(30).fill("sold"),
  ...Array<MovementKind>(7).fill("received"),
  ...(["returned", "damaged", "counted"] as const),
];
const HELD = {
  seq: "seq",
  id: "id",
  quantity: "quantity",
  unitPriceMinor: "unit_price_minor",
  costMinor: "cost_minor",
};

export const STOCKTAKE = "Stocktake";

export interface Traders {
  suppliers: string[];
  customers: string[];
}

interface Held extends Pick<ProductInput, "quantity" | "unitPriceMinor" | "costMinor"> {
  seq: number;
  id: string;
}

type Trade = Omit<PlannedEntry, "at">;

function move(product: Held, kind: MovementKind, delta: number): Trade["lines"][number] {
  const { id: productId, seq: productSeq, unitPriceMinor, costMinor } = product;
  const quantityAfter = (product.quantity += delta);
  return { productId, productSeq, kind, delta, quantityAfter, unitPriceMinor, costMinor };
}

function trade(dice: Dice, products: Held[], traders: Traders): Trade {
  const kind = dice.pick(KINDS);
  const lines = products.map((product) => {
    const units = 1 + dice.below(kind === "received" ? 24 : 5);
    const lineKind = kind !== "returned" && units > product.quantity ? "received" : kind;
    const isGain = lineKind === "received" || lineKind === "returned";
    return move(product, lineKind, isGain ? units : -units);
  });
  const contacts = kind === "received" ? traders.suppliers : traders.customers;
  return {
    lines,
    contactId:
      (kind === "sold" || kind === "received") && lines.length > 1 ? dice.pick(contacts) : null,
    reason: dice.below(10) === 0 ? prose(dice, 18).replace(/\n/g, " ") : null,
  };
}

/**
 * Four entries in five have one line, and the first product is in every fourth. Halfway, a
 * stocktake finds one too few of everything.
 */
function* trades(dice: Dice, stock: Held[], traders: Traders, total: number): Generator<Trade> {
  function* until(goal: number): Generator<Trade> {
    for (let left = goal; left > 0;) {
      const length = Math.min(dice.below(5) === 0 ? 2 + dice.below(total / 2000) : 1, left);
      const picked = Array.from({ length }, () => dice.pick(stock));
      if (dice.below(4) === 0) picked[0] = stock[0] as Held;
      const products = [...new Set(picked)];
      left -= products.length;
      yield trade(dice, products, traders);
    }
  }
  yield* until(total / 2);
  const lines = stock
    .filter(({ quantity }) => quantity > 0)
    .map((each) => move(each, "counted", -1));
  if (lines.length > 0) yield { lines, reason: STOCKTAKE };
  yield* until(total / 2 - lines.length);
}

function reprice(sql: Sql, dice: Dice, stock: Held[], length: number): Promise<unknown> {
  const edits = [...new Set(Array.from({ length }, () => dice.pick(stock)))].map((product) => ({
    id: product.id,
    fields: { unitPriceMinor: (product.unitPriceMinor = price(dice)) },
  }));
  return updateProducts(sql, edits);
}

/** Stocks the shop two years ago, and trades until now. Each month ends with some new prices. */
export async function tradeForTwoYears(
  sql: Sql,
  dice: Dice,
  inputs: ProductInput[],
  traders: Traders,
): Promise<void> {
  const total = Math.min(inputs.length * MOVEMENTS_EACH, MOST_MOVEMENTS);
  const start = Date.now() - TWO_YEARS_MS;
  const timeAfter = (lines: number): number => start + Math.floor((lines / total) * TWO_YEARS_MS);
  mock.timers.enable({ apis: ["Date"], now: start });
  try {
    await insertProducts(sql, inputs);
    const stock = await selectRecords<Held>(sql, HELD, ["FROM products ORDER BY seq"]);
    const month: PlannedEntry[] = [];
    let written = 0;
    for (const entry of trades(dice, stock, traders, total)) {
      mock.timers.setTime(timeAfter(written + 1));
      month.push({ ...entry, at: new Date() });
      written += entry.lines.length;
      if (monthOf(timeAfter(written + 1)) === monthOf(Date.now())) continue;
      await storeEntries(sql, month);
      await reprice(sql, dice, stock, month.splice(0).length / 50);
    }
    await storeEntries(sql, month);
  } finally {
    mock.timers.reset();
  }
}
