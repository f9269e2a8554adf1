/**
 * The German, Austrian and Swiss names of the table's foods, all model-written. Each line is `id | names`.
 *
 * The first name is shown. It stands bare in sentences such as „statt …“, so it is one word where German has one. A `~`
 * marks an ambiguous name. Plurals, compounds and the variants in `words.ts` need no name of their own.
 */
import { rowsOf, toNames } from "../cells";
import animal from "./animal";
import dishes from "./dishes";
import drinks from "./drinks";
import grains from "./grains";
import produce from "./produce";
import sauces from "./sauces";
import sweets from "./sweets";

export const GERMAN_NAMES = new Map(
  [produce, grains, animal, dishes, sauces, sweets, drinks]
    .flatMap(rowsOf)
    .map(([id = "", names = ""]) => [id, toNames(names)]),
);
