import { read, utils } from "@e965/xlsx";
import { act } from "expo-router/testing-library";

import { backups } from "@/src/services/backup";
import { listCopies } from "@/src/services/backup/shelf";
import { offerUndo } from "@/src/stores/toast";

import {
  button,
  delayStatements,
  failWrites,
  healStorage,
  isShown,
  launch,
  openTab,
  pressHardwareBack,
  repository,
  screen,
  stockTools,
  stored,
  tap,
  tapQuickly,
  wait,
} from "../support/app";
import { device } from "../support/device";
import { offerFile } from "../support/disk";
import { importInto, sample, workbookOf } from "../support/imports";

const products = () => stored("SELECT name, quantity, unit_price_minor AS price FROM products");
const counts = () =>
  screen
    .getAllByLabelText(/^(New|Changed|Unchanged): /)
    .map((card) => card.props["aria-label"] ?? card.props.accessibilityLabel)
    .join(", ");

async function choose(content, options = {}) {
  offerFile("stock.csv", content, options);
  await tap("Choose file");
  await wait(50);
}

async function preview(content) {
  await launch("/more");
  await tap(/Import products/);
  await choose(content);
}

test("an empty shop moves in with four taps, and a double tap imports once", async () => {
  await launch();
  await tap("Import products");
  await choose(sample("till-export.csv"));
  expect(counts()).toBe("New: 4, Changed: 0, Unchanged: 0");
  for (const text of ["stock.csv · 4 rows", "43", "$30.60"]) expect(isShown(text)).toBe(true);
  expect(button("Unit price")).toHaveTextContent(/0\.50Price \[Corner shop\]/);
  await tap(/^3 rows to check/);
  expect(isShown("quantity 7.500 becomes 7")).toBe(true);
  await pressHardwareBack();
  expect(products()).toEqual([]);

  await tapQuickly("Import", 2);
  expect(isShown("4 products imported")).toBe(true);
  await tap("Done");
  expect(button(/^Office/)).toHaveTextContent(/2 products · 36 units/);
  expect(products()).toHaveLength(4);
});

test("quantities wait for the owner's choice, and Undo puts everything back", async () => {
  await stockTools({});
  const before = products();
  await preview("Name,Qty,Price,Supplier\nHammer,9,13,Forge\nNail,100,0.05,Forge");
  expect(isShown(/^Hammer has 4 in the shop and 9 in the file/)).toBe(true);
  expect(button("Import")).toBeDisabled();
  await tap("Keep the shop’s");
  expect(isShown("104")).toBe(true);
  await tap("Use the file’s", "Import");
  expect(products()).toMatchObject([{ quantity: 9, price: 1300 }, { name: "Nail" }]);

  await tapQuickly("Undo", 2);
  await wait(50);
  expect([products(), stored("SELECT * FROM contacts"), stored("SELECT * FROM movements")]).toEqual(
    [before, [], []],
  );
  expect([isShown("Import undone"), isShown("2 products imported")]).toEqual([true, false]);
  await openTab("Stock");
  expect(button(/^Tools/)).toHaveTextContent(/1 product · 4 units/);
});

test("an import takes one of the five places for safety copies only if it is not undone", async () => {
  await stockTools({});
  for (let copy = 0; copy < 5; copy++) await backups.writeAfterCopy("repricing", async () => {});
  const reasons = async () =>
    (await listCopies()).map(({ reason }) => reason).filter((reason) => reason !== "daily");
  await preview("Name\nTea");
  await tap("Import");
  await wait(3000);
  await tap("Undo");
  await wait(50);
  expect([products().length, await reasons()]).toEqual([1, Array(5).fill("repricing")]);

  await tap(/Import products/);
  await choose("Name\nTea");
  await tap("Import", "Done");
  expect(await reasons()).toEqual(["import", ...Array(4).fill("repricing")]);
});

test("the preview says which fields change, and what it creates besides products", async () => {
  await importInto(repository, "Name,Price,Supplier\nTea,1,Acme\nMug,2,Acme\nJam,3,Acme");
  await preview(
    "Name,Price,Supplier,Category\nTea,1,Apex,\nMug,2,Apex,\nJam,4,apex,\nOil,1,Acme,Food\nPen,1,,Office",
  );
  const fact = (label) => screen.getByText(label).parent;
  expect(fact("Changed supplier")).toHaveTextContent("Changed supplier3 products");
  expect(fact("Changed price")).toHaveTextContent("Changed price1 product");
  expect(fact("New categories")).toHaveTextContent("New categories2");
  expect(fact("New suppliers")).toHaveTextContent("New suppliers1");
  expect(isShown("Changed name")).toBe(false);
});

test("an earlier action's Undo does not follow into the import", async () => {
  await launch("/more");
  await act(() => offerUndo({ message: "Sold 1 Hammer", undo: jest.fn() }));
  expect(isShown("Sold 1 Hammer")).toBe(true);
  await tap(/Import products/);
  expect(isShown("Sold 1 Hammer")).toBe(false);
});

test("the owner settles a column and the decimal mark, moves a column and leaves one out", async () => {
  await preview("Name;Stock north;Stock south;Cost;Category\nTea;1;1.250;3;Drinks");
  expect([isShown(/^Several columns fit/), isShown("Units afterwards")]).toEqual([true, false]);
  await tap("Quantity", /^Stock south/);
  expect(isShown("What does 1.250 mean?")).toBe(true);
  expect(button("Import")).toBeDisabled();
  await tap("1250", "Unit price", /^Cost · 3/, "Category", "Leave out", "Import");
  expect(products()).toEqual([{ name: "Tea", quantity: 1250, price: 300 }]);
  expect(stored("SELECT cost_minor AS cost, c.name FROM products, categories c")).toEqual([
    { cost: null, name: "Uncategorised" },
  ]);
});

test("the preview follows a write that lands while it is open", async () => {
  const [hammer] = await stockTools({});
  await preview("Name,Qty\nHammer,4");
  await act(() => repository.products.adjustStock(hammer.id, -1));
  await wait();
  expect(isShown(/^Hammer has 3 in the shop and 4 in the file/)).toBe(true);
});

test("another sheet of a workbook can be chosen", async () => {
  const sheet = (name) => [
    ["Name", "Qty"],
    [name, 2],
  ];
  await preview(workbookOf({ Front: sheet("Tea"), Cellar: sheet("Wine") }));
  await tap("Sheet", "Cellar", "Import");
  expect(products()).toEqual([{ name: "Wine", quantity: 2, price: 0 }]);
});

test("a cancelled picker does nothing, and a refused file says why and can be replaced", async () => {
  await launch("/import");
  await tap("Choose file");
  expect(screen.queryByRole("alert")).toBeNull();
  await choose("Name\nTea", { size: 60 * 2 ** 20 });
  expect(isShown(/over 50 MB/)).toBe(true);
  await choose(sample("old-code-page.csv"));
  expect(isShown(/“CSV UTF-8”/)).toBe(true);
  await choose("Name\nTea");
  expect(counts()).toMatch(/^New: 1,/);
});

test("without room for the safety copy, or if the write fails, nothing is stored and the preview stays", async () => {
  await stockTools({});
  await preview("Name\nTea");
  device.isDiskFull = true;
  await tap("Import");
  expect(screen.getByRole("alert")).toHaveTextContent(/room|space/);
  device.isDiskFull = false;
  failWrites();
  await tap("Import");
  expect([isShown("Could not save, try again"), products().length]).toEqual([true, 1]);
  healStorage();
  await tap("Import");
  expect(products()).toHaveLength(2);
});

test("Cancel works before the write, and Back does nothing during it", async () => {
  await launch("/more");
  delayStatements(/p\.seq > \?|INSERT INTO products/, 1000);
  await tap(/Import products/);
  await choose("Name\nTea");
  expect(screen.getByLabelText("Checking the rows…")).toBeOnTheScreen();
  await tap("Cancel");
  await wait(2000);
  await choose("Name\nMug");
  await wait(2000);
  await tap("Import");
  await pressHardwareBack();
  expect(screen.getByLabelText("Storing the products…")).toBeOnTheScreen();
  expect(button("Name")).toBeDisabled();
  await wait(5000);
  expect([isShown("1 product imported"), products()[0].name]).toEqual([true, "Mug"]);
});

test("an Excel export is shared as a workbook, and importing it changes nothing", async () => {
  await stockTools({ sku: "007", costMinor: 800 });
  await launch("/more");
  device.hasMail = false;
  await tap("Excel", "Export");
  const [{ path, UTI }] = device.handedOver;
  expect([path, UTI]).toEqual([
    expect.stringMatching(/\/stock-\d{8}-\d{4}\.xlsx$/),
    "org.openxmlformats.spreadsheetml.sheet",
  ]);
  expect(utils.sheet_to_json(read(device.files.get(path)).Sheets.Stock)).toMatchObject([
    { SKU: "007", Cost: 8 },
  ]);

  await tap(/Import products/);
  await choose(device.files.get(path));
  expect(counts()).toBe("New: 0, Changed: 0, Unchanged: 1");
  await tap("Import");
  expect([isShown("This file changed nothing"), isShown("Undo")]).toEqual([true, false]);
});
