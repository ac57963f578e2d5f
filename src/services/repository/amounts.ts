import type { Worth } from "@/src/types/statement";
import { powerOfTen } from "@/src/utils/pastMoney";

/** A sum that can pass 2^63, as the sum of its billions and the sum of the rest. */
export type Halves = [high: string, low: string];

export interface StoredWorth {
  scale: number;
  price: Halves;
  cost: Halves;
}

export const NO_WORTH: Worth = { price: 0n, cost: 0n };

export function sumOfHalves(high: string, low: string): string {
  return `json_array(${[high, low].map((half) => `CAST(coalesce(sum(${half}), 0) AS TEXT)`)})`;
}

export const WORTH_FIELDS = {
  scale: "scale",
  price: sumOfHalves("value_high", "value_low"),
  cost: sumOfHalves("cost_high", "cost_low"),
};

export function joinHalves([high, low]: Halves): bigint {
  return BigInt(high) * 1_000_000_000n + BigInt(low);
}

/** At a scale that is no coarser than the stored one, so nothing is rounded. */
export function worthAt(scale: number, stored: StoredWorth): Worth {
  const factor = powerOfTen(scale - stored.scale);
  return { price: joinHalves(stored.price) * factor, cost: joinHalves(stored.cost) * factor };
}

export function sumWorth(parts: Worth[]): Worth {
  return parts.reduce(
    (sum, { price, cost }) => ({ price: sum.price + price, cost: sum.cost + cost }),
    NO_WORTH,
  );
}
