import { STRINGS } from "../../constants/strings";
import type { HistoryDay } from "../../core/user-data/history-days";
import type { HistoryItem } from "../../core/user-data/types";

const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

// A cached Intl formatter keeps the time zone it was created in, and a new one per row is slow.
export function formatDay({ daysAgo, items }: HistoryDay, now: number): string {
  if (daysAgo === 0 || daysAgo === 1) {
    return daysAgo === 0 ? STRINGS.history.today : STRINGS.history.yesterday;
  }
  const date = new Date(items[0].viewedAt);
  const year = date.getFullYear() === new Date(now).getFullYear() ? "" : ` ${date.getFullYear()}`;
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}${year}`;
}

export function formatViews({ viewedAt, viewCount }: HistoryItem): string {
  const date = new Date(viewedAt);
  const time = [date.getHours(), date.getMinutes()]
    .map((value) => String(value).padStart(2, "0"))
    .join(":");
  return viewCount > 1 ? `${time} · ${STRINGS.history.viewCount(viewCount)}` : time;
}
