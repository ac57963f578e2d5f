import { QueryClientProvider } from "@tanstack/react-query";
import { router, Stack, useIsFocused, useLocalSearchParams } from "expo-router";
import { act, renderRouter, screen } from "expo-router/testing-library";
import * as fc from "fast-check";
import { createElement, useEffect, useState } from "react";

import { cache } from "@/src/hooks/data/cache";
import { useCategoryList } from "@/src/hooks/data/categories";
import { useContactList } from "@/src/hooks/data/contacts";
import { useNoteList } from "@/src/hooks/data/notes";
import { useProduct, useProductList } from "@/src/hooks/data/products";
import { useReport } from "@/src/hooks/data/statements";
import { useShownQuery } from "@/src/hooks/data/useReads";

import { delayStatements, repository, stockTools, stored, wait } from "../support/app";
import { device } from "../support/device";
import { contactInput, noteInput, productInput, SEED } from "../support/shop";

const { categories, contacts, notes, products } = repository;
const pick = (table, n) => {
  const rows = stored(`SELECT id FROM ${table} ORDER BY seq`);
  return rows[n % rows.length].id;
};

const LISTS = [
  [useProductList, products, (search) => ({ kind: "search", search })],
  [useProductList, products, () => ({ kind: "low", sort: "quantity" })],
  [useCategoryList, categories, (search) => search],
  [useContactList, contacts, (search) => ({ kind: "supplier", search })],
  [useNoteList, notes, (search) => ({ pinnedOnly: false, search })],
];
const WRITES = [
  (n) =>
    products.insert(productInput(pick("categories", n), { name: `Bolt ${n}`, lowStockLevel: 9 })),
  (n) => products.update(pick("products", n), { name: `Axe ${n}` }),
  (n) => products.adjustStock(pick("products", n), 3),
  () => products.adjustStock(pick("products", 0), -1),
  (n) => products.delete(pick("products", n)),
  (n) => categories.insert(`Shelf ${n}`),
  (n) => categories.update(pick("categories", n), `Bin ${n}`),
  (n) => categories.moveProducts(pick("categories", n), { id: pick("categories", n + 1) }),
  (n) => contacts.insert("supplier", contactInput({ name: `Mill ${n}` })),
  (n) => notes.save(noteInput({ id: `note ${n % 3}`, title: `Plan ${n}` })),
];

let front;

/** A screen that draws nothing, with a list, a record and the report. */
function Probe() {
  const { list, id } = useLocalSearchParams();
  const [search, setSearch] = useState("");
  const [useList, entity, filterOf] = LISTS[list];
  const shown = {
    setSearch,
    list: useList(filterOf(search)),
    product: useProduct(id).data,
    report: useReport().data?.[0],
  };
  const isFocused = useIsFocused();
  // Pages from before and after a write would repeat a row that has moved.
  expect(new Set(shown.list.rows?.map((row) => row.id)).size).toBe(shown.list.rows?.length ?? 0);
  useEffect(() => {
    if (isFocused) front = { ...shown, id, entity, filter: filterOf(search) };
  });
  return null;
}

const Layout = () => createElement(QueryClientProvider, { client: cache }, createElement(Stack));
const urlOf = (n) => `/${n % LISTS.length}?id=${pick("products", 0)}`;

async function expectFresh() {
  await wait(5000);
  const { list, product, report, id, entity, filter } = front;
  const size = Math.max(40, list.rows.length);
  const fresh = Promise.all([entity.list(filter, { size }), products.get(id), categories.report()]);
  await wait(500);
  const [{ rows }, ...records] = await fresh;
  expect([list.rows, product, report]).toEqual([rows, ...records]);
}

const STEPS = {
  write: (n, m) =>
    void WRITES[m % WRITES.length](n).catch(({ code }) => expect(code).toBeDefined()),
  more: () => front.list.loadMore(),
  search: (n) => front.setSearch(["", "", "1", "o"][n % 4]),
  open: (n) => router.push(urlOf(n)),
  back: () => router.canGoBack() && router.back(),
};

test("after any writes, page loads and screen changes, what is on screen equals a fresh read", async () => {
  await stockTools(
    ...Array.from({ length: 130 }, (_, n) => ({ name: `Bolt ${n}`, lowStockLevel: 9 })),
  );
  // Each statement takes a millisecond, so that steps land in the middle of reads and writes.
  device.beforeStatement = () => new Promise((resume) => setTimeout(resume, 1));
  const step = fc.tuple(
    fc.constantFrom("write", "write", "write", "more", "more", "search", "open", "back", "check"),
    fc.nat(200),
    fc.nat(200),
    fc.constantFrom(0, 0, 1, 3, 8, 40),
  );
  const series = fc.array(step, { minLength: 10, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(series, async (steps) => {
      await renderRouter({ _layout: Layout, "[list]": Probe }, { initialUrl: urlOf(0) });
      await wait(100);
      for (const [kind, n, m, pause] of steps) {
        await (kind === "check" ? expectFresh() : act(() => void STEPS[kind](n, m)));
        await wait(pause);
      }
      for (await expectFresh(); router.canGoBack(); await expectFresh()) await act(router.back);
      await screen.unmount();
      await wait(100);
    }),
    { seed: SEED, numRuns: 30, endOnFailure: true },
  );
});

test("a page that was asked for before a write is not joined to older rows", async () => {
  const [first] = await stockTools(
    ...Array.from({ length: 50 }, (_, n) => ({ name: `Bolt ${n}` })),
  );
  await renderRouter({ _layout: Layout, "[list]": Probe }, { initialUrl: urlOf(0) });
  await wait(100);
  delayStatements(/SELECT/, 10);
  await act(() => void [products.update(first.id, { name: "Zinc" }), front.list.loadMore()]);
  for (let step = 0; step < 30; step++) await wait(10);
  await expectFresh();
  expect(front.list.rows).toHaveLength(50);
  await screen.unmount();
});

test("a slow read that began before a write does not count as fresh after it", async () => {
  async function countSlowly() {
    const report = await categories.report();
    await new Promise((resume) => setTimeout(resume, 100));
    return report.categories.length;
  }
  const shown = jest.fn();
  const index = function Slow() {
    shown(useShownQuery(["slow"], countSlowly).data);
    return null;
  };
  await renderRouter({ _layout: Layout, index });
  await wait(50);
  await act(() => categories.insert("Tools"));
  await wait(500);
  expect(shown).toHaveBeenLastCalledWith(1);
  await screen.unmount();
});
