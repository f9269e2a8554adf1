import { expect, test } from "vitest";
import { mismatches } from "./translations";

const DAYS = "{count, plural, one {# day} other {# days}}";
const MEAL = "{type, select, lunch {Lunch} other {Meal}}";

test.each([
  ["Save", undefined, ["key is not translated"]],
  [undefined, "Speichern", ["key has no original"]],
  ["Save", " ", ["key is empty"]],
  ["Less {food}", "Weniger {essen}", ["key lacks {food}", "key adds {essen}"]],
  [DAYS, "{count, plural, one {Tag} other {Tage}}", ["key lacks {count}"]],
  [DAYS, "{count, plural, one {# Tag} other {# Tage}", [expect.stringContaining("key cannot be read")]],
  [MEAL, "{type, select, other {Mahlzeit}}", ["key lacks the case lunch of {type}"]],
  ["Chop.\nFry.", "Hacken und braten.", ["key has 1 lines, not 2"]],
  [DAYS, "{count, plural, one {Ein Tag} other {# Tage}}", []],
  ["{count} left", "{count, plural, one {# bleibt} other {# bleiben}}", []],
])("%j as %j: %j", (original, translation, faults) => {
  expect(mismatches({ key: original }, { key: translation })).toEqual(faults);
});
