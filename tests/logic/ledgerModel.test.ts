import * as fc from "fast-check";

import { rescalePrices } from "@/src/services/repository/repricing";
import { MOVEMENT_KINDS } from "@/src/types/ledger";
import { STATEMENT_LINES } from "@/src/types/statement";

import { LedgerReplay } from "../support/ledgerReplay";
import { allRows, openShop, productInput, SEED } from "../support/shop";

const CATEGORIES = ["A", "B", "C"];
const rarely = (rare, usual) =>
  fc.oneof({ weight: 1, arbitrary: fc.constant(rare) }, { weight: 7, arbitrary: usual });
const pick = fc.nat(50);
const money = rarely(99_999_999_999, fc.nat(5000));
const category = fc.constantFrom(...CATEGORIES);
const quantity = rarely(9_999_999, fc.nat(12));
const details = { category, price: money, cost: fc.option(money, { freq: 3 }) };
const line = fc.record({
  delta: rarely(-9_999_990, fc.integer({ min: -4, max: 3 })),
  kind: fc.constantFrom("sold", "sold", ...MOVEMENT_KINDS),
});
const weighted = (weight, action, fields) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), ...fields }),
});
const step = fc.oneof(
  weighted(5, "add", { ...details, quantity }),
  weighted(3, "edit", { pick, changes: fc.record(details, { requiredKeys: [] }) }),
  weighted(1, "count", { pick, quantity }),
  weighted(8, "record", { pick, lines: fc.array(line, { minLength: 1, maxLength: 3 }) }),
  weighted(5, "undo", { pick }),
  weighted(1, "move", { from: category, to: category }),
  weighted(2, "delete", { pick }),
  weighted(2, "rescale", { from: fc.nat(3), to: fc.nat(3) }),
  weighted(2, "setRight", { months: fc.integer({ min: -4, max: 1 }) }),
  weighted(5, "wait", { months: fc.constantFrom(1, 1, 1, 3, -1, -2) }),
);

const dateOf = (month) => new Date(2026, month, 15);
const nameOf = (month) => dateOf(month).toISOString().slice(0, 7);
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0n);
const worthOf = (stock) => ({
  price: sum(stock.map((each) => BigInt(each.quantity) * each.price)),
  cost: sum(stock.map((each) => BigInt(each.quantity) * (each.cost ?? 0n))),
});
const sorted = (rows) => rows.map(String).sort();

/** Does one step to both, and expects both to allow it or both to refuse it. */
async function play(shop, replay, categoryIds, { action, ...input }, serial) {
  const both = async (write, ...replayed) => {
    const refusal = await write.then(
      () => null,
      (error) => error.code ?? error,
    );
    expect(refusal).toEqual(replay.apply(...replayed) ? null : expect.any(String));
  };
  const fieldsOf = ({ category: name, price, cost }) => ({
    categoryId: categoryIds[name],
    unitPriceMinor: price,
    costMinor: cost,
  });
  const { products, entries } = replay;
  const product = products[input.pick % products.length];
  const entry = entries[input.pick % entries.length];

  if (action === "wait" || action === "setRight") {
    replay.clock += input.months;
    jest.setSystemTime(dateOf(replay.clock));
    if (action === "setRight") await both(shop.statements.mergeLaterMonths(), "merge");
  } else if (action === "add") {
    const fields = { ...fieldsOf(input), name: `P${serial}`, quantity: input.quantity };
    const { id, name } = await shop.products.insert(productInput(null, fields));
    replay.apply("add", { ...input, id, name, serial });
  } else if (action === "move") {
    const write = shop.categories.moveProducts(categoryIds[input.from], {
      id: categoryIds[input.to],
    });
    await both(write, "move", input.from, input.to);
  } else if (action === "rescale") {
    const write = shop.write((sql) => rescalePrices(sql, input.from, input.to));
    await both(write, "rescale", input.to - input.from);
  } else if (action === "undo") {
    if (entry) await both(shop.entries.undo(entry.id), "undo", entry);
  } else if (product && action === "edit") {
    await both(
      shop.products.update(product.id, fieldsOf(input.changes)),
      "edit",
      product,
      input.changes,
    );
  } else if (product && action === "delete") {
    await both(shop.products.delete(product.id), "delete", product);
  } else if (product && action === "count") {
    const lines = [{ product, kind: "counted", delta: input.quantity - product.quantity }];
    await both(shop.products.update(product.id, { quantity: input.quantity }), "record", lines);
  } else if (product) {
    const lines = products
      .slice(products.indexOf(product))
      .slice(0, input.lines.length)
      .map((each, index) => ({ ...input.lines[index], product: each, productId: each.id }));
    await both(shop.entries.record({ kind: "other", lines }), "record", lines);
  }
  if (entries.length > 0)
    entries.at(-1).id ??= shop.select("SELECT id FROM entries ORDER BY seq DESC")[0].id;
}

async function expectMonth(shop, replay, month) {
  const [statement, products] = await shop.statements.withProducts(nameOf(month));
  const exact = (amount) =>
    (amount * replay.unit) / BigInt("1".padEnd(statement.extraDecimals + 1, "0"));
  const exactWorth = ({ price, cost }) => ({ price: exact(price), cost: exact(cost) });
  const { lines = {}, sales = new Map(), profit = 0n } = replay.months.get(month) ?? {};
  const stock = replay.stockAt(month);
  const nameToday = ({ id }) => replay.products.find((each) => each.id === id)?.name ?? null;

  expect(exactWorth(statement.opening)).toEqual(worthOf(replay.stockAt(month - 1)));
  expect(exactWorth(statement.closing)).toEqual(worthOf(stock));
  expect(STATEMENT_LINES.map((name) => [name, exactWorth(statement.lines[name])])).toEqual(
    STATEMENT_LINES.map((name) => [name, lines[name] ?? worthOf([])]),
  );
  expect(exact(statement.profit ?? 0n)).toBe(profit);
  expect(statement.year.map(({ closing }) => exact(closing?.price ?? 0n))).toEqual(
    statement.year.map((_, index) => worthOf(replay.stockAt(month - 11 + index)).price),
  );
  expect(statement.categories.map(({ name, worth }) => [name, exactWorth(worth)])).toEqual(
    CATEGORIES.map((name) => [name, stock.filter((each) => each.category === name)])
      .filter(([, held]) => held.length > 0)
      .map(([name, held]) => [name, worthOf(held)]),
  );
  expect(statement.bestSellers.map((each) => ({ ...each, value: exact(each.value) }))).toEqual(
    [...sales]
      .sort(([a], [b]) => a.serial - b.serial)
      .map(([product, sold]) => ({ id: product.id, name: nameToday(product), ...sold }))
      .filter(({ units }) => units > 0)
      .sort((a, b) => b.units - a.units || Number(b.value - a.value))
      .slice(0, 5),
  );
  expect(
    sorted(
      products.map((each) => [
        each.categoryName,
        each.name,
        each.quantity,
        exact(each.value),
        exact(each.costValue ?? 0n),
      ]),
    ),
  ).toEqual(
    sorted(
      stock.map((each) => [
        each.category,
        nameToday(each),
        each.quantity,
        ...Object.values(worthOf([each])),
      ]),
    ),
  );
}

afterEach(() => jest.useRealTimers());

test("every month and every entry reads as a plain replay of the same actions says", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 50, size: "max" }),
      async (steps) => {
        jest.useFakeTimers({ now: dateOf(0), advanceTimers: true });
        const [shop, replay, categoryIds] = [await openShop(), new LedgerReplay(), {}];
        for (const name of CATEGORIES) categoryIds[name] = (await shop.categories.insert(name)).id;
        for (const [serial, each] of steps.entries())
          await play(shop, replay, categoryIds, each, serial);

        const latest = Math.max(replay.openMonth, replay.clock);
        for (let month = Math.min(latest, ...replay.months.keys()); month <= latest; month++)
          await expectMonth(shop, replay, month);

        const { month, closing, extraDecimals } = await shop.statements.get();
        const finer = BigInt(10 ** extraDecimals);
        expect([month, closing.price, closing.cost]).toEqual([
          nameOf(latest),
          (await shop.categories.report()).totals.valueMinor * finer,
          (await shop.statements.overview()).costMinor * finer,
        ]);
        expect((await allRows(shop.entries.list, { search: "" })).reverse()).toMatchObject(
          replay.entries
            .filter(({ lines }) => lines.length > 0)
            .map(({ id, isUndone, lines }) => ({
              id,
              isUndone,
              lineCount: lines.length,
              units: lines.reduce((units, { delta }) => units + delta, 0),
              kinds: MOVEMENT_KINDS.filter((kind) => lines.some((each) => each.kind === kind)),
            })),
        );
        shop.file.close();
      },
    ),
    { seed: SEED, numRuns: Number(process.env.RUNS ?? 100) },
  );
});
