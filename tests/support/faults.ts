import { describeFailure } from "@/src/utils/errors";

import { everyRow } from "./shop";

/** Fails each statement of a write in turn, and then lets it through. */
export async function expectAllOrNothing(shop, write) {
  const before = everyRow(shop);
  let failing = 0;
  for (; ; failing++) {
    let statement = 0;
    shop.hooks.before = () => {
      if (statement++ === failing) throw new Error("disk I/O error");
    };
    const error = await write(shop).then(
      () => null,
      (reason) => reason,
    );
    if (!error) break;
    expect(describeFailure(error)).toBe("Could not save, try again");
    expect(everyRow(shop)).toEqual(before);
  }
  expect(failing).toBeGreaterThanOrEqual(3);
  expect(everyRow(shop)).not.toEqual(before);
}
