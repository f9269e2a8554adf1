import * as m from "#messages";
import { afterEach, expect, test } from "vitest";
import { fullDate } from "./dates";
import { inLanguage, otherLanguage, preferredOf, setLanguage } from "./locale";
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

test("the other language holds only for the one task, even if that fails", () => {
  expect(inLanguage(otherLanguage(), () => [m.language_switch_to_this(), formatGlucose(99, "mmol")])).toEqual([
    "Auf Deutsch umstellen",
    "5,5",
  ]);
  expect(() => inLanguage("de", () => fullDate("no date"))).toThrow();
  expect(formatGlucose(99, "mmol")).toBe("5.5");
});
