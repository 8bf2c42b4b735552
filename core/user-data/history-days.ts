import type { HistoryItem } from "./types";

const MILLISECONDS_PER_DAY = 86_400_000;

export type HistoryDay = { daysAgo: number; items: HistoryItem[] };

/** Numbers the local calendar day of `time`, so that days of 23 or 25 hours count as one. */
function getLocalDayNumber(time: number): number {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MILLISECONDS_PER_DAY;
}

export function groupHistoryByDay(history: HistoryItem[], now: number): HistoryDay[] {
  const today = getLocalDayNumber(now);
  const days: HistoryDay[] = [];
  for (const item of history) {
    const daysAgo = today - getLocalDayNumber(item.viewedAt);
    const currentDay = days.at(-1);
    if (currentDay?.daysAgo === daysAgo) {
      currentDay.items.push(item);
    } else {
      days.push({ daysAgo, items: [item] });
    }
  }
  return days;
}

export function getNextLocalMidnight(now: number): number {
  return new Date(now).setHours(24, 0, 0, 0);
}
