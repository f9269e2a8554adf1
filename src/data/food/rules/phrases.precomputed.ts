import { ENDINGS, NAMES } from "../../medicine/rules/names";
import { commaSeparated } from "../table/cells";
import { FOODS } from "../table/foods";
import { DOSE_UNITS, MEDICINE_FORMS } from "../table/medicines";
import { HARMLESS, JOINERS, NEGATIONS, VEGAN, VEGETARIAN, WITHOUT_SUGAR } from "../table/words";
import { phraseKey, spelt } from "./spelling";

const LISTS = {
  harmless: HARMLESS,
  joiner: JOINERS,
  negation: NEGATIONS,
  free: "free",
  withoutSugar: WITHOUT_SUGAR,
  vegan: VEGAN,
  vegetarian: VEGETARIAN,
  medicine: [...Object.values(NAMES).flat(), DOSE_UNITS].join(","),
  medicineForm: MEDICINE_FORMS,
};

export type ListName = keyof typeof LISTS;

/** The words of each name in the table, in its order. */
export const NAME_WORDS = FOODS.flatMap((food) => food.names.map(spelt));

const phrases = [
  ...NAME_WORDS.map((words, place) => ({ words, sense: place })),
  ...Object.entries(LISTS).flatMap(([list, entries]) =>
    commaSeparated(entries).map((entry) => ({ words: spelt(entry), sense: list as ListName })),
  ),
];

/** Each phrase with its list, or with its place among the table's names. Of two that are alike, the later holds. */
export const SENSES = phrases.map(({ words, sense }) => [phraseKey(words), sense] as const);

/** The later words of a medicine's name are ordinary ones: "Night Nurse", "Bayer Back and Body". */
export const VOCABULARY = [
  ...new Set(phrases.flatMap(({ words, sense }) => (sense === "medicine" ? words[0]! : words))),
];

export const LONGEST_PHRASE = Math.max(...phrases.map(({ words }) => words.length));

export const GENERIC_ENDINGS = Object.values(ENDINGS).join("|");
