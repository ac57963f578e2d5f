import {
  STATEMENT_LINES,
  type BestSeller,
  type ClosingProduct,
  type Overview,
  type Statement,
  type StatementLine,
  type Worth,
} from "@/src/types/statement";
import { addMonths } from "@/src/utils/dates";
import { StorageError } from "@/src/utils/errors";
import { powerOfTen } from "@/src/utils/pastMoney";

import type { Sql } from "../database/connection";

import {
  joinHalves,
  sumWorth,
  WORTH_FIELDS,
  worthAt,
  type Halves,
  type StoredWorth,
} from "./amounts";
import { readClosingCategories, readClosingProducts, readClosings } from "./closings";
import { mergeLaterMonths } from "./laterMonths";
import { readBooks, type Books } from "./months";
import { selectRecords } from "./records";

const BEST_SELLERS = 5;
const BEST_FIRST = "sold DESC, takings DESC, product_seq";
const MONTHS_CHARTED = 12;

type Booking = Worth & { line: StatementLine; hasCost: number };

async function readBookings(sql: Sql, books: Books, month: string): Promise<Booking[]> {
  const rows = await selectRecords<StoredWorth & Omit<Booking, keyof Worth>>(
    sql,
    { line: "line", hasCost: "has_cost", ...WORTH_FIELDS },
    ["FROM month_lines WHERE month = ? GROUP BY line, scale, has_cost", month],
  );
  return rows.map((row) => ({ ...row, ...worthAt(books.scale, row) }));
}

function totalOf(bookings: Booking[], line: StatementLine): Worth {
  return sumWorth(bookings.filter((booking) => booking.line === line));
}

/** Price changes are not booked: they are the change in value that no movement of stock made. */
function linesOf(bookings: Booking[], opening: Worth, closing: Worth): Statement["lines"] {
  const moved = sumWorth([opening, ...bookings]);
  return {
    ...Object.fromEntries(STATEMENT_LINES.map((line) => [line, totalOf(bookings, line)])),
    repriced: { price: closing.price - moved.price, cost: closing.cost - moved.cost },
  } as Statement["lines"];
}

function profitOf(bookings: Booking[]): Pick<Statement, "profit" | "salesWithoutCost"> {
  const known = totalOf(
    bookings.filter(({ hasCost }) => hasCost),
    "sold",
  );
  return {
    profit: known.price === 0n && known.cost === 0n ? null : known.cost - known.price,
    salesWithoutCost: known.price - totalOf(bookings, "sold").price,
  };
}

/** By units, and then by value. A product has a row for each scale at which it sold. */
async function readBestSellers(sql: Sql, books: Books, month: string): Promise<BestSeller[]> {
  const factor = `iif(scale = ${books.scale}, 1, '1e' || (${books.scale} - scale))`;
  const rows = await selectRecords<Omit<BestSeller, "value"> & { scale: number; value: Halves }>(
    sql,
    {
      id: `(SELECT id FROM products WHERE seq = product_seq
        UNION ALL SELECT id FROM deleted_products WHERE seq = product_seq)`,
      name: "(SELECT name FROM products WHERE seq = product_seq)",
      units: "sold",
      scale: "scale",
      value: WORTH_FIELDS.price,
    },
    [
      `FROM (SELECT product_seq, sum(units) AS sold,
           sum((value_high * 1e9 + value_low) * ${factor}) AS takings
         FROM month_sales WHERE month = ? GROUP BY product_seq HAVING sold > 0
         ORDER BY ${BEST_FIRST} LIMIT ${BEST_SELLERS})
       CROSS JOIN month_sales USING (product_seq) WHERE month = ?
       GROUP BY product_seq, scale ORDER BY ${BEST_FIRST}`,
      month,
      month,
    ],
  );
  const sellers = new Map<string, BestSeller>();
  for (const { scale, value, ...seller } of rows) {
    const part = joinHalves(value) * powerOfTen(books.scale - scale);
    sellers.set(seller.id, { ...seller, value: (sellers.get(seller.id)?.value ?? 0n) + part });
  }
  return [...sellers.values()];
}

/** Without a month, it is the latest. */
async function readStatement(sql: Sql, chosen?: string): Promise<Statement> {
  const books = await readBooks(sql);
  const month = chosen ?? books.latest;
  const start = addMonths(month, 1 - MONTHS_CHARTED);
  const closingOf = await readClosings(sql, books, start, month);
  const [opening, closing] = [closingOf(addMonths(month, -1)), closingOf(month)];
  const bookings = await readBookings(sql, books, month);
  return {
    month,
    first: books.first,
    latest: books.latest,
    upgradeDay: books.booked.find((each) => each.month === month)?.upgradeDay ?? null,
    extraDecimals: books.extraDecimals,
    opening,
    lines: linesOf(bookings, opening, closing),
    closing,
    ...profitOf(bookings),
    bestSellers: await readBestSellers(sql, books, month),
    categories: await readClosingCategories(sql, books, month),
    year: Array.from({ length: MONTHS_CHARTED }, (_, index) => addMonths(start, index)).map(
      (each) => ({ month: each, closing: each < books.first ? null : closingOf(each) }),
    ),
  };
}

async function readWithProducts(sql: Sql, month: string): Promise<[Statement, ClosingProduct[]]> {
  const statement = await readStatement(sql, month);
  const books = await readBooks(sql);
  const products = await readClosingProducts(sql, books, month, statement.categories);
  // A damaged page can drop rows from a read without failing it.
  const total = products.reduce((sum, { value }) => sum + value, 0n);
  if (total !== statement.closing.price) throw new StorageError("damaged");
  return [statement, products];
}

async function readOverview(sql: Sql): Promise<Overview> {
  const books = await readBooks(sql);
  const [{ costedCount, cost }] = (await selectRecords(
    sql,
    { costedCount: "total(costed_count)", cost: WORTH_FIELDS.cost },
    ["FROM categories"],
  )) as [{ costedCount: number; cost: Halves }];
  return {
    month: books.latest,
    extraDecimals: books.extraDecimals,
    hasStatements: books.booked.length > 1,
    sold: -totalOf(await readBookings(sql, books, books.latest), "sold").price,
    costedCount,
    costMinor: joinHalves(cost),
  };
}

export const statementSteps = {
  reads: { get: readStatement, withProducts: readWithProducts, overview: readOverview },
  writes: { mergeLaterMonths },
};
