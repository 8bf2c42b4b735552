import { execFileSync } from "node:child_process";
import { groupHistoryByDay } from "../history-days";

/** Jest cannot change its own time zone, so this runs in a child process. */
function countDaysAgo(timeZone, viewedAt, now) {
  const script = `process.stdout.write(String(require(${JSON.stringify(require.resolve("../history-days"))})
    .groupHistoryByDay([{ viewedAt: ${Date.parse(viewedAt)} }], ${Date.parse(now)})[0].daysAgo))`;
  return Number(
    execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", script], {
      env: { ...process.env, TZ: timeZone },
    })
  );
}

test("views two minutes apart across midnight are on different days", () => {
  const history = [new Date(2027, 0, 10, 0, 1), new Date(2027, 0, 9, 23, 59)].map((date) => ({
    viewedAt: date.getTime(),
  }));
  expect(groupHistoryByDay(history, history[0].viewedAt).map(({ daysAgo }) => daysAgo)).toEqual([
    0, 1,
  ]);
});

test.each([
  ["Asia/Tehran", 0],
  ["Europe/London", 1],
])("in %s a view at 21:00 UTC is %i days before the next morning", (timeZone, expectedDaysAgo) => {
  expect(countDaysAgo(timeZone, "2027-01-09T21:00Z", "2027-01-10T08:00Z")).toBe(expectedDaysAgo);
});

test("a day of 23 hours counts as one day", () => {
  expect(countDaysAgo("Europe/London", "2027-03-28T12:00Z", "2027-03-29T12:00Z")).toBe(1);
});
