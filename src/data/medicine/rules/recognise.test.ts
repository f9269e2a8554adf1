import fc from "fast-check";
import { expect, test } from "vitest";
import { intake } from "../../testing/headaches";
import { NAMES } from "./names";
import { withNumbersRead } from "./numbers";
import { recogniseMedicine } from "./recognise";

const misread = (names, expected) => names.filter((name) => recogniseMedicine(name) !== expected);

test.each([
  [
    "triptan",
    "Sumatriptan-ratiopharm 100|Maxalt-MLT|Imigran (sumatriptan) nasal spray|Naratriptan Hexal bei Migräne|" +
      "Rizatriptan Zorbpharma|sumatriptan/naproxen|Treximet 85/500|sumatriptin|Boots Migraine Relief sumatriptan",
  ],
  [
    "simple",
    "Paracétamol 1 g|IbuHEXAL akut 400|Ibu 600|ASS 500-1A Pharma|Aspirin Migraene|aspirin + paracetamol|Neuralgin extra|" +
      "Dolormin|Novalgin Tropfen|Ibuprofin|Tylenol Extra Strength|Tylenol 1 g|Tylenol 8HR|tylenol x2|3 Tylenol|" +
      "Tylenol 325|Tylenol 2 x 500 mg|Ibuprofen 400 mg 1/2|Ibuprofen 100 mg/5 ml|paracetamol plus ibuprofen",
  ],
  [
    "combination",
    "Tylenol #3|Tylenol No. 2|Tylenol 3|Tylenol-4|Tylenol 3 30mg|Excedrin Migraine|co codamol|Cocodamol 30/500|" +
      "paracetamol + caffeine|Ibuprofen/Coffein|Tylenol w/ codeine|Panadol Extra|Nurofen Plus|Migraleve pink|" +
      "Norco 5/325|Hydrocodone 5/325|Neuralgin|Thomapyrin INTENSIV|Butalbital/APAP/Caffeine",
  ],
  ["opioid", "Tramadol HCl 50|Tilidin 50/4|Tilidin/Naloxon|Codein"],
  ["ergot", "D.H.E. 45|Ergotamine and caffeine"],
  ["gepant", "Nurtec ODT 75mg|Vydura|ubrelvi"],
  ["ditan", "RAYVOW 50 mg Filmtabletten"],
  ["other", "MCP-ratiopharm|Vomex A Dragees|Amitriptylin 10|nebivolol|Magnesium"],
  [
    "unknown",
    "Advil PM|Excedrin PM|Anadin|Saridon|Nurofen +|Tylenol 2|Tylenol 3 tablets|Tylenol Migraine|Paracetamol 30/500|" +
      "Paracetamol 500mg/65mg|Ibuprofen Zorblat|Lemsip|Nurtec + Advil|Imigran and Excedrin|no triptan|caffeine|50 mg|💊",
  ],
])("names as people type them: %s", (expected, names) => {
  expect(misread(names.split("|"), expected)).toEqual([]);
});

test.each(Object.entries(NAMES))("no listed name is hidden by another: %s", (expected, names) => {
  expect(misread(names, expected)).toEqual([]);
});

test("letter case, hyphens, a maker, a strength and a form leave a listed name's class as it is", () => {
  const listed = Object.entries(NAMES).flatMap(([expected, names]) => names.map((name) => [name, expected]));
  fc.assert(
    fc.property(
      fc.constantFrom(...listed),
      fc.constantFrom(" ", "-"),
      fc.subarray(["ratiopharm", "500 mg", "tablets"]),
      ([name, expected], gap, added) =>
        recogniseMedicine([...name.toUpperCase().split(/[ -]/), ...added].join(gap)) === expected,
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("what 0.2.0 stored as simple for its letters alone is read again, unless the patient chose it", () => {
  const classOf = (name, more = {}) => withNumbersRead({ ...intake(1, "simple", name), ...more }).medicineClass;
  expect(["Tylenol #3", "Paracetamol 30/500", "Ibuprofen 400", "Zorblat 3"].map((name) => classOf(name))).toEqual([
    "combination",
    "unknown",
    "simple",
    "simple",
  ]);
  expect(classOf("Tylenol 2", { isClassChosen: true })).toBe("simple");
});
