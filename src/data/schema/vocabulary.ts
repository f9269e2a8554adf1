export const MEAL_TYPES = ["breakfast", "lunch", "dinner", "snack"] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export const DIET_TYPES = ["omnivore", "pescatarian", "vegetarian", "vegan"] as const;
export type DietType = (typeof DIET_TYPES)[number];

export const RATINGS = ["green", "amber", "red"] as const;
export type Rating = (typeof RATINGS)[number];

/** Why a meal has no rating. */
export const OBSTACLES = ["overlap", "inProgress", "noReadings", "noBaseline", "tooFewReadings", "gap"] as const;
export type Obstacle = (typeof OBSTACLES)[number];

/** One glucose value at one instant: all that the rules need to know of a reading. */
export interface Sample {
  atMs: number;
  valueMgdl: number;
}

export interface SourcedSample extends Sample {
  source: "manual" | "import";
}

/** A file's Low or High: glucose was beyond what the device can measure. */
export interface OffScaleMark {
  atMs: number;
  side: "low" | "high";
}

export const toSample = ({ takenAt, valueMgdl }: { takenAt: string; valueMgdl: number }): Sample => ({
  atMs: Date.parse(takenAt),
  valueMgdl,
});
