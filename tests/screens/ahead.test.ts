import { act } from "expo-router/testing-library";

import {
  button,
  delayStatements,
  isShielded,
  isShown,
  launch,
  list,
  openTab,
  repository,
  screen,
  stockTools,
  tap,
  wait,
} from "../support/app";
import { device } from "../support/device";
import { noteInput } from "../support/shop";

const isDrawn = (text) => screen.queryAllByText(text, { includeHiddenElements: true }).length > 0;

test("the Report and Notes are drawn unseen, take no tap meanwhile, and open on what is stored", async () => {
  const [{ id }] = await stockTools({});
  await repository.notes.save(noteInput({ title: "Bills" }));
  await launch();
  expect(isDrawn("Bills")).toBe(false);
  await wait(300);
  await wait();
  expect(["$50.00", "Bills"].map(isDrawn)).toEqual([true, true]);
  expect([isShown("$50.00"), isShown("Bills"), isShielded(/^Tools/)]).toEqual([
    false,
    false,
    false,
  ]);
  expect(button("Add category")).toBeOnTheScreen();

  await act(() => repository.products.adjustStock(id, -1));
  delayStatements(/SELECT/, 5);
  await openTab("Report");
  for (let step = 0; step < 10; step++) {
    expect(isShown("$50.00")).toBe(false);
    await wait(5);
  }
  expect(isShown("$37.50")).toBe(true);
});

test.each([
  ["A category", "/", [/^Tools/], "Hammer"],
  ["A product", "/", [/^Tools/, /^Hammer/], "Adjust"],
  ["The Statement", "/report", [/^Statement/], "Opening value"],
])("%s opens with its data, and reads nothing twice", async (_name, url, taps, content) => {
  await stockTools({});
  await launch(url);
  await tap(...taps.slice(0, -1));
  const [from, readOn] = [screen.getPathname(), new Set()];
  device.beforeStatement = () => {
    readOn.add(screen.getPathname());
    return new Promise((resume) => setTimeout(resume, 2));
  };
  await tap(taps.at(-1));
  for (let step = 0; step < 40; step++) await wait();
  expect([isShown(content), [...readOn]]).toEqual([true, [from]]);
});

test("on slow storage a screen opens at once, and is filled later", async () => {
  await stockTools({});
  await launch();
  delayStatements(/products/, 1000);
  await tap(/^Tools/);
  await wait(50);
  expect([button("Back") !== null, isShown("Hammer")]).toEqual([true, false]);
  await wait(1000);
  expect(isShown("Hammer")).toBe(true);
});

test("a screen does not open once the owner has gone to another tab", async () => {
  await stockTools({});
  await launch();
  delayStatements(/products/, 20);
  await tap(/^Tools/);
  await openTab("Contacts");
  await wait(100);
  expect(screen.getPathname()).toBe("/contacts");
  await openTab("Stock");
  await tap(/^Tools/);
  await wait(100);
  expect(isShown("Hammer")).toBe(true);
});

test("a list that is opened again at once loses no rows to the next change", async () => {
  const [{ id }] = await stockTools(
    ...Array.from({ length: 60 }, (_, n) => ({ name: `Bolt ${n}` })),
  );
  await launch();
  await tap(/^Tools/);
  await act(() => list().props.onEndReached());
  await wait();
  await tap("Back", /^Tools/);
  expect(list().props.data).toHaveLength(60);
  await act(() => repository.products.adjustStock(id, 1));
  await wait();
  expect(list().props.data).toHaveLength(60);
});
