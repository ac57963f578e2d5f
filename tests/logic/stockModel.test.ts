import * as fc from "fast-check";

import { allRows, openShop, productInput, SEED } from "../support/shop";

const MAX = 9_999_999;
const slot = fc.nat(3);
const quantity = fc.oneof(fc.nat(5), fc.constant(MAX));
const details = {
  category: fc.nat(2),
  unitPriceMinor: fc.oneof(fc.nat(5000), fc.constant(99_999_999_999)),
  lowStockLevel: fc.option(fc.nat(4)),
};
const adjust = fc.record({
  kind: fc.constant("adjust"),
  slot,
  delta: fc.integer({ min: -4, max: 4 }),
});
const operation = fc.oneof(
  { weight: 8, arbitrary: adjust },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant("edit"),
      slot,
      ...details,
      quantity: fc.option(quantity, { nil: undefined, freq: 2 }),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ kind: fc.constant("move"), from: fc.nat(2), to: fc.nat(2) }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant("delete"), slot }) },
);

/** Applies an operation to plain objects, and says whether it is allowed. */
function applyToModel(model, { kind, slot: index, from, to, delta, quantity: total, ...changes }) {
  const product = model[index];
  if (kind === "move") {
    for (const each of model) if (each?.category === from) each.category = to;
    return true;
  }
  if (kind === "delete") {
    model[index] = null;
    return true;
  }
  if (!product || delta === 0) return false;
  const after = kind === "adjust" ? product.quantity + delta : (total ?? product.quantity);
  if (after < 0 || after > MAX) return false;
  if (after !== product.quantity) product.log.push([after - product.quantity, after]);
  Object.assign(product, changes, { quantity: after });
  return true;
}

test("overlapping operations end as a simple model says", async () => {
  const starts = fc.array(fc.record({ ...details, quantity }), { minLength: 4, maxLength: 4 });
  const pauses = fc.array(fc.nat(4), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(
      starts,
      fc.array(operation, { maxLength: 40, size: "max" }),
      pauses,
      async (initial, operations, ticks) => {
        const shop = await openShop();
        const categoryIds = (await Promise.all(["A", "B", "C"].map(shop.categories.insert))).map(
          ({ id }) => id,
        );
        const inputOf = (values) => productInput(categoryIds[values.category], values);
        const ids = (
          await Promise.all(initial.map((values) => shop.products.insert(inputOf(values))))
        ).map(({ id }) => id);
        const model = initial.map((values) => ({ ...values, log: [] }));

        let statements = 0;
        shop.hooks.before = async () => {
          for (let tick = ticks[statements++ % ticks.length]; tick > 0; tick--) await null;
        };
        const run = {
          adjust: (step) => shop.products.adjustStock(ids[step.slot], step.delta),
          edit: (step) => shop.products.update(ids[step.slot], inputOf(step)),
          move: (step) =>
            shop.categories.moveProducts(categoryIds[step.from], { id: categoryIds[step.to] }),
          delete: (step) => shop.products.delete(ids[step.slot]),
        };
        const results = await Promise.allSettled(operations.map((step) => run[step.kind](step)));
        expect(results.map((result) => result.status === "fulfilled")).toEqual(
          operations.map((step) => applyToModel(model, step)),
        );

        for (const [index, id] of ids.entries()) {
          const log = shop.select(
            `SELECT delta, quantity_after FROM movements
             WHERE product_seq = (SELECT seq FROM products WHERE id = ?) ORDER BY seq`,
            [id],
          );
          expect(log.map(Object.values)).toEqual(model[index]?.log ?? []);
          expect((await shop.products.get(id))?.quantity).toBe(model[index]?.quantity);
        }
        const totalsOf = (lines) => ({
          productCount: lines.length,
          units: lines.reduce((sum, line) => sum + line.quantity, 0),
          lowCount: lines.filter(
            (line) => line.lowStockLevel !== null && line.quantity <= line.lowStockLevel,
          ).length,
          valueMinor: lines.reduce(
            (sum, line) => sum + BigInt(line.quantity) * BigInt(line.unitPriceMinor),
            0n,
          ),
        });
        const report = await shop.categories.report();
        expect(report.totals).toEqual(totalsOf(model.filter(Boolean)));
        for (const [rank, category] of report.categories.entries()) {
          const lines = await allRows(shop.products.list, {
            kind: "category",
            categoryId: category.id,
            sort: "name",
          });
          expect(category).toMatchObject(totalsOf(lines));
          expect(category).toMatchObject(
            totalsOf(model.filter((line) => categoryIds[line?.category] === category.id)),
          );
          expect(category.valueMinor >= (report.categories[rank + 1]?.valueMinor ?? 0n)).toBe(true);
        }
        shop.file.close();
      },
    ),
    { seed: SEED, numRuns: 80 },
  );
});
