import * as m from "#messages";
import { RELIEFS, type Relief } from "../../schema/headacheVocabulary";

export const RELIEF_LABELS: Record<Relief, () => string> = {
  yes: m.medicine_relief_yes,
  partly: m.medicine_relief_partly,
  no: m.medicine_relief_no,
};

/** Such as "6 days: helped on 4, did not help on 1". */
export function withRelief(daysTaken: string, helped: Record<Relief, number>) {
  const answers = RELIEFS.filter((relief) => helped[relief] > 0);
  const effects = answers.map((relief) => m.medicine_relief_days({ relief, days: helped[relief] }));
  return [daysTaken, effects.join(", ")].filter(Boolean).join(": ");
}
