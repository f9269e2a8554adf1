import * as m from "#messages";

/** One for each week, model-written. */
const THEMES = [
  { id: "start", title: m.theme_start, teaser: m.theme_start_teaser },
  { id: "breakfast", title: m.theme_breakfast, teaser: m.theme_breakfast_teaser },
  { id: "regular", title: m.theme_regular, teaser: m.theme_regular_teaser },
  { id: "shopping", title: m.theme_shopping, teaser: m.theme_shopping_teaser },
  { id: "cooking", title: m.theme_cooking, teaser: m.theme_cooking_teaser },
  { id: "eatingOut", title: m.theme_eating_out, teaser: m.theme_eating_out_teaser },
  { id: "attackDays", title: m.theme_attack_days, teaser: m.theme_attack_days_teaser },
  { id: "slips", title: m.theme_slips, teaser: m.theme_slips_teaser },
  { id: "company", title: m.theme_company, teaser: m.theme_company_teaser },
  { id: "stress", title: m.theme_stress, teaser: m.theme_stress_teaser },
  { id: "keeping", title: m.theme_keeping, teaser: m.theme_keeping_teaser },
  { id: "verdict", title: m.theme_verdict, teaser: m.theme_verdict_teaser },
] as const;

export type Theme = (typeof THEMES)[number];

export const themeOf = (week: number): Theme | undefined => THEMES[week - 1];
