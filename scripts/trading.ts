import { mock } from "node:test";

import type { Sql } from "../src/services/database/connection";
import { recordEntry } from "../src/services/repository/entries";
import { insertProducts, updateProducts } from "../src/services/repository/productWrites";
import type { MovementKind } from "../src/types/ledger";
import type { ProductInput } from "../src/types/product";

import { prose, type Dice } from "./sampleText";

const DAYS = 730;
const DAY_MS = 86_400_000;
const MOVEMENTS_EACH = 10;
const MOST_MOVEMENTS = 1_000_000;
const KINDS: MovementKind[] = [
  ...Array<MovementKind>(30).fill("sold"),
  ...Array<MovementKind>(7).fill("received"),
  ...(["returned", "damaged", "counted"] as const),
];

export interface Traders {
  suppliers: string[];
  customers: string[];
}

interface Held {
  id: string;
  quantity: number;
}

function trade(sql: Sql, dice: Dice, products: Held[], traders: Traders): Promise<string | null> {
  const kind = dice.pick(KINDS);
  const lines = products.map((product) => {
    const units = 1 + dice.below(kind === "received" ? 24 : 5);
    const lineKind = kind !== "returned" && units > product.quantity ? "received" : kind;
    const delta = lineKind === "received" || lineKind === "returned" ? units : -units;
    product.quantity += delta;
    return { productId: product.id, delta, kind: lineKind };
  });
  const contacts = kind === "received" ? traders.suppliers : traders.customers;
  return recordEntry(sql, {
    kind,
    lines,
    contactId:
      (kind === "sold" || kind === "received") && lines.length > 1 ? dice.pick(contacts) : null,
    reason: dice.below(10) === 0 ? prose(dice, 18).replace(/\n/g, " ") : null,
  });
}

/**
 * Stocks the shop two years ago, and trades until now with the clock set to each entry's moment.
 * Four entries in five have one line. Now and then a price changes.
 */
export async function tradeForTwoYears(
  sql: Sql,
  dice: Dice,
  inputs: ProductInput[],
  traders: Traders,
): Promise<void> {
  const total = Math.min(inputs.length * MOVEMENTS_EACH, MOST_MOVEMENTS);
  const start = Date.now() - DAYS * DAY_MS;
  mock.timers.enable({ apis: ["Date"], now: start });
  try {
    const ids = await insertProducts(sql, inputs);
    const stock = inputs.map(({ quantity }, index) => ({ id: ids[index] as string, quantity }));
    for (let written = 0; written < total;) {
      const size = Math.min(
        dice.below(5) === 0 ? 2 + dice.below(total / 2000) : 1,
        total - written,
      );
      const products = [...new Set(Array.from({ length: size }, () => dice.pick(stock)))];
      written += products.length;
      mock.timers.setTime(start + Math.floor((written / total) * DAYS * DAY_MS));
      await trade(sql, dice, products, traders);
      if (dice.below(50) === 0) {
        const fields = { unitPriceMinor: 25 * (1 + dice.below(400)) };
        await updateProducts(sql, [{ id: dice.pick(stock).id, fields }]);
      }
    }
  } finally {
    mock.timers.reset();
  }
}
