import * as m from "#messages";
import { afterEach, expect, test } from "vitest";
import { emergencySigns } from "../headache/text/emergency";
import { fullDate, placeInWeek } from "./dates";
import { inLanguage, otherLanguage, preferredOf, setLanguage, usualUnit } from "./locale";
import { formatGlucose } from "./numbers";

afterEach(() => setLanguage("en", undefined));

test.each([
  [["de-DE"], "de", "3. Jan. 2027", "5,5"],
  [["de-AT", "en-US"], "de", "3. Jän. 2027", "5,5"],
  [["fr-CH", "de"], "de", "3. Jan. 2027", "5.5"],
  [["de"], "de", "3. Jan. 2027", "5,5"],
  [["en-US", "de-DE"], "en", "Jan 3, 2027", "5.5"],
  [["en-DE"], "en", "3 Jan 2027", "5.5"],
  [["zh-Hans-CN"], "en", "3 Jan 2027", "5.5"],
  [[], "en", "3 Jan 2027", "5.5"],
])("a phone that asks for %j gets %s, %s and %s", (tags, expected, date, value) => {
  const { language, region } = preferredOf(tags);
  setLanguage(language, region);
  expect([language, fullDate("2027-01-03"), formatGlucose(99, "mmol")]).toEqual([expected, date, value]);
});

test.each([
  ["de-DE", "mgdl", "112", "116117"],
  ["de-AT", "mgdl", "144 oder 112", "1450 oder 141"],
  ["de-CH", "mmol", "144 oder 112", "Kanton"],
  ["en-DE", "mgdl", "112", "116117"],
  ["en-GB", "mmol", "999", "local"],
  ["en-US", "mgdl", "911", "local"],
  ["en", "mgdl", "112 in the EU, 999 in the UK, and 911", "local"],
])("%s starts in %s, and calls %s or out of hours %s", (tag, unit, emergency, outOfHours) => {
  const { language, region } = preferredOf([tag]);
  setLanguage(language, region);
  const [now, today] = emergencySigns();
  expect(usualUnit()).toBe(unit);
  expect(now.whomToCall).toContain(emergency);
  expect(today.whomToCall).toContain(outOfHours);
});

test.each([
  ["DE", [7, 1]],
  ["US", [1, 2]],
])("in %s a Sunday and a Monday have the places %j", (region, places) => {
  setLanguage("en", region);
  expect(["2027-01-03", "2027-01-04"].map(placeInWeek)).toEqual(places);
});

test("the other language holds only for the one task, even if that fails", () => {
  expect(inLanguage(otherLanguage(), () => [m.language_switch_to_this(), formatGlucose(99, "mmol")])).toEqual([
    "Auf Deutsch umstellen",
    "5,5",
  ]);
  expect(() => inLanguage("de", () => fullDate("no date"))).toThrow();
  expect(formatGlucose(99, "mmol")).toBe("5.5");
});
