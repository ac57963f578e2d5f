import type { Category } from "@/src/types/category";

import { t } from "./i18n";

const MOST_BARS = 10;
const SHORTEST_PERCENT = 1;

export interface Bar {
  key: string;
  label: string;
  amount: bigint;
  /** Of the longest bar. */
  percent: number;
}

/** Each amount as a percentage of the largest. Anything above 0 gets a bar that can be seen. */
export function barPercents(amounts: bigint[]): number[] {
  const largest = Math.max(...amounts.map(Number));
  return amounts.map((amount) =>
    amount > 0n ? Math.max((Number(amount) / largest) * 100, SHORTEST_PERCENT) : 0,
  );
}

/** The largest categories, largest first. The rest share the last bar. */
export function chartBars(categories: Category[], amountOf: (category: Category) => bigint): Bar[] {
  const all = categories
    .map((category) => ({ key: category.id, label: category.name, amount: amountOf(category) }))
    .sort((a, b) => Number(b.amount - a.amount));
  const rest = all.length > MOST_BARS ? all.splice(MOST_BARS - 1) : [];
  if (rest.length > 0) {
    const amount = rest.reduce((sum, bar) => sum + bar.amount, 0n);
    all.push({ key: "others", label: t("report.others", { count: rest.length }), amount });
  }
  const percents = barPercents(all.map(({ amount }) => amount));
  return all.map((bar, index) => ({ ...bar, percent: percents[index] as number }));
}
