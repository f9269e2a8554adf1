import * as m from "#messages";
import { PROGRAMME_WEEKS } from "../../schema/programmeVocabulary";

/** None names a food or promises a result. */
const WEEK_THOUGHTS = [
  m.week_thought_1,
  m.week_thought_2,
  m.week_thought_3,
  m.week_thought_4,
  m.week_thought_5,
  m.week_thought_6,
  m.week_thought_7,
  m.week_thought_8,
  m.week_thought_9,
  m.week_thought_10,
  m.week_thought_11,
  m.week_thought_12,
];

export const weekTitle = (week: number) =>
  week <= PROGRAMME_WEEKS ? m.week_title({ week, total: PROGRAMME_WEEKS }) : m.week_title_all_done();

export const weekThought = (week: number) => WEEK_THOUGHTS[week - 1]?.();
