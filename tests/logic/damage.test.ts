import { device } from "../support/device";
import { newPhone, repository } from "../support/deviceShop";
import { openFullShop } from "../support/shop";

const PAGE = 4096;
const withVersion = (bytes, version) => bytes.fill(version, 63, 64);

test.each([
  ["a broken header", "damaged", (bytes) => bytes.fill(7, 0, 50)],
  ["a broken page", "damaged", (bytes) => bytes.fill(7, PAGE, 2 * PAGE)],
  ["its end cut off", "damaged", (bytes) => bytes.slice(0, 5 * PAGE)],
  ["another program's tables", "damaged", (bytes) => withVersion(bytes, 0)],
  ["a later schema version", "newer", (bytes) => withVersion(bytes, 99)],
])("a file with %s is reported as %s and never written to", async (_name, fault, spoil) => {
  await newPhone(spoil((await openFullShop()).file.export()));
  device.beforeStatement = jest.fn();
  await expect(repository.settings.get()).rejects.toMatchObject({ fault });
  await expect(repository.categories.insert("New")).rejects.toMatchObject({ fault });
  expect(device.beforeStatement.mock.calls.join()).not.toMatch(/BEGIN|journal_mode/);
});
