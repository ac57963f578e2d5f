import { addProducts, buildShop } from "@/scripts/shop";

import { openShop, SEED } from "../support/shop";
import { expectSound } from "../support/soundness";

// Node's own mock would set a clock outside Jest's sandbox.
jest.mock("node:test", () => ({
  mock: {
    timers: {
      enable: ({ now }) => jest.useFakeTimers({ now }),
      setTime: jest.setSystemTime,
      reset: jest.useRealTimers,
    },
  },
}));

test("a shop that was seeded in bulk has ten movements a product, and books that add up", async () => {
  const shop = await openShop(await buildShop((empty) => addProducts(empty, 200, SEED)));
  await expectSound(shop);
  expect(shop.select("SELECT count(*) AS lines, sum(delta) AS units FROM movements")).toEqual(
    shop.select("SELECT 2000 AS lines, sum(units) AS units FROM entries"),
  );
  expect(shop.select("SELECT DISTINCT month FROM month_sales").length).toBeGreaterThan(20);
});
