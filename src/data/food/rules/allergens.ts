/** The 14 allergens that food labels in the EU and the UK must declare, as a history stores them. */
export const COMMON_ALLERGENS = [
  "Milk",
  "Egg",
  "Gluten",
  "Peanuts",
  "Tree nuts",
  "Soya",
  "Sesame",
  "Fish",
  "Crustaceans",
  "Molluscs",
  "Celery",
  "Mustard",
  "Lupin",
  "Sulphites",
] as const;

/** What a patient can say of an allergy besides naming a food. */
export const NOT_A_FOOD = "not a food";
export const UNLISTED_FOOD = "another food";

/** Keeps the patient's own word, for her and her doctor, beside what it means. */
export const explained = (allergy: string, meaning: string) => `${allergy} (${meaning})`;

/** Stands among the ids for "pollen", "penicillin" or "none": it is understood, and rules out nothing. */
export const NO_FOOD = "(no-food)";
