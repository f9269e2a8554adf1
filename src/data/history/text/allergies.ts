import * as m from "#messages";
import { COMMON_ALLERGENS, explained, NOT_A_FOOD, UNLISTED_FOOD } from "../../food/rules/allergens";

const ALLERGEN_LABELS: Record<(typeof COMMON_ALLERGENS)[number], () => string> = {
  Milk: m.allergen_milk,
  Egg: m.allergen_egg,
  Gluten: m.allergen_gluten,
  Peanuts: m.allergen_peanuts,
  "Tree nuts": m.allergen_tree_nuts,
  Soya: m.allergen_soya,
  Sesame: m.allergen_sesame,
  Fish: m.allergen_fish,
  Crustaceans: m.allergen_crustaceans,
  Molluscs: m.allergen_molluscs,
  Celery: m.allergen_celery,
  Mustard: m.allergen_mustard,
  Lupin: m.allergen_lupin,
  Sulphites: m.allergen_sulphites,
};

type Pair = [from: string, to: string];

const allergens = () => COMMON_ALLERGENS.map((stored): Pair => [stored, ALLERGEN_LABELS[stored]()]);

const brackets = (): Pair[] => [
  [explained("", NOT_A_FOOD), explained("", m.allergy_bracket_not_a_food())],
  [explained("", UNLISTED_FOOD), explained("", m.allergy_bracket_another_food())],
];

function reworded(allergy: string, wholes: Pair[], endings: Pair[]) {
  const [ending = "", newEnding = ""] = endings.find(([from]) => allergy.endsWith(from)) ?? [];
  return new Map(wholes).get(allergy) ?? allergy.slice(0, allergy.length - ending.length) + newEnding;
}

/** What the patient chose is stored in English. What she typed stays as it is. */
export const allergyLabel = (stored: string) => reworded(stored, allergens(), brackets());

const reversed = (pairs: Pair[]) => pairs.map(([from, to]): Pair => [to, from]);

export const storedAllergy = (label: string) => reworded(label, reversed(allergens()), reversed(brackets()));
