import { monthOf } from "@/src/utils/dates";

import type { Sql } from "../database/connection";

import { selectRecords } from "./records";

/**
 * Call it before a write changes what stock is worth: triggers count that in the open month.
 * A closed month never opens again, so a clock that was set back changes no past statement.
 */
export async function openMonth(sql: Sql): Promise<void> {
  const month = monthOf(Date.now());
  await sql.runAsync("INSERT INTO months SELECT ?, scale, NULL FROM open_month WHERE month < ?", [
    month,
    month,
  ]);
}

export interface BookedMonth {
  month: string;
  /** That of the prices at its close. */
  scale: number;
  upgradeDay: string | null;
}

export interface Books {
  /** The months in which anything happened, latest first. The last stands for the time before. */
  booked: BookedMonth[];
  first: string;
  latest: string;
  /** The finest in which an amount was ever stored. */
  scale: number;
  extraDecimals: number;
}

export async function readBooks(sql: Sql): Promise<Books> {
  const booked = await selectRecords<BookedMonth & { lineScale: number | null }>(
    sql,
    {
      month: "month",
      scale: "scale",
      upgradeDay: "upgrade_day",
      lineScale: "(SELECT max(scale) FROM month_lines WHERE month = months.month)",
    },
    ["FROM months ORDER BY month DESC"],
  );
  const open = booked[0] as BookedMonth;
  const now = monthOf(Date.now());
  const latest = open.month > now ? open.month : now;
  const scale = Math.max(...booked.flatMap((each) => [each.scale, each.lineScale ?? each.scale]));
  const first = booked[booked.length - 2]?.month ?? latest;
  return { booked, first, latest, scale, extraDecimals: scale - open.scale };
}

/** A month in which nothing happened closes as the one before it did. */
export function closingMonthOf({ booked }: Books, month: string): BookedMonth {
  return booked.find((each) => each.month <= month) as BookedMonth;
}
