import fc from "fast-check";
import { expect, test } from "vitest";
import { historySchema } from "../../schema/history";
import { HISTORY, SEEDED } from "../../testing/diaries";
import { addDays } from "../../time/calendar";
import { courseText, preventiveChangeText } from "../text/preventives";
import { courseForm, toCourseFields } from "./preventiveForm";
import { coursesOf, toPreventives, withPreventiveChanges } from "./preventives";

const TODAY = "2027-05-01";
const FROM_020 = { preventiveMeds: ["Topiramate 50 mg"] };

function submit(history, edit, typed) {
  const courses = coursesOf(history);
  return courseForm(courses, edit, TODAY).safeParse({ ...toCourseFields(courses, edit, TODAY), ...typed });
}
const after = (...args) => toPreventives(submit(...args).data);
const texts = (history) => coursesOf(history).map(courseText);

const SWITCHED = after(FROM_020, { action: "replace", index: 0 }, { name: "Erenumab", startedOn: "2027-04-12" });

test("a switch keeps the earlier medicine, whose start stays unknown", () => {
  expect(SWITCHED.preventiveMeds).toEqual(["Erenumab"]);
  expect(texts(SWITCHED)).toEqual([
    "Topiramate 50 mg. Start not known. Stopped 12 Apr 2027.",
    "Erenumab. Started 12 Apr 2027.",
  ]);
});

test("a name with a comma is still one medicine after a phone of 0.2.0 has saved the history", () => {
  const preventiveCourses = [{ name: "Erenumab 70 mg, monthly", startedOn: "2027-04-12" }];
  expect(texts({ preventiveMeds: ["Erenumab 70 mg", "monthly", "Magnesium"], preventiveCourses })).toEqual([
    "Erenumab 70 mg, monthly. Started 12 Apr 2027.",
    "Magnesium. Start not known.",
  ]);
  expect(coursesOf({ preventiveMeds: ["Erenumab 70 mg"], preventiveCourses })[0].isTaken).toBe(false);
});

test("what an earlier release adds or takes away gets no date, and a correction does not resume it", () => {
  const changed = { ...SWITCHED, preventiveMeds: ["Topiramate 50 mg"] };
  const corrected = after(changed, { action: "correct", index: 1 }, { startedOn: "2027-04-13" });
  expect(texts(corrected).slice(1)).toEqual([
    "Erenumab. Started 13 Apr 2027. Stopped, date not known.",
    "Topiramate 50 mg. Start not known.",
  ]);
});

test("each change stands beside its period, and today's beside the one that is running", () => {
  const history = after(
    after(SWITCHED, { action: "add" }, { name: "B2" }),
    { action: "correct", index: 1 },
    { stoppedOn: "2027-04-20" },
  );
  const periods = [
    { from: "2027-03-15", to: "2027-04-11" },
    { from: "2027-04-12", to: "2027-04-30" },
  ];
  expect(
    withPreventiveChanges(periods, history, TODAY).map((one) => one.preventiveChanges.map(preventiveChangeText)),
  ).toEqual([
    [],
    [
      "12 Apr: preventive changed from Topiramate 50 mg to Erenumab.",
      "20 Apr: preventive stopped, Erenumab.",
      "1 May: preventive started, B2.",
    ],
  ]);
});

test.each([
  [{ action: "add" }, { name: "erenumab " }, "on your list already"],
  [{ action: "add" }, { name: "B2", startedOn: "2027-05-02" }, "not in the future"],
  [{ action: "add" }, { name: "B2", startedOn: "0027-05-01" }, "Pick a date"],
  [{ action: "replace", index: 1 }, {}, "Type the new dose"],
  [{ action: "replace", index: 1 }, { name: "B2", startedOn: "2027-04-11" }, "before the start"],
  [{ action: "correct", index: 1 }, { stoppedOn: "2027-04-11" }, "before the start"],
])("%o with %o is refused", (edit, typed, message) => {
  expect(submit(SWITCHED, edit, typed).error.issues[0].message).toContain(message);
});

test("whatever the form takes is a valid history, which reads back as it was saved", () => {
  const date = fc.oneof(
    fc.constant(""),
    fc.nat(5).map((days) => addDays(TODAY, -days)),
  );
  const typed = fc.record({ name: fc.constantFrom("A", "B", "C"), startedOn: date, stoppedOn: date });
  const edits = fc.array(fc.tuple(fc.constantFrom("add", "correct", "replace"), fc.nat(), typed), { maxLength: 12 });
  const property = fc.property(edits, (all) => {
    let history = FROM_020;
    for (const [action, pick, fields] of all) {
      const index = pick % coursesOf(history).length;
      if (action === "replace" && !coursesOf(history)[index].isTaken) continue;
      const { name, ...dates } = fields;
      const { data } = submit(history, { action, index }, action === "correct" ? dates : { ...dates, name });
      if (!data) continue;
      history = toPreventives(data);
      historySchema.parse({ ...HISTORY, ...history });
      expect(texts(history)).toEqual(data.map(courseText));
    }
  });
  fc.assert(property, SEEDED);
});
