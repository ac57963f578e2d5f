import dayjs from "dayjs";

import { t } from "./i18n";

function daysAgo(time: dayjs.Dayjs): 0 | 1 | null {
  const today = dayjs();
  if (time.isSame(today, "day")) return 0;
  return time.isSame(today.subtract(1, "day"), "day") ? 1 : null;
}

/** "Today, 14:02", "Yesterday, 09:15" or "4 Jan, 09:15", with the year if it is another one. */
export function formatMoment(timestamp: string): string {
  const time = dayjs(timestamp);
  const days = daysAgo(time);
  const date = time.format(time.isSame(dayjs(), "year") ? "D MMM" : "D MMM YYYY");
  const day = days === null ? date : t(days === 0 ? "dates.today" : "dates.yesterday");
  return `${day}, ${time.format("HH:mm")}`;
}

/** "Today, 14:02", "Yesterday" or "28 Dec 2026". */
export function formatDay(timestamp: string): string {
  const time = dayjs(timestamp);
  const days = daysAgo(time);
  if (days === null) return time.format("D MMM YYYY");
  return days === 0 ? formatMoment(timestamp) : t("dates.yesterday");
}
