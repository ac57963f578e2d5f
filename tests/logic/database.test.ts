import { readFileSync } from "node:fs";

import { connectTo, openMemoryFile, selectAll } from "@/scripts/memoryConnection";
import { keptStatements } from "@/src/services/database/keptStatements";
import { migrate } from "@/src/services/database/migrate";
import { migrations } from "@/src/services/database/migrations";
import { insertCategory } from "@/src/services/repository/categories";
import { productSteps } from "@/src/services/repository/products";
import { logFailure } from "@/src/utils/logger";

import { everyRow, openFullShop, openShop, productInput } from "../support/shop";

describe("a write", () => {
  test("runs any number of steps, and a refusal in the last undoes the first", async () => {
    const shop = await openShop();
    const commits = jest.fn();
    shop.onCommit(commits);
    const stockAndSell = (sold) =>
      shop.write(async (sql) => {
        const category = await insertCategory(sql, "Tools");
        const { id } = await productSteps.writes.insert(sql, productInput(category.id));
        await productSteps.writes.adjustStock(sql, id, -sold);
      });
    await expect(stockAndSell(5)).rejects.toThrow("Quantity cannot go below 0");
    expect((await shop.categories.report()).categories).toEqual([]);
    await stockAndSell(3);
    expect((await shop.categories.report()).categories).toMatchObject([{ units: 1 }]);
    expect(commits).toHaveBeenCalledTimes(1);
  });

  test("is flushed to disk before it resolves, with foreign keys on", async () => {
    const shop = await openShop();
    shop.select("PRAGMA synchronous = OFF");
    await shop.categories.insert("Tools");
    expect(shop.select("SELECT * FROM pragma_synchronous, pragma_foreign_keys")).toEqual([
      { synchronous: 2, foreign_keys: 1 },
    ]);
  });

  test("cannot delete a category that has products", async () => {
    const shop = await openFullShop();
    await expect(shop.categories.delete(shop.tools.id)).rejects.toThrow(
      "Move or delete its 1 product first",
    );
  });
});

test("a list that is given up before its turn runs no statement", async () => {
  const shop = await openFullShop();
  shop.hooks.before = jest.fn();
  const typing = new AbortController();
  const reading = shop.categories.list("too", { signal: typing.signal });
  typing.abort();
  await reading;
  expect(shop.hooks.before).not.toHaveBeenCalled();
});

describe("a migration", () => {
  async function rebuildProducts(connection) {
    const [table, ...others] = await connection.getAllAsync(
      "SELECT sql FROM sqlite_schema WHERE tbl_name = 'products' AND sql NOT NULL",
      [],
    );
    const stored = await connection.getAllAsync(
      "SELECT name FROM pragma_table_info('products')",
      [],
    );
    const columns = stored.map(({ name }) => name);
    for (const statement of [
      table.sql.replace("products", "rebuilt"),
      `INSERT INTO rebuilt (${columns}) SELECT ${columns} FROM products`,
      "DROP TABLE products",
      "ALTER TABLE rebuilt RENAME TO products",
      ...others.map(({ sql }) => sql),
    ]) {
      await connection.execAsync(statement);
    }
  }

  async function openRelease() {
    const file = await openMemoryFile(readFileSync("tests/fixtures/release-1.0.0.db"));
    const select = (source) => selectAll(file, source);
    select("PRAGMA foreign_keys = ON");
    const state = () => ({
      ...select("SELECT * FROM pragma_user_version, pragma_foreign_keys")[0],
      rows: everyRow({ select }),
    });
    return { file, state };
  }

  test("that rebuilds products keeps every movement", async () => {
    const { file, state } = await openRelease();
    const before = state();
    expect(before.rows.movements).toHaveLength(2);
    await migrate(connectTo(file), 1, [migrations[0], rebuildProducts]);
    expect(state()).toEqual({ ...before, user_version: 2 });
  });

  test("that leaves a movement without its product is not committed", async () => {
    const { file, state } = await openRelease();
    const before = state();
    const loseProducts = (connection) => connection.execAsync("DELETE FROM products");
    await expect(migrate(connectTo(file), 1, [migrations[0], loseProducts])).rejects.toThrow(
      "refers to nothing",
    );
    expect(state()).toEqual(before);
  });

  test.each([
    ["a rebuild of products", [migrations[0], rebuildProducts]],
    ["our own", migrations],
  ])("leaves the old file whole, whichever statement of %s fails", async (_name, list) => {
    const { file, state } = await openRelease();
    const before = state();
    let failing = 0;
    for (; state().user_version === 1; failing++) {
      expect(state()).toEqual(before);
      let statement = 0;
      const connection = connectTo(file, (source) => {
        if (!source.includes("foreign_keys") && statement++ === failing) throw new Error("I/O");
      });
      await migrate(connection, 1, list).catch(({ message }) => expect(message).toBe("I/O"));
    }
    expect(failing).toBeGreaterThan(10);
  });
});

describe("the log", () => {
  test("has the cause of a failed write, and nothing of a refusal", async () => {
    const shop = await openFullShop();
    await shop.categories.insert("Tools").catch(() => {});
    shop.hooks.before = (source) => {
      if (source === "COMMIT") throw new Error("Error code 10: disk I/O error");
    };
    await shop.categories.insert("Secret").catch(() => {});
    expect(console.warn.mock.calls).toEqual([["[storage] Error: Error code 10: disk I/O error"]]);
  });

  test.each([
    "Could not open URL 'tel:+4477009secret': No Activity found",
    "Unable to open URL: mailto:secret@shop.example?body=secret",
    "The file “my secret list.xlsx” couldn’t be opened",
    "Failed to read /storage/My secret shop/prices",
    "No such file: secret.csv",
    'Unexpected token in "secret"',
  ])("has none of the owner's words from: %s", (message) => {
    logFailure("file", new Error("Rejected", { cause: new Error(message) }));
    const [[line]] = console.warn.mock.calls;
    expect(line).toContain(`Rejected ← Error: ${message.slice(0, 8)}`);
    expect(line).not.toContain("secret");
  });
});

test("a statement is compiled once, until it fails or 100 others have been used", async () => {
  const connection = connectTo(await openMemoryFile());
  const [compiled, freed] = [[], []];
  const sql = keptStatements({
    async prepareAsync(source) {
      compiled.push(source);
      return {
        ...(await connection.prepareAsync(source)),
        finalizeAsync: async () => freed.push(source),
      };
    },
  });
  const PARSE = "SELECT json(?) AS value";
  expect(await sql.getFirstAsync(PARSE, ["1"])).toEqual({ value: "1" });
  await expect(sql.getFirstAsync(PARSE, ["{"])).rejects.toThrow("malformed JSON");
  expect([compiled, freed]).toEqual([[PARSE], [PARSE]]);
  for (let other = 0; other < 100; other++) {
    await sql.runAsync(PARSE, ["2"]);
    await sql.runAsync(`SELECT ${other}`, []);
  }
  expect([compiled.length, freed]).toEqual([102, [PARSE, "SELECT 0"]]);
});
