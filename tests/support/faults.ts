import { describeFailure } from "@/src/utils/errors";

import { everyRow } from "./shop";
import { expectSound } from "./soundness";

/** A hook that fails one statement, counting from 0. */
export function failingAt(failing) {
  let statement = 0;
  return () => {
    if (statement++ === failing) throw new Error("disk I/O error");
  };
}

/** Fails each statement of a write in turn, and then lets it through. */
export async function expectAllOrNothing(shop, write) {
  const before = everyRow(shop);
  let failing = 0;
  for (; ; failing++) {
    shop.hooks.before = failingAt(failing);
    const error = await write(shop).then(
      () => null,
      (reason) => reason,
    );
    shop.hooks.before = undefined;
    await expectSound(shop);
    if (!error) break;
    expect(describeFailure(error)).toBe("Could not save, try again");
    expect(everyRow(shop)).toEqual(before);
  }
  expect(failing).toBeGreaterThanOrEqual(3);
  expect(everyRow(shop)).not.toEqual(before);
}
