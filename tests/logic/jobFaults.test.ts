// The jobs that go with a copy of the file. Their statements run on the shop and on scratch files.
import { readFileSync } from "node:fs";

import { applyImport } from "@/src/services/repository/imports";
import { keepPrices } from "@/src/services/repository/settings";

import { device } from "../support/device";
import {
  backups,
  listCopies,
  newPhone,
  repository,
  restoreFile,
  select,
  storedRows,
} from "../support/deviceShop";
import { disk } from "../support/disk";
import { failingAt } from "../support/faults";
import { planOf } from "../support/imports";
import { expectSound } from "../support/soundness";

const release = (version) => readFileSync(`tests/fixtures/release-${version}.db`);
const shop = { ...repository, select };

async function readyImport() {
  const file = "Name,Qty,Price,Category,Supplier\nCola,9,3,,\nNail,5,1,Fixings,Forge";
  const { changes } = await planOf(file, { shop, quantities: "file" });
  return () => backups.importOnTrial((sql) => applyImport(sql, changes));
}

const JOBS = {
  "an import": readyImport,
  "an import's Undo": async () => (await (await readyImport())()).undo,
  "a repricing": () => () =>
    backups.writeAfterCopy("repricing", (sql) =>
      keepPrices(sql, { currencySymbol: "¥", decimals: 0 }),
    ),
  "a restore through the migrations": () => () => restoreFile(release("1.0.0")),
};

/** Resolves to whether the job came as far as that statement, and whether it succeeded. */
async function runFailing(statement, job) {
  const fail = jest.fn(failingAt(statement));
  device.beforeStatement = disk.beforeScratchStatement = fail;
  const [{ status }] = await Promise.allSettled([job()]);
  device.beforeStatement = disk.beforeScratchStatement = null;
  return { hasMet: fail.mock.calls.length > statement, isDone: status === "fulfilled" };
}

test.each(Object.entries(JOBS))(
  "%s: whichever statement fails, the shop and its copies stay as they were",
  async (_name, ready) => {
    await newPhone(release("1.1.0"));
    await repository.settings.get();
    const job = await ready();
    const before = [storedRows(), await listCopies()];
    let failing = 0;
    while (!(await runFailing(failing++, job)).isDone) {
      expect([storedRows(), await listCopies()]).toEqual(before);
      await expectSound(shop);
    }
    expect(failing).toBeGreaterThan(10);
    expect(storedRows()).not.toEqual(before[0]);
    await expectSound(shop);
  },
);

test("whichever statement of the upgrade fails, the next start has the whole shop", async () => {
  await newPhone(release("1.0.0"));
  const before = storedRows();
  await repository.settings.get();
  const after = storedRows();
  let failing = 0;
  for (let hasMet = true; hasMet; failing++) {
    await newPhone(release("1.0.0"));
    ({ hasMet } = await runFailing(failing, repository.settings.get));
    expect([before, after]).toContainEqual(storedRows());
    await repository.settings.get();
    await expectSound(shop);
    expect(storedRows()).toEqual(after);
  }
  expect(failing).toBeGreaterThan(30);
});

test("a backup restores from a provider that hands it over as a pipe", async () => {
  disk.pipesPicks = true;
  await expect(restoreFile("")).rejects.toThrow("This file is empty");
  await restoreFile(release("1.1.0"));
  expect(await repository.settings.get()).toMatchObject({ currencySymbol: "€" });
});
