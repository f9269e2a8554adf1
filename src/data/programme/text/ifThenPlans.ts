import * as m from "#messages";
import type { Theme } from "./themes";

/**
 * Model-written. A moment is its "if" and two "thens". No plan names a food, so each suits any allergy and diet. A
 * patient's plan is stored as the theme's id and the places of its two halves, so none of those may change.
 */
const MOMENTS = {
  start: [
    [m.theme_start_if_1, m.theme_start_if_1_then_a, m.theme_start_if_1_then_b],
    [m.theme_start_if_2, m.theme_start_if_2_then_a, m.theme_start_if_2_then_b],
    [m.theme_start_if_3, m.theme_start_if_3_then_a, m.theme_start_if_3_then_b],
  ],
  breakfast: [
    [m.theme_breakfast_if_1, m.theme_breakfast_if_1_then_a, m.theme_breakfast_if_1_then_b],
    [m.theme_breakfast_if_2, m.theme_breakfast_if_2_then_a, m.theme_breakfast_if_2_then_b],
    [m.theme_breakfast_if_3, m.theme_breakfast_if_3_then_a, m.theme_breakfast_if_3_then_b],
  ],
  regular: [
    [m.theme_regular_if_1, m.theme_regular_if_1_then_a, m.theme_regular_if_1_then_b],
    [m.theme_regular_if_2, m.theme_regular_if_2_then_a, m.theme_regular_if_2_then_b],
    [m.theme_regular_if_3, m.theme_regular_if_3_then_a, m.theme_regular_if_3_then_b],
  ],
  shopping: [
    [m.theme_shopping_if_1, m.theme_shopping_if_1_then_a, m.theme_shopping_if_1_then_b],
    [m.theme_shopping_if_2, m.theme_shopping_if_2_then_a, m.theme_shopping_if_2_then_b],
    [m.theme_shopping_if_3, m.theme_shopping_if_3_then_a, m.theme_shopping_if_3_then_b],
  ],
  cooking: [
    [m.theme_cooking_if_1, m.theme_cooking_if_1_then_a, m.theme_cooking_if_1_then_b],
    [m.theme_cooking_if_2, m.theme_cooking_if_2_then_a, m.theme_cooking_if_2_then_b],
    [m.theme_cooking_if_3, m.theme_cooking_if_3_then_a, m.theme_cooking_if_3_then_b],
  ],
  eatingOut: [
    [m.theme_eating_out_if_1, m.theme_eating_out_if_1_then_a, m.theme_eating_out_if_1_then_b],
    [m.theme_eating_out_if_2, m.theme_eating_out_if_2_then_a, m.theme_eating_out_if_2_then_b],
    [m.theme_eating_out_if_3, m.theme_eating_out_if_3_then_a, m.theme_eating_out_if_3_then_b],
  ],
  attackDays: [
    [m.theme_attack_days_if_1, m.theme_attack_days_if_1_then_a, m.theme_attack_days_if_1_then_b],
    [m.theme_attack_days_if_2, m.theme_attack_days_if_2_then_a, m.theme_attack_days_if_2_then_b],
    [m.theme_attack_days_if_3, m.theme_attack_days_if_3_then_a, m.theme_attack_days_if_3_then_b],
  ],
  slips: [
    [m.theme_slips_if_1, m.theme_slips_if_1_then_a, m.theme_slips_if_1_then_b],
    [m.theme_slips_if_2, m.theme_slips_if_2_then_a, m.theme_slips_if_2_then_b],
    [m.theme_slips_if_3, m.theme_slips_if_3_then_a, m.theme_slips_if_3_then_b],
  ],
  company: [
    [m.theme_company_if_1, m.theme_company_if_1_then_a, m.theme_company_if_1_then_b],
    [m.theme_company_if_2, m.theme_company_if_2_then_a, m.theme_company_if_2_then_b],
    [m.theme_company_if_3, m.theme_company_if_3_then_a, m.theme_company_if_3_then_b],
  ],
  stress: [
    [m.theme_stress_if_1, m.theme_stress_if_1_then_a, m.theme_stress_if_1_then_b],
    [m.theme_stress_if_2, m.theme_stress_if_2_then_a, m.theme_stress_if_2_then_b],
    [m.theme_stress_if_3, m.theme_stress_if_3_then_a, m.theme_stress_if_3_then_b],
  ],
  keeping: [
    [m.theme_keeping_if_1, m.theme_keeping_if_1_then_a, m.theme_keeping_if_1_then_b],
    [m.theme_keeping_if_2, m.theme_keeping_if_2_then_a, m.theme_keeping_if_2_then_b],
    [m.theme_keeping_if_3, m.theme_keeping_if_3_then_a, m.theme_keeping_if_3_then_b],
  ],
  verdict: [
    [m.theme_verdict_if_1, m.theme_verdict_if_1_then_a, m.theme_verdict_if_1_then_b],
    [m.theme_verdict_if_2, m.theme_verdict_if_2_then_a, m.theme_verdict_if_2_then_b],
    [m.theme_verdict_if_3, m.theme_verdict_if_3_then_a, m.theme_verdict_if_3_then_b],
  ],
} as const;

/** Each moment of a theme, with the plans that can be made for it. */
export const momentsOf = ({ id }: Pick<Theme, "id">) =>
  MOMENTS[id].map(([cue, ...actions], moment) => ({
    cue,
    plans: actions.map((action, choice) => ({ id: `${id}/${moment}/${choice}`, cue, action })),
  }));

const IF_THEN_PLANS = (Object.keys(MOMENTS) as Theme["id"][])
  .flatMap((id) => momentsOf({ id }))
  .flatMap(({ plans }) => plans);

export function ifThenText(id: string, options?: { locale: "en" }) {
  const plan = IF_THEN_PLANS.find((one) => one.id === id);
  return plan && m.theme_if_then({ cue: plan.cue({}, options), action: plan.action({}, options) }, options);
}

/** Only 0.2.0 shows the stored sentence, and it speaks English. */
export const pickedIfThen = (id: string) => ({ id, sentence: ifThenText(id, { locale: "en" })!, foods: [] });
