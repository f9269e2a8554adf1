/** On how many of a week's days the patient kept to her change. */
export const KEEPINGS = ["most", "some", "none"] as const;
export type Keeping = (typeof KEEPINGS)[number];

/** The seven answers of the Patient Global Impression of Change (PGIC), which scores them 1 to 7 in this order. */
export const IMPRESSIONS = [
  "veryMuchImproved",
  "muchImproved",
  "minimallyImproved",
  "noChange",
  "minimallyWorse",
  "muchWorse",
  "veryMuchWorse",
] as const;
export type Impression = (typeof IMPRESSIONS)[number];

export const PROGRAMME_WEEKS = 12;
