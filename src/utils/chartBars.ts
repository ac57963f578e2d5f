import type { Category } from "@/src/types/category";

import { t } from "./i18n";

const MOST_BARS = 10;

export interface Bar {
  key: string;
  label: string;
  amount: bigint;
  /** Of the longest bar. */
  percent: number;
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
  const longest = Math.max(1, ...all.map(({ amount }) => Number(amount)));
  return all.map((bar) => ({ ...bar, percent: (Number(bar.amount) / longest) * 100 }));
}
