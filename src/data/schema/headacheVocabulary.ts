export const DURATIONS = ["under4h", "4to12h", "over12h"] as const;
export type Duration = (typeof DURATIONS)[number];

/** What can be added to a day with a migraine or another headache. */
export const DAY_DETAILS = [
  "aura",
  "nausea",
  "vomiting",
  "light",
  "noise",
  "lightAndNoise",
  "period",
  "dayLost",
] as const;
export type DayDetail = (typeof DAY_DETAILS)[number];

/** "simple" is paracetamol, aspirin and the other NSAIDs. "other" is no painkiller, such as a medicine for nausea. */
export const MEDICINE_CLASSES = [
  "triptan",
  "simple",
  "combination",
  "opioid",
  "ergot",
  "gepant",
  "ditan",
  "other",
  "unknown",
] as const;
export type MedicineClass = (typeof MEDICINE_CLASSES)[number];

export const RELIEFS = ["yes", "partly", "no"] as const;
export type Relief = (typeof RELIEFS)[number];

/** Of one medicine on one day. */
export const MAX_DOSES = 12;
export const UNKNOWN_TIME = "unknown";

/** The twelve weeks of an earlier diary that give a measured baseline. */
export const MEASURED_DAYS = 84;

/** The most that one acknowledgement holds. */
export const MAX_FACTS = 400;

export const SEXES = ["female", "male", "other"] as const;

/** "combined" holds oestrogen: the combined pill, the patch and the ring. */
export const CONTRACEPTIONS = ["none", "combined", "progestogen", "unsure"] as const;
export type Contraception = (typeof CONTRACEPTIONS)[number];
