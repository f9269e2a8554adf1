import * as m from "#messages";
import type { Contraception, SEXES } from "../../schema/headacheVocabulary";
import type { DietType } from "../../schema/vocabulary";

export const sexLabels = (): Record<(typeof SEXES)[number], string> => ({
  female: m.history_sex_female(),
  male: m.history_sex_male(),
  other: m.history_sex_other(),
});

export const dietLabels = (): Record<DietType, string> => ({
  omnivore: m.history_diet_omnivore(),
  pescatarian: m.history_diet_pescatarian(),
  vegetarian: m.history_diet_vegetarian(),
  vegan: m.history_diet_vegan(),
});

export const contraceptionLabels = (): Record<Contraception, string> => ({
  none: m.history_contraception_none(),
  combined: m.history_contraception_combined(),
  progestogen: m.history_contraception_progestogen(),
  unsure: m.history_contraception_unsure(),
});
