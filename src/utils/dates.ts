import dayjs from "dayjs";

import { t } from "./i18n";

function nearDay(time: dayjs.Dayjs, today: number): "today" | "yesterday" | null {
  if (time.isSame(today, "day")) return "today";
  return time.add(1, "day").isSame(today, "day") ? "yesterday" : null;
}

/** "Today, 14:02", "Yesterday, 09:15" or "4 Jan, 09:15", with the year if it is another one. */
export function formatMoment(timestamp: string, today: number): string {
  const time = dayjs(timestamp);
  const near = nearDay(time, today);
  const day = near
    ? t(`dates.${near}`)
    : time.format(time.isSame(today, "year") ? "D MMM" : "D MMM YYYY");
  return `${day}, ${time.format("HH:mm")}`;
}

/** "Today, 14:02", "Yesterday" or "28 Dec 2026". */
export function formatDay(timestamp: string, today: number): string {
  const time = dayjs(timestamp);
  const near = nearDay(time, today);
  if (near === "today") return formatMoment(timestamp, today);
  return near ? t("dates.yesterday") : time.format("D MMM YYYY");
}

/** The local month of a moment, as "2026-12". */
export function monthOf(time: dayjs.ConfigType): string {
  return dayjs(time).format("YYYY-MM");
}
