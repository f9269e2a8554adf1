// Apart from the schemas, so that a screen that only shows a report does not load zod.

/** A meal can be formed from several entries, so it can hold more foods than one entry does. */
export const FOODS_IN_A_MEAL = 200;
export const MAX_MEALS = 20_000;
export const MAX_EPISODES = 2000;

/** Fifteen periods of 28 days: a test, its twelve weeks and most of a year after them. */
export const REPORT_DIARY_DAYS = 420;
