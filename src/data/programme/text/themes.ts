import * as m from "#messages";

/**
 * One for each week, model-written. A moment is its "if" and two "thens". No plan names a food, so each suits any allergy and diet. A patient's plan is stored
 * as the theme's id and the places of its two halves, so none of those may change.
 */
const THEMES = [
  {
    id: "start",
    title: m.theme_start,
    teaser: m.theme_start_teaser,
    moments: [
      [m.theme_start_if_1, m.theme_start_if_1_then_a, m.theme_start_if_1_then_b],
      [m.theme_start_if_2, m.theme_start_if_2_then_a, m.theme_start_if_2_then_b],
      [m.theme_start_if_3, m.theme_start_if_3_then_a, m.theme_start_if_3_then_b],
    ],
  },
  {
    id: "breakfast",
    title: m.theme_breakfast,
    teaser: m.theme_breakfast_teaser,
    moments: [
      [m.theme_breakfast_if_1, m.theme_breakfast_if_1_then_a, m.theme_breakfast_if_1_then_b],
      [m.theme_breakfast_if_2, m.theme_breakfast_if_2_then_a, m.theme_breakfast_if_2_then_b],
      [m.theme_breakfast_if_3, m.theme_breakfast_if_3_then_a, m.theme_breakfast_if_3_then_b],
    ],
  },
  {
    id: "regular",
    title: m.theme_regular,
    teaser: m.theme_regular_teaser,
    moments: [
      [m.theme_regular_if_1, m.theme_regular_if_1_then_a, m.theme_regular_if_1_then_b],
      [m.theme_regular_if_2, m.theme_regular_if_2_then_a, m.theme_regular_if_2_then_b],
      [m.theme_regular_if_3, m.theme_regular_if_3_then_a, m.theme_regular_if_3_then_b],
    ],
  },
  {
    id: "shopping",
    title: m.theme_shopping,
    teaser: m.theme_shopping_teaser,
    moments: [
      [m.theme_shopping_if_1, m.theme_shopping_if_1_then_a, m.theme_shopping_if_1_then_b],
      [m.theme_shopping_if_2, m.theme_shopping_if_2_then_a, m.theme_shopping_if_2_then_b],
      [m.theme_shopping_if_3, m.theme_shopping_if_3_then_a, m.theme_shopping_if_3_then_b],
    ],
  },
  {
    id: "cooking",
    title: m.theme_cooking,
    teaser: m.theme_cooking_teaser,
    moments: [
      [m.theme_cooking_if_1, m.theme_cooking_if_1_then_a, m.theme_cooking_if_1_then_b],
      [m.theme_cooking_if_2, m.theme_cooking_if_2_then_a, m.theme_cooking_if_2_then_b],
      [m.theme_cooking_if_3, m.theme_cooking_if_3_then_a, m.theme_cooking_if_3_then_b],
    ],
  },
  {
    id: "eatingOut",
    title: m.theme_eating_out,
    teaser: m.theme_eating_out_teaser,
    moments: [
      [m.theme_eating_out_if_1, m.theme_eating_out_if_1_then_a, m.theme_eating_out_if_1_then_b],
      [m.theme_eating_out_if_2, m.theme_eating_out_if_2_then_a, m.theme_eating_out_if_2_then_b],
      [m.theme_eating_out_if_3, m.theme_eating_out_if_3_then_a, m.theme_eating_out_if_3_then_b],
    ],
  },
  {
    id: "attackDays",
    title: m.theme_attack_days,
    teaser: m.theme_attack_days_teaser,
    moments: [
      [m.theme_attack_days_if_1, m.theme_attack_days_if_1_then_a, m.theme_attack_days_if_1_then_b],
      [m.theme_attack_days_if_2, m.theme_attack_days_if_2_then_a, m.theme_attack_days_if_2_then_b],
      [m.theme_attack_days_if_3, m.theme_attack_days_if_3_then_a, m.theme_attack_days_if_3_then_b],
    ],
  },
  {
    id: "slips",
    title: m.theme_slips,
    teaser: m.theme_slips_teaser,
    moments: [
      [m.theme_slips_if_1, m.theme_slips_if_1_then_a, m.theme_slips_if_1_then_b],
      [m.theme_slips_if_2, m.theme_slips_if_2_then_a, m.theme_slips_if_2_then_b],
      [m.theme_slips_if_3, m.theme_slips_if_3_then_a, m.theme_slips_if_3_then_b],
    ],
  },
  {
    id: "company",
    title: m.theme_company,
    teaser: m.theme_company_teaser,
    moments: [
      [m.theme_company_if_1, m.theme_company_if_1_then_a, m.theme_company_if_1_then_b],
      [m.theme_company_if_2, m.theme_company_if_2_then_a, m.theme_company_if_2_then_b],
      [m.theme_company_if_3, m.theme_company_if_3_then_a, m.theme_company_if_3_then_b],
    ],
  },
  {
    id: "stress",
    title: m.theme_stress,
    teaser: m.theme_stress_teaser,
    moments: [
      [m.theme_stress_if_1, m.theme_stress_if_1_then_a, m.theme_stress_if_1_then_b],
      [m.theme_stress_if_2, m.theme_stress_if_2_then_a, m.theme_stress_if_2_then_b],
      [m.theme_stress_if_3, m.theme_stress_if_3_then_a, m.theme_stress_if_3_then_b],
    ],
  },
  {
    id: "keeping",
    title: m.theme_keeping,
    teaser: m.theme_keeping_teaser,
    moments: [
      [m.theme_keeping_if_1, m.theme_keeping_if_1_then_a, m.theme_keeping_if_1_then_b],
      [m.theme_keeping_if_2, m.theme_keeping_if_2_then_a, m.theme_keeping_if_2_then_b],
      [m.theme_keeping_if_3, m.theme_keeping_if_3_then_a, m.theme_keeping_if_3_then_b],
    ],
  },
  {
    id: "verdict",
    title: m.theme_verdict,
    teaser: m.theme_verdict_teaser,
    moments: [
      [m.theme_verdict_if_1, m.theme_verdict_if_1_then_a, m.theme_verdict_if_1_then_b],
      [m.theme_verdict_if_2, m.theme_verdict_if_2_then_a, m.theme_verdict_if_2_then_b],
      [m.theme_verdict_if_3, m.theme_verdict_if_3_then_a, m.theme_verdict_if_3_then_b],
    ],
  },
] as const;

export type Theme = (typeof THEMES)[number];

export const themeOf = (week: number): Theme | undefined => THEMES[week - 1];

/** Each moment of a theme, with the plans that can be made for it. */
export const momentsOf = ({ id, moments }: Theme) =>
  moments.map(([cue, ...actions], moment) => ({
    cue,
    plans: actions.map((action, choice) => ({ id: `${id}/${moment}/${choice}`, cue, action })),
  }));

const IF_THEN_PLANS = THEMES.flatMap(momentsOf).flatMap(({ plans }) => plans);

export function ifThenText(id: string, options?: { locale: "en" }) {
  const plan = IF_THEN_PLANS.find((one) => one.id === id);
  return plan && m.theme_if_then({ cue: plan.cue({}, options), action: plan.action({}, options) }, options);
}

/** Only 0.2.0 shows the stored sentence, and it speaks English. */
export const pickedIfThen = (id: string) => ({ id, sentence: ifThenText(id, { locale: "en" })!, foods: [] });
