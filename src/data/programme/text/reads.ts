import * as m from "#messages";
import type { Theme } from "./themes";

// Apart from the themes, which Home loads.
const READS = {
  start: m.theme_start_read,
  breakfast: m.theme_breakfast_read,
  regular: m.theme_regular_read,
  shopping: m.theme_shopping_read,
  cooking: m.theme_cooking_read,
  eatingOut: m.theme_eating_out_read,
  attackDays: m.theme_attack_days_read,
  slips: m.theme_slips_read,
  company: m.theme_company_read,
  stress: m.theme_stress_read,
  keeping: m.theme_keeping_read,
  verdict: m.theme_verdict_read,
};

/** A theme's one-minute read, in paragraphs. */
export const readOf = ({ id }: Theme) => READS[id]().split("\n");
