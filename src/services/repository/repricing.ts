import type { PriceChange, RescalePreview } from "@/src/types/product";
import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";
import { MAX_PRICE_MINOR } from "@/src/validations/product";

import type { Sql } from "../database/connection";

import { openMonth } from "./months";
import { timestamp } from "./rows";

const AMOUNTS = `(SELECT name, quantity, unit_price_minor AS amount, 'price' AS kind FROM products
  UNION ALL SELECT name, quantity, cost_minor, 'cost' FROM products)`;

/** The column with its decimal point moved, rounded half up. */
function rescaled(column: string, places: number): string {
  const factor = 10 ** Math.abs(places);
  return places < 0 ? `(${column} + ${factor / 2}) / ${factor}` : `${column} * ${factor}`;
}

function firstChange(sql: Sql, places: number, condition: string): Promise<PriceChange | null> {
  return sql.getFirstAsync(
    `SELECT name, kind, amount AS beforeMinor, ${rescaled("amount", places)} AS afterMinor
     FROM ${AMOUNTS} WHERE ${condition} LIMIT 1`,
    [],
  );
}

async function firstTooLarge(sql: Sql, places: number): Promise<PriceChange | null> {
  return places > 0 ? firstChange(sql, places, `afterMinor > ${MAX_PRICE_MINOR}`) : null;
}

/** The amount that rounding moves by the largest share and, among equals, with the most stock. */
function worstRounded(sql: Sql, places: number): Promise<PriceChange | null> {
  const error = `abs(afterMinor * ${10 ** -places} - amount)`;
  return firstChange(
    sql,
    places,
    `${error} > 0 ORDER BY 1.0 * ${error} / amount DESC, ${error} * quantity DESC`,
  );
}

/** What `rescalePrices` would round or refuse. */
export async function previewRescale(sql: Sql, from: number, to: number): Promise<RescalePreview> {
  const places = to - from;
  const tooLarge = await firstTooLarge(sql, places);
  if (tooLarge) return { example: tooLarge, roundedCount: 0, isTooLarge: true };
  const isRounded = places < 0 ? `amount % ${10 ** -places} <> 0` : "0";
  const { roundedCount } = (await sql.getFirstAsync(
    `SELECT count(*) AS roundedCount FROM ${AMOUNTS} WHERE ${isRounded}`,
    [],
  )) as RescalePreview;
  const telling = await (roundedCount > 0
    ? worstRounded(sql, places)
    : firstChange(sql, places, "amount > 0"));
  const example = telling ?? (await firstChange(sql, places, "amount = 0"));
  return { example, roundedCount, isTooLarge: false };
}

/**
 * Makes every price and cost read at `to` decimals as it did at `from`. Movements and statements
 * are converted when they are read, so they lose nothing; what is rounded here is a price change.
 */
export async function rescalePrices(sql: Sql, from: number, to: number): Promise<void> {
  const places = to - from;
  const tooLarge = await firstTooLarge(sql, places);
  if (tooLarge) throw new Refusal("invalid", t("products.priceTooLarge", { name: tooLarge.name }));
  await openMonth(sql);
  await sql.runAsync(
    `UPDATE products SET unit_price_minor = ${rescaled("unit_price_minor", places)},
       cost_minor = ${rescaled("cost_minor", places)}, updated_at = ?`,
    [timestamp()],
  );
  await sql.runAsync(
    "UPDATE months SET scale = scale + ? WHERE month = (SELECT month FROM open_month)",
    [places],
  );
}
