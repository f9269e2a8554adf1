import * as m from "#messages";
import type { Kind } from "../../schema/records";

/** How messages name a record of each kind. */
export const ENTRY_NAMES: Record<Kind, () => string> = {
  consent: m.entry_name_consent,
  testStart: m.entry_name_test_start,
  unit: m.entry_name_unit,
  measuring: m.entry_name_measuring,
  history: m.entry_name_history,
  historyDraft: m.entry_name_history_draft,
  meal: m.entry_name_meal,
  foodCorrection: m.entry_name_food_correction,
  migraineDay: m.entry_name_migraine_day,
  intake: m.entry_name_intake,
  diaryImport: m.entry_name_import,
  acknowledgement: m.entry_name_acknowledgement,
  programme: m.entry_name_programme,
  week: m.entry_name_week,
  report: m.entry_name_report,
  recommendation: m.entry_name_recommendation,
  plan: m.entry_name_plan,
  planChoice: m.entry_name_plan_choice,
  shopping: m.entry_name_shopping,
  supportRead: m.entry_name_support_read,
  lessonProgress: m.entry_name_lesson_progress,
  reminders: m.entry_name_reminders,
  offScale: m.entry_name_off_scale,
  import: m.entry_name_import,
  reading: m.entry_name_reading,
};
