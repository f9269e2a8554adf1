import { describe, expect, test } from "vitest";
import { exclusionsOf } from "../../history/rules/suitability";
import { HISTORY } from "../../testing/diaries";
import { missingForReport, phaseOf, testDayOf } from "./phase";

describe("suitability", () => {
  test.each([
    ["two migraine days a month exclude", { migraineDaysPerMonth: 2 }, ["fewMigraineDays"]],
    ["three migraine days a month are enough", { migraineDaysPerMonth: 3 }, []],
    ["diabetes excludes", { diabetes: true }, ["diabetes"]],
    ["pregnancy excludes", { pregnant: true }, ["pregnant"]],
    ["an eating disorder excludes", { eatingDisorder: true }, ["eatingDisorder"]],
    ["every reason is named", { migraineDaysPerMonth: 0, pregnant: true }, ["fewMigraineDays", "pregnant"]],
    ["an unconfirmed diagnosis excludes nobody", { doctorDiagnosis: false }, []],
    ["daily migraine excludes nobody", { migraineDaysPerMonth: 31 }, []],
  ])("%s", (_, answers, exclusions) => expect(exclusionsOf({ ...HISTORY, ...answers })).toEqual(exclusions));
});

describe("the course of a test", () => {
  test("its start is day 1, also for a patient who has since flown west into the day before", () => {
    expect(testDayOf("2026-03-20", "2026-03-20")).toBe(1);
    expect(testDayOf("2026-03-20", "2026-03-19")).toBe(1);
  });

  test("days are counted on the calendar, across a clock change and a leap day", () => {
    expect(testDayOf("2026-03-20", "2026-04-02")).toBe(14);
    expect(testDayOf("2028-02-20", "2028-03-04")).toBe(14);
  });

  test("day 15 moves to evaluation, and only a report moves to recommendation", () => {
    expect([14, 15, 90].map((day) => phaseOf(day, false))).toEqual(["test", "evaluation", "evaluation"]);
    expect(phaseOf(14, true)).toBe("recommendation");
  });

  test.each([
    [10, 4, { days: 4, meals: 2, nothing: false }],
    [13, 30, { days: 1, meals: 0, nothing: false }],
    [17, 5, { days: 0, meals: 1, nothing: false }],
    [14, 6, { days: 0, meals: 0, nothing: true }],
  ])("on day %d with %d evaluable meals, a report lacks %j", (day, meals, missing) => {
    expect(missingForReport(day, meals)).toEqual(missing);
  });
});
