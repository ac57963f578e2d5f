import { randomUUID } from "node:crypto";

import type { Sql } from "../src/services/database/connection";
import { insertCategory } from "../src/services/repository/categories";
import { insertContact } from "../src/services/repository/contacts";
import { noteSteps } from "../src/services/repository/notes";
import { createRepository, type Repository } from "../src/services/repository/repository";

import { connectTo, openMemoryFile } from "./memoryConnection";
import {
  CATEGORIES,
  createDice,
  longText,
  price,
  productName,
  prose,
  tradeName,
  type Dice,
} from "./sampleText";
import { tradeForTwoYears, type Traders } from "./trading";

const LONG_NOTE = 20_000;
const NO_DETAILS = { company: null, phone: null, email: null, address: null, notes: null };

/** The bytes of a database that `fill` has written through the real repository. */
export async function buildShop(
  fill: (repository: Repository) => Promise<unknown>,
): Promise<Uint8Array> {
  const file = await openMemoryFile();
  await fill(createRepository(async () => connectTo(file), randomUUID));
  return file.export();
}

async function addContacts(sql: Sql, dice: Dice, count: number): Promise<Traders> {
  const traders: Traders = { suppliers: [], customers: [] };
  for (let index = 0; index < count; index++) {
    const kind = index % 2 === 0 ? "supplier" : "customer";
    const { id } = await insertContact(sql, kind, {
      ...NO_DETAILS,
      name: tradeName(dice),
      company: tradeName(dice),
      phone: `+1 202 555 01${String(dice.below(100)).padStart(2, "0")}`,
      email: `orders${index}@shop.example`,
    });
    traders[`${kind}s`].push(id);
  }
  return traders;
}

async function stockShop(sql: Sql, dice: Dice, count: number): Promise<void> {
  const traders = await addContacts(sql, dice, Math.ceil(count / 10));
  const categories: string[] = [];
  for (const name of CATEGORIES) categories.push((await insertCategory(sql, name)).id);
  const anySupplier = (): string | null => (dice.below(5) ? dice.pick(traders.suppliers) : null);
  const products = Array.from({ length: count }, (_, index) => {
    const unitPriceMinor = price(dice);
    return {
      name: productName(dice),
      categoryId: index % 2 === 0 ? (categories[0] as string) : dice.pick(categories.slice(1)),
      sku: `SKU-${String(index).padStart(6, "0")}`,
      quantity: dice.below(200),
      unitPriceMinor,
      costMinor: dice.below(10) === 0 ? null : Math.floor(unitPriceMinor * 0.6),
      lowStockLevel: dice.below(3) === 0 ? null : dice.below(40),
      supplierId: index % 10 === 0 ? (traders.suppliers[0] as string) : anySupplier(),
      description: dice.below(4) === 0 ? prose(dice, 80) : null,
    };
  });
  await tradeForTwoYears(sql, dice, products, traders);
}

/** Half are in Groceries, and a tenth have one supplier. There are a tenth as many contacts. */
export async function addProducts(shop: Repository, count: number, seed: number): Promise<void> {
  if (count > 0) await shop.write((sql) => stockShop(sql, createDice(seed), count));
}

/** One note in `longEvery`, the newest among them, has 20,000 characters. */
export function addNotes(
  shop: Repository,
  count: number,
  seed: number,
  longEvery = 50,
): Promise<void> {
  const dice = createDice(seed + 1);
  const text = longText(dice, 10 * LONG_NOTE);
  return shop.write(async (sql) => {
    for (let left = count - 1; left >= 0; left--) {
      const isLong = left % longEvery === 0;
      const start = dice.below(text.length - LONG_NOTE);
      await noteSteps.writes.save(sql, {
        id: randomUUID(),
        title: isLong ? `Long note ${left}` : prose(dice, 8 + dice.below(24)).replace(/\n/g, " "),
        body: isLong ? text.slice(start, start + LONG_NOTE) : prose(dice, 20 + dice.below(300)),
        pinned: dice.below(10) === 0,
      });
    }
  });
}
