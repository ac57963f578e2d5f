import * as fc from "fast-check";

import { orderText } from "@/src/services/orderText";

import { confirmSheet, fillSheet, stockGrocer } from "../support/sheets";
import { contactInput, openShop, SEED } from "../support/shop";

let shop;
async function openGrocer() {
  const empty = await openShop();
  shop = { ...empty, ...(await stockGrocer(empty)) };
}
beforeEach(openGrocer);

const rowOf = async ({ id }) => (await shop.sheets.rows({ search: "" }, [], { id })).rows[0];
const onOrder = async (product) => (await rowOf(product)).onOrder;
const typedOn = async (id) => (await shop.sheets.open(id)).lines.map(({ typed }) => typed);
const startsOf = (starts) =>
  starts.map(({ supplier, products }) => `${supplier?.name ?? "none"} ${products}`);
const runningLow = async () => startsOf((await shop.sheets.orderBoard()).runningLow);

test("a supplier's sheet suggests enough to reach twice the level, and at least 1", async () => {
  expect(await runningLow()).toEqual(["Acme 2", "Brine 1", "none 1"]);
  expect(await typedOn(shop.acme.id)).toEqual(["33", "37"]);
  expect(await typedOn(shop.brine.id)).toEqual(["1"]);
  expect(await typedOn("order")).toEqual(["8"]);
  await shop.products.update(shop.tonic.id, { lowStockLevel: 9_000_000 });
  expect(await typedOn("order")).toEqual(["9999997"]);
  expect(await shop.sheets.open(shop.cafe.id)).toBeNull();
});

test("what is on order counts as stock when suggesting, and an order changes no stock", async () => {
  await confirmSheet(shop, shop.acme.id, [
    [shop.cola, 8],
    [shop.mustard, 13],
  ]);
  expect(await rowOf(shop.cola)).toMatchObject({ quantity: 17, onOrder: 8 });
  expect(shop.select("SELECT * FROM entries")).toEqual([]);
  expect(await typedOn(shop.acme.id)).toEqual(["25"]);
  await confirmSheet(shop, shop.acme.id);
  expect(await runningLow()).toEqual(["Brine 1", "none 1"]);
});

test("each supplier has a sheet of its own, which outlives the supplier", async () => {
  await fillSheet(shop, shop.acme.id, [
    [shop.tea, 4],
    [shop.cider, 0],
  ]);
  await fillSheet(shop, shop.brine.id);
  expect(await runningLow()).toEqual(["none 1"]);
  await shop.contacts.delete(shop.acme.id);
  expect(startsOf((await shop.sheets.orderBoard()).unfinished)).toEqual(["none 3", "Brine 1"]);
  await confirmSheet(shop, shop.acme.id);
  expect(await shop.orders.open()).toMatchObject([{ supplier: null, due: 74 }]);
});

test("an order's text has what is still due, with no prices", async () => {
  const orderId = await confirmSheet(shop, shop.acme.id, [[shop.salt, 1200]]);
  await confirmSheet(
    shop,
    "receive",
    [
      [shop.cola, 3],
      [shop.mustard, 37],
    ],
    { orderId },
  );
  const order = {
    ...(await shop.orders.get(orderId)),
    createdAt: new Date(2027, 0, 4, 23, 30).toISOString(),
  };
  expect(orderText(order)).toEqual({
    subject: "Order 2027-01-04",
    body: "Order 2027-01-04\n\n30 × Cola (SKU D-2)\n1200 × Salt",
  });
});

test("the rest of an order can be received after its supplier and a product are deleted", async () => {
  const orderId = await confirmSheet(shop, shop.acme.id);
  await confirmSheet(shop, "receive", [[shop.cola, 3]], { orderId });
  await shop.contacts.delete(shop.acme.id);
  await shop.products.delete(shop.cola.id);
  const draft = await fillSheet(shop, "receive");
  draft.fillFrom(await shop.orders.get(orderId));
  await draft.flush();
  await shop.sheets.confirm("receive");
  expect(await rowOf(shop.mustard)).toMatchObject({ quantity: 50, onOrder: 0 });
  expect(await shop.orders.open()).toEqual([]);
});

test("filling from an order keeps what was typed, and replaces only another delivery", async () => {
  const acme = await shop.orders.get(await confirmSheet(shop, shop.acme.id));
  const brine = await shop.orders.get(await confirmSheet(shop, shop.brine.id));
  const draft = await fillSheet(
    shop,
    "receive",
    [
      [shop.cola, 24],
      [shop.tea, 6],
    ],
    { reference: "A-1", contact: shop.acme },
  );
  expect([acme, brine].map(draft.clashesWith)).toEqual([false, true]);
  draft.fillFrom(acme);
  await draft.flush();
  expect(await typedOn("receive")).toEqual(["24", "37", "6"]);
  draft.changeHead({ contact: null });
  expect([acme, brine].map(draft.clashesWith)).toEqual([false, true]);
  draft.fillFrom(brine);
  await draft.flush();
  expect(await shop.sheets.open("receive")).toMatchObject({
    head: { contact: { name: "Brine" }, orderId: brine.id, reference: "" },
    lines: [{ id: shop.salt.id, typed: "1" }],
  });
});

test("what is on order agrees with a plain replay of orders, deliveries, undos and cancellings", async () => {
  const action = fc.record({
    verb: fc.constantFrom("order", "receive", "receive", "undo", "cancel"),
    supplier: fc.constantFrom("acme", "acme", "brine", "none"),
    units: fc.integer({ min: 1, max: 12 }),
    pick: fc.nat(5),
  });
  const replay = fc.asyncProperty(
    fc.array(action, { minLength: 12, maxLength: 24 }),
    async (actions) => {
      await openGrocer();
      for (const product of [shop.cola, shop.mustard, shop.salt, shop.tonic])
        await shop.products.delete(product.id);
      const [orders, deliveries] = [[], []];
      const arrived = (order) =>
        deliveries
          .flatMap(({ stands, filled }) => (stands ? filled : []))
          .filter((each) => each === order).length;
      const due = (order) => (order.isCancelled ? 0 : Math.max(0, order.units - arrived(order)));

      for (const { verb, supplier, units, pick } of actions) {
        const [contact, chosen] = [shop[supplier] ?? null, orders[pick]];
        if (verb === "order") {
          const id = await confirmSheet(shop, contact?.id ?? "order", [[shop.tea, units]]);
          orders.push({ id, contact, units });
        } else if (verb === "receive") {
          const queue = [
            ...new Set([chosen, ...orders.filter((order) => contact && order.contact === contact)]),
          ]
            .filter((order) => order && due(order) > 0)
            .filter((order) => !contact || !order.contact || order.contact === contact);
          const id = await confirmSheet(shop, "receive", [[shop.tea, units]], {
            contact,
            orderId: chosen?.id ?? null,
          });
          const delivery = { id, stands: true, filled: [] };
          deliveries.push(delivery);
          for (let unit = 0; unit < units; unit++)
            delivery.filled.push(queue.find(due) ?? queue.at(-1));
        } else if (verb === "undo" && deliveries.length > 0) {
          const delivery = deliveries[pick % deliveries.length];
          await shop.entries.undo(delivery.id);
          delivery.id = shop.select("SELECT id FROM entries ORDER BY seq DESC")[0].id;
          delivery.stands = !delivery.stands;
        } else if (verb === "cancel" && chosen) {
          chosen.isCancelled = !chosen.isCancelled;
          await shop.orders.setCancelled(chosen.id, chosen.isCancelled);
        }
        const open = orders.filter(due).map((order) => ({ id: order.id, due: due(order) }));
        expect(await shop.orders.open()).toMatchObject(open.reverse());
        expect(await onOrder(shop.tea)).toBe(open.reduce((sum, order) => sum + order.due, 0));
      }
    },
  );
  await fc.assert(replay, { seed: SEED, numRuns: 25 });
});

test.each([
  [undefined, [], []],
  ["24", ["24"], ["receive"]],
])(
  "a cancelled order leaves on Receive only what was typed: %s",
  async (typed, left, unfinished) => {
    const orderId = await confirmSheet(shop, shop.acme.id);
    const draft = await fillSheet(shop, "receive");
    draft.fillFrom(await shop.orders.get(orderId));
    if (typed) draft.type(shop.cola, typed);
    await draft.flush();
    await shop.orders.setCancelled(orderId, true);
    expect(await typedOn("receive")).toEqual(left);
    expect(await shop.sheets.unfinishedKinds()).toEqual(unfinished);
    expect((await shop.sheets.open("receive")).head.orderId).toBeNull();
  },
);

test("a supplier cannot become a customer while it has an open order", async () => {
  const { id } = await shop.contacts.insert("supplier", contactInput({ name: "Dale" }));
  const orderId = await confirmSheet(shop, id, [[shop.tea, 1]]);
  await expect(shop.contacts.update(id, { kind: "customer" })).rejects.toThrow("open order");
  await shop.orders.setCancelled(orderId, true);
  expect((await shop.contacts.update(id, { kind: "customer" })).kind).toBe("customer");
});
