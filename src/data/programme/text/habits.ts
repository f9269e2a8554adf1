/**
 * The lessons' actions that can be kept up for a week. None names a food, so each suits any allergy and diet. The ids
 * are stored with a patient's choices and must not change.
 */
export const HABITS = [
  { id: "regular-meals", lesson: 17, lessonId: "regular-meals", sentence: "Eat regularly, with a snack at hand" },
  { id: "protein", lesson: 18, lessonId: "pairing-foods", sentence: "Add a protein that suits you to breakfast" },
  {
    id: "coarser-starch",
    lesson: 19,
    lessonId: "grains-and-starch",
    sentence: "Have a coarser form of a usual starch",
  },
  { id: "starch-last", lesson: 20, lessonId: "food-order", sentence: "Eat the starch last at one meal a day" },
  { id: "water", lesson: 21, lessonId: "drinks", sentence: "Have water in place of a sweet drink" },
  { id: "walk", lesson: 22, lessonId: "after-eating", sentence: "Walk for ten minutes after one meal a day" },
  { id: "waking-time", lesson: 23, lessonId: "evenings-and-sleep", sentence: "Get up at the same time each day" },
  { id: "exercise", lesson: 24, lessonId: "exercise-and-weight", sentence: "Exercise gently on a good day" },
  { id: "relax", lesson: 25, lessonId: "stress", sentence: "Relax for ten minutes a day" },
] as const;

export const pickedHabit = ({ id, sentence }: (typeof HABITS)[number]) => ({ id, sentence, foods: [] });
