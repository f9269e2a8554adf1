import { describe, expect, test } from "vitest";
import { isRatingShown, testOf, unreportedSince } from "./testMeals";

const [FIRST, SECOND] = ["2026-03-01", "2026-03-15"];
const meal = (date, time = "12:00") => ({ eatenAt: `${date}T${time}:00.000Z` });
const report = (testStart, clock) => ({ testStart, createdAt: `${clock}:00.000Z` });
const tests = (starts, ...reports) => ({ starts, reports, zone: "UTC" });

const onDay15 = report(FIRST, "2026-03-15T10:00");
const restarted = tests([FIRST, SECOND], onDay15);

describe("a meal belongs", () => {
  test("to the latest test that had begun, and to none before the first", () => {
    const dates = ["2026-02-28", FIRST, "2026-03-14", "2026-03-16"];
    expect(dates.map((date) => testOf(meal(date), restarted))).toEqual([undefined, FIRST, FIRST, SECOND]);
  });

  test("on the day of a restart, to the old test only if a report of that day came after it", () => {
    expect(["07:00", "12:00"].map((time) => testOf(meal(SECOND, time), restarted))).toEqual([FIRST, SECOND]);
  });

  test("to the new test still, when the old test's report is updated later", () => {
    const updated = tests([FIRST, SECOND], report(FIRST, "2026-03-16T09:00"), onDay15);
    expect(testOf(meal(SECOND), updated)).toBe(SECOND);
  });

  test("to the new test still, when the old test's report is updated on the day of the restart", () => {
    const updated = tests([FIRST, SECOND], report(FIRST, "2026-03-15T15:00"), onDay15);
    const restarts = [{ date: SECOND, at: "2026-03-15T10:05:00.000Z" }];
    expect(["07:00", "12:00"].map((time) => testOf(meal(SECOND, time), { ...updated, restarts }))).toEqual([
      FIRST,
      SECOND,
    ]);
  });
});

describe("a meal's colour", () => {
  test("is hidden until its test has a report, and is then shown for later meals too", () => {
    expect(isRatingShown(meal("2026-03-05"), tests([FIRST]))).toBe(false);
    expect(isRatingShown(meal("2026-04-20"), tests([FIRST], onDay15))).toBe(true);
  });

  test("stays after a restart, while the new test's colours are hidden", () => {
    expect(["2026-03-05", "2026-03-16"].map((date) => isRatingShown(meal(date), restarted))).toEqual([true, false]);
  });

  test("stays when its test's report is deleted in favour of a later test's", () => {
    expect(isRatingShown(meal("2026-03-05"), tests([FIRST, SECOND], report(SECOND, "2026-03-29T10:00")))).toBe(true);
  });
});

test("a test that was started again without a report hands its unusual readings on to the next", () => {
  const [third, fourth] = ["2026-03-18", "2026-03-20"];
  const all = tests([FIRST, SECOND, third, fourth], onDay15);
  expect([FIRST, SECOND, fourth].map((start) => unreportedSince(start, all))).toEqual([FIRST, SECOND, SECOND]);
});

test("a low in the weeks between a report and the next test goes into the next report", () => {
  const june = "2026-06-10";
  const updated = (clock) => tests([FIRST, june], onDay15, report(FIRST, clock));
  expect(unreportedSince(june, updated("2026-04-20T09:00"))).toBe("2026-04-20");
  expect(unreportedSince(june, updated("2026-06-12T09:00"))).toBe(june);
});
