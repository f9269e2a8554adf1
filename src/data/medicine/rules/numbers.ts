// Apart from the list of names, which is too large for the first screen.
import type { Intake } from "../../schema/headache";

/** Tylenol #1 to #4 hold codeine. */
const WITH_CODEINE = /(tylenol|acetaminophen|apap)\W*((#|no\W*|nr\W*|number )\s*[1-4]\b|[34]\s*($|\(|\d+\s*mg))/i;

/** "Tylenol 2" may be two tablets. */
const MAYBE_WITH_CODEINE = /tylenol\W*[1-4]\b(?![.,/]\d|\s*(g|gram)\b|\s*x\s*(325|500|650))/i;

/** "30/500" gives the strengths of two substances, unlike "1/2" and "100 mg/5 ml". */
const TWO_STRENGTHS = /\d\s*(mg)?\s*[/+]\s*\d{2,}(?![\d.,]*\s*ml)/i;

/** The class of a simple painkiller, given the numbers and marks in its name. */
export function classByNumbers(name: string) {
  if (WITH_CODEINE.test(name)) return "combination";
  return MAYBE_WITH_CODEINE.test(name) || TWO_STRENGTHS.test(name) ? "unknown" : "simple";
}

/** Release 0.2.0 read only the letters of a name. Its entries are in diaries and reports, and its phones write more. */
export const withNumbersRead = <T extends Intake>(intake: T): T =>
  intake.medicineClass === "simple" && !intake.isClassChosen
    ? { ...intake, medicineClass: classByNumbers(intake.name) }
    : intake;
