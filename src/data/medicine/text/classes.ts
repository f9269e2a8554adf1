import * as m from "#messages";
import type { MedicineClass } from "../../schema/headacheVocabulary";

/** The classes as a patient can tell them apart. */
export const classChoices = (): Record<MedicineClass, string> => ({
  triptan: m.medicine_kind_triptan(),
  simple: m.medicine_kind_simple(),
  combination: m.medicine_kind_combination(),
  opioid: m.medicine_kind_opioid(),
  ergot: m.medicine_kind_ergot(),
  gepant: m.medicine_kind_gepant(),
  ditan: m.medicine_kind_ditan(),
  other: m.medicine_kind_other(),
  unknown: m.medicine_kind_unknown(),
});
