import { randomUUID } from "node:crypto";

import { createRepository, type Repository } from "../src/services/repository/repository";

import { connectTo, openMemoryFile } from "./memoryConnection";
import { CATEGORIES, createDice, productName, prose, tradeName, type Dice } from "./sampleText";
import { tradeForTwoYears, type Traders } from "./trading";

const NO_DETAILS = { company: null, phone: null, email: null, address: null, notes: null };

/** The bytes of a database that `fill` has written through the real repository. */
export async function buildShop(
  fill: (repository: Repository) => Promise<unknown>,
): Promise<Uint8Array> {
  const file = await openMemoryFile();
  await fill(createRepository(async () => connectTo(file), randomUUID));
  return file.export();
}

async function addContacts(repository: Repository, dice: Dice, count: number): Promise<Traders> {
  const traders: Traders = { suppliers: [], customers: [] };
  for (let index = 0; index < count; index++) {
    const kind = index % 2 === 0 ? "supplier" : "customer";
    const { id } = await repository.contacts.insert(kind, {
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

/** Half of the products go into Groceries. There are a tenth as many contacts. */
export async function addProducts(
  repository: Repository,
  count: number,
  seed: number,
): Promise<void> {
  if (count === 0) return;
  const dice = createDice(seed);
  const traders = await addContacts(repository, dice, Math.ceil(count / 10));
  const categories: string[] = [];
  for (const name of CATEGORIES) categories.push((await repository.categories.insert(name)).id);
  const products = Array.from({ length: count }, (_, index) => {
    const unitPriceMinor = 25 * (1 + dice.below(400));
    return {
      name: productName(dice),
      categoryId: index % 2 === 0 ? (categories[0] as string) : dice.pick(categories.slice(1)),
      sku: `SKU-${String(index).padStart(6, "0")}`,
      quantity: dice.below(200),
      unitPriceMinor,
      costMinor: dice.below(10) === 0 ? null : Math.floor(unitPriceMinor * 0.6),
      lowStockLevel: dice.below(3) === 0 ? null : dice.below(40),
      supplierId: dice.below(5) === 0 ? null : dice.pick(traders.suppliers),
      description: dice.below(4) === 0 ? prose(dice, 80) : null,
    };
  });
  await repository.write((sql) => tradeForTwoYears(sql, dice, products, traders));
}

/** One note in fifty, the newest among them, has 20,000 characters. */
export async function addNotes(repository: Repository, count: number, seed: number): Promise<void> {
  const dice = createDice(seed + 1);
  for (let left = count - 1; left >= 0; left--) {
    const isLong = left % 50 === 0;
    await repository.notes.save({
      id: randomUUID(),
      title: isLong ? `Long note ${left}` : prose(dice, 8 + dice.below(24)).replace(/\n/g, " "),
      body: prose(dice, isLong ? 20_000 : 20 + dice.below(300)),
      pinned: dice.below(10) === 0,
    });
  }
}
