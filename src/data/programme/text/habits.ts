import * as m from "#messages";
/**
 * The lessons' actions that can be kept up for a week. None names a food, so each suits any allergy and diet. The ids
 * are stored with a patient's choices and must not change.
 */
export const HABITS = [
  { id: "regular-meals", lesson: 17, lessonId: "regular-meals", sentence: m.habit_regular_meals },
  { id: "protein", lesson: 18, lessonId: "pairing-foods", sentence: m.habit_protein },
  { id: "coarser-starch", lesson: 19, lessonId: "grains-and-starch", sentence: m.habit_coarser_starch },
  { id: "starch-last", lesson: 20, lessonId: "food-order", sentence: m.habit_starch_last },
  { id: "water", lesson: 21, lessonId: "drinks", sentence: m.habit_water },
  { id: "walk", lesson: 22, lessonId: "after-eating", sentence: m.habit_walk },
  { id: "waking-time", lesson: 23, lessonId: "evenings-and-sleep", sentence: m.habit_waking_time },
  { id: "exercise", lesson: 24, lessonId: "exercise-and-weight", sentence: m.habit_exercise },
  { id: "relax", lesson: 25, lessonId: "stress", sentence: m.habit_relax },
] as const;

/** Only 0.2.0 shows the stored sentence, and it speaks English. */
export const pickedHabit = ({ id, sentence }: (typeof HABITS)[number]) => ({
  id,
  sentence: sentence({}, { locale: "en" }),
  foods: [],
});
