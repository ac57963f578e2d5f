import type { Currency } from "@/src/types/settings";
import type { Basis, ClosingCategory, Statement } from "@/src/types/statement";

import { pastMoney, type PastMoney } from "./pastMoney";

/** One way to write all of a month's amounts, and any `others` that are shown with them. */
export function statementMoney(
  statement: Statement,
  currency: Currency,
  others: bigint[] = [],
): PastMoney {
  const { opening, lines, categories, bestSellers, profit, salesWithoutCost } = statement;
  const amounts = [opening, ...Object.values(lines), ...categories.map(({ worth }) => worth)]
    .flatMap(({ price, cost }) => [price, cost])
    .concat(
      bestSellers.map(({ value }) => value),
      profit ?? 0n,
      salesWithoutCost,
      others,
    );
  return pastMoney(amounts, statement.extraDecimals, currency);
}

export function highestFirst(categories: ClosingCategory[], basis: Basis): ClosingCategory[] {
  return [...categories].sort((a, b) => Number(b.worth[basis] - a.worth[basis]));
}
