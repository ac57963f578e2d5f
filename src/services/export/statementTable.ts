import type { ExportCell, ExportTable } from "@/src/types/export";
import type { Currency } from "@/src/types/settings";
import {
  STATEMENT_LINES,
  type ClosingProduct,
  type Statement,
  type Worth,
} from "@/src/types/statement";
import { formatDate, formatMonth } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { highestFirst, statementMoney } from "@/src/utils/statement";

/** The statement at price and at cost side by side, and under it each product's closing stock. */
export function statementTable(
  statement: Statement,
  products: ClosingProduct[],
  currency: Currency,
): ExportTable {
  const { month, upgradeDay, lines, profit, salesWithoutCost, bestSellers } = statement;
  const values = products.flatMap(({ value, costValue }) => [value, costValue ?? 0n]);
  const { decimals, toMinor } = statementMoney(statement, currency, values);
  const money = (amount: bigint | null): ExportCell =>
    amount === null ? null : { minor: toMinor(amount) };
  const row = (label: string, { price, cost }: Worth): ExportCell[] => [
    label,
    money(price),
    money(cost),
  ];
  const headings = t("statement.columns", { returnObjects: true });
  const subject = t("statement.subject", { month: formatMonth(month) });
  const deleted = t("statement.deletedProduct");

  const sections: ExportCell[][][] = [
    [
      [subject, t("statement.bases.price"), t("statement.bases.cost")],
      row(t("statement.opening"), statement.opening),
      ...STATEMENT_LINES.filter((line) => lines[line].price !== 0n || lines[line].cost !== 0n).map(
        (line) => row(t(`statement.lines.${line}`), lines[line]),
      ),
      row(t("statement.closing"), statement.closing),
    ],
    upgradeDay ? [[t("statement.begins", { day: formatDate(upgradeDay) })]] : [],
    profit === null
      ? []
      : [
          [t("statement.profit"), money(profit)],
          [t("statement.salesWithoutCost"), money(salesWithoutCost)],
        ],
    [
      headings.bestSellers,
      ...bestSellers.map(({ name, units, value }) => [name ?? deleted, units, money(value)]),
    ],
    [
      headings.categories,
      ...highestFirst(statement.categories, "price").map(({ name, worth }) => row(name, worth)),
    ],
    [
      headings.products,
      ...products.map(({ name, sku, categoryName, quantity, value, costValue }) => [
        ...[name ?? deleted, sku, categoryName],
        ...[quantity, money(value), money(costValue)],
      ]),
    ],
  ];
  return {
    name: `statement-${month}`,
    subject,
    sheet: t("statement.title"),
    decimals,
    rows: sections.flatMap((rows) => (rows.length > 0 ? [[], ...rows] : [])).slice(1),
  };
}
