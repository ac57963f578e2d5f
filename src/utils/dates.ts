import dayjs from "dayjs";

import { t } from "./i18n";

function nearDay(time: dayjs.Dayjs, today: number): "today" | "yesterday" | null {
  if (time.isSame(today, "day")) return "today";
  return time.add(1, "day").isSame(today, "day") ? "yesterday" : null;
}

/** "Today", "Yesterday" or "4 Jan", with the year if it is another one. */
export function nameDay(timestamp: string, today: number): string {
  const time = dayjs(timestamp);
  const near = nearDay(time, today);
  if (near) return t(`dates.${near}`);
  return time.isSame(today, "year") ? time.format("D MMM") : formatDate(timestamp);
}

export function formatDate(time: dayjs.ConfigType): string {
  return dayjs(time).format("D MMM YYYY");
}

export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format("HH:mm");
}

/** "Today, 14:02" or "4 Jan, 09:15". */
export function formatMoment(timestamp: string, today: number): string {
  return `${nameDay(timestamp, today)}, ${formatTime(timestamp)}`;
}

/** "Today, 14:02", "Yesterday" or "28 Dec 2026". */
export function formatDay(timestamp: string, today: number): string {
  const time = dayjs(timestamp);
  const near = nearDay(time, today);
  if (near === "today") return formatMoment(timestamp, today);
  return near ? t("dates.yesterday") : formatDate(timestamp);
}

/** The local day of a moment, as "2026-12-31". */
export function dayOf(time: dayjs.ConfigType): string {
  return dayjs(time).format("YYYY-MM-DD");
}

/** The local time in a file's name, as "20261231-2330". */
export function fileTimeOf(time: dayjs.ConfigType): string {
  return dayjs(time).format("YYYYMMDD-HHmm");
}

/** The local month of a moment, as "2026-12". */
export function monthOf(time: dayjs.ConfigType): string {
  return dayjs(time).format("YYYY-MM");
}

export function addMonths(month: string, count: number): string {
  return monthOf(dayjs(month).add(count, "month"));
}

/** "December 2026". */
export function formatMonth(month: string): string {
  return dayjs(month).format("MMMM YYYY");
}

export function nameMonth(month: string): string {
  return dayjs(month).format("MMMM");
}
