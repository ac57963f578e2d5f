import { delayStatements, launch, screen, stockTools, tap, wait } from "../support/app";

const isWorking = () => screen.queryByTestId("working", { includeHiddenElements: true }) !== null;

test("a slow Undo from the toast shows a bar until it ends, and a quick write shows none", async () => {
  const [hammer] = await stockTools({});
  await launch(`/product/${hammer.id}`);
  await tap("Add one");
  await wait(500);
  expect(isWorking()).toBe(false);

  delayStatements(/COMMIT/, 1000);
  await tap("Undo");
  expect(isWorking()).toBe(false);
  await wait(120);
  expect(isWorking()).toBe(true);
  await wait(1000);
  expect(isWorking()).toBe(false);
  expect(screen.getByTestId("quantity")).toHaveTextContent("4");
});
