import * as m from "#messages";
import { PROGRAMME_WEEKS } from "../../schema/programmeVocabulary";

export const weekTitle = (week: number) =>
  week <= PROGRAMME_WEEKS ? m.week_title({ week, total: PROGRAMME_WEEKS }) : m.week_title_all_done();
