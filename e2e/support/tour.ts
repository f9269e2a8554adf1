import * as m from "#messages";
import { expect } from "@playwright/test";
import { fullDate } from "../../src/data/format/dates";
import { sensorSeries, writeLibreView } from "../../src/data/glucose/import/testing/writers";
import { VERSION_3 } from "../../src/data/store/testing/version3";
import { EIGHT_MEALS, enterMeals } from "./diaries";
import { diet } from "./dietTour";
import { earlierDiary, fileQuestions } from "./fileTour";
import { byLanguage, startingWith } from "./languages";
import { lessonsAndReminders } from "./lessonTour";
import { day, newAddress, type Phone } from "./Phone";
import { cameraJpeg, photoOn, pickPhoto } from "./photos";
import { pickCopy } from "./readBack";
import { writeToSupport } from "./supportTour";
import { startOfWeek } from "./weeks";

type Look = (name: string) => Promise<void>;

const firstLunch = () => byLanguage({ en: ["Lentil soup", "Rye bread"], de: ["Linsensuppe", "Roggenbrot"] });

/** Takes a new patient past every screen, sheet and kind of dialog, and stops at each. */
export async function tour(phone: Phone, look: Look) {
  await onboarding(phone, look);
  await firstDay(phone, look);
  await importing(phone, look);
  await lessonsAndReminders(phone, look);
  await results(phone, look);
  await writeToSupport(phone, look);
  await settingsSheets(phone, look);
  await laterWeeks(phone, look);
}

async function onboarding(phone: Phone, look: Look) {
  await expect(phone.text(m.welcome_open_sample())).toBeVisible();
  await look("welcome");
  await phone.fill(m.sign_in_email_label(), newAddress());
  await phone.tap(m.sign_in_send_code());
  await phone.fill(m.sign_in_code_label(), "123456");
  await phone.tap(m.sign_in_submit());
  await expect(phone.page.getByRole("alert")).toBeVisible();
  await look("code");
  await phone.tap(m.sign_in_change_address());
  await phone.page.route("**/api/sync", (route) => route.abort());
  await phone.signIn(newAddress());
  await expect(phone.text(m.first_sync_failed())).toBeVisible();
  await look("first-sync");
  await phone.page.unroute("**/api/sync");
  await phone.tap(m.consent_agree());
  await look("consent");
  await phone.consent();
  await phone.tap(m.next());
  await look("history");
  await phone.giveHistory({ migraineDays: "2", pregnant: m.yes() });
  await look("not-suitable");
  await phone.openSheet(m.not_suitable_review_answers());
  for (const step of [2, 3, 4]) {
    await phone.tap(m.next());
    await expect(phone.text(m.history_step_number({ step, total: 4 }))).toBeVisible();
    await look(`history-${step}`);
  }
  await phone.tap(m.back());
  await phone.fill(m.allergy_field_label(), `${m.allergen_milk()}, jordbær`);
  await phone.tap(m.next());
  await expect(phone.text(m.allergy_question({ allergy: "jordbær" }))).toBeVisible();
  await look("unclear-allergy");
  for (let step = 3; step > 1; step--) await phone.tap(m.back());
  await phone.giveHistory({ diagnosis: m.no() });
  await expect(phone.text(m.device_question())).toBeVisible();
}

async function firstDay(phone: Phone, look: Look) {
  await look("home");
  await phone.tap(m.device_choose_none());
  await expect(phone.text(m.next_equip_title())).toBeVisible();
  await look("home-nothing-yet");
  await phone.openSheet(m.device_choose_meter());
  await phone.fill(m.strips_count_label(), "50");
  await look("strips");
  await phone.closeSheet(m.save());
  await phone.tap(m.home_link_test());
  await expect(phone.text(m.strip_plan_strips_left({ count: 50 }))).toBeVisible();
  await look("test-plan");
  await phone.tap(m.back());
  for (const tab of ["Diary", "Glucose", "Report", "Home"] as const) {
    await phone.goTo(tab);
    if (tab !== "Home") await look(`${tab.toLowerCase()}-empty`);
  }
  await phone.openSheet(m.headache_migraine_today_button());
  await look("migraine");
  await phone.tap("6");
  await phone.tap(m.headache_detail_nausea());
  await phone.tap(new RegExp(m.emergency_signs_label()));
  await look("migraine-details");
  await phone.tap(m.medicine_row_log());
  await phone.fill(m.medicine_sheet_name_label(), "Blue tablet");
  await phone.tap(m.medicine_sheet_add_button());
  await expect(phone.text(m.medicine_kind_question())).toBeVisible();
  await look("medicine");
  await phone.closeSheet(m.done());
  await look("home-attack");
  await phone.tap(m.attack_over_button());
  await phone.setClock(`${day(1)}T12:30`);
  await phone.fillMeal(firstLunch());
  await look("log-meal");
  await pickPhoto(phone, await cameraJpeg(phone));
  await expect(photoOn(phone)).toBeVisible();
  await look("meal-photo");
  await phone.sheet.getByRole("button", { name: m.food_change() }).last().click();
  await look("correct-food");
  await phone.closeSheet(m.save());
  await phone.openSheet(m.prick_add_baseline());
  await phone.fill(m.reading_value_label(), "5,6");
  await phone.tap(m.save());
  await look("reading");
  await phone.tap(m.close());
  await look("confirmation");
  await phone.answer(m.discard_no());
  await phone.fill(m.reading_value_label(), "42");
  await phone.tap(m.save());
  await expect(phone.sheet.getByText(m.low_title_very_low())).toBeVisible();
  await look("low");
  await phone.tap(m.low_correct_reading());
  await phone.fill(m.reading_value_label(), "92");
  await phone.closeSheet(m.save());
  await look("home-measuring");
  await phone.setClock(`${day(1)}T12:45`);
  await phone.openSheet(m.meal_log_button());
  await expect(phone.text(m.log_meal_repeat_heading())).toBeVisible();
  await look("add-to-meal");
  await phone.closeSheet(m.close());
}

async function importing(phone: Phone, look: Look) {
  await enterMeals(phone, EIGHT_MEALS);
  await phone.pickFile("Shopping list\nmilk");
  await phone.tap(m.file_help_title());
  await look("import-refused");
  await phone.pickFile("time,glucose\n03/04/2027 08:00,95\n03/04/2027 08:15,99", m.import_pick_another_file());
  await look("import-question");
  await phone.closeSheet(m.close());
  await fileQuestions(phone, look);
  const series = sensorSeries(Date.parse(`${day(14)}T00:00Z`), 128);
  await phone.pickFile(`${writeLibreView(series, { zone: phone.zone })}\nLibre,0,yesterday,0,99`);
  await look("import-preview");
  await phone.confirmImport();
  await phone.tap(m.day_picker_previous());
  await look("glucose");
  await phone.goTo("Diary");
  await phone.fill(m.day_picker_field_label(), day(1));
  await expect(phone.text(firstLunch()[0])).toBeVisible();
  await look("diary");
  await phone.goTo("Home");
  await phone.tap(m.home_link_test());
  await phone.tap(m.device_choose_sensor());
  await expect(phone.text(m.coverage_days_heading())).toBeVisible();
  await look("test-coverage");
  await phone.tap(m.back());
  await phone.goTo("Diary");
  await phone.tap(m.diary_calendar_link());
  await expect(phone.text(m.calendar_headache_days_heading())).toBeVisible();
  await look("calendar");
  await earlierDiary(phone, look);
  await phone.tap(m.back());
  await phone.goTo("Home");
  await phone.tap(m.home_link_progress());
  await expect(phone.text(m.progress_chart_recalled_heading())).toBeVisible();
  await look("progress");
  await phone.tap(m.back());
}

async function settingsSheets(phone: Phone, look: Look) {
  await phone.openSheet(m.preventives_add_button());
  await look("preventive");
  await phone.closeSheet(m.close());
  await pickCopy(phone, "Shopping list");
  await look("read-back-refused");
  await pickCopy(phone, VERSION_3.exported, m.read_back_pick_another());
  await expect(phone.text(m.read_back_adds())).toBeVisible();
  await look("read-back");
  await phone.closeSheet(m.close());
}

async function laterWeeks(phone: Phone, look: Look) {
  await phone.goTo("Home");
  await startOfWeek(phone, 2);
  await phone.tap(m.home_weeks_check_in_button());
  await look("week-check-in");
  await startOfWeek(phone, 13);
  await expect(phone.text(m.week_impression_question())).toBeVisible();
  await phone.tap(m.review_obstacle_question());
  await look("week-review");
  await phone.tap(m.continue_on());
  await look("week-what-next");
}

async function results(phone: Phone, look: Look) {
  await phone.goTo("Report");
  await look("report-ready");
  await phone.makeReport();
  await look("report");
  await phone.tap(startingWith(m.report_ranked_heading()));
  await expect(phone.text("Cornflakes").first()).toBeVisible();
  await look("ranked-meals");
  await phone.tap(m.back());
  await diet(phone, look);
  await phone.setClock(`${day(15)}T11:00`);
  await phone.goTo("Home");
  await phone.tap(m.home_see_doctor_dismiss());
  await phone.text(m.week_question_whole_week()).waitFor();
  await look("home-week");
  await phone.tap(m.home_weeks_plan_button());
  await look("week-theme");
  await phone.tap(m.theme_other_change());
  await look("week-pick");
  await phone.tap(m.habit_regular_meals());
  await look("week");
  await phone.tap(m.back());
  await phone.goTo("Report");
  await expect(phone.text(m.report_update_title())).toBeVisible();
  for (const part of [
    m.report_days_by_period_label(),
    m.report_calendar_heading(),
    m.report_medicines_heading(),
    m.report_method_heading(),
  ])
    await phone.tap(part);
  await look("report-behind");
  await phone.tap(m.report_update_button());
  await phone.tap(new RegExp(m.report_earlier_made({ date: fullDate(day(15)), time: "10:00" })));
  await phone.expectScreen(m.report_earlier_screen_title());
  await look("earlier-report");
  for (const tab of ["Home", "Diary", "Settings"] as const) {
    await phone.goTo(tab);
    await look(`${tab.toLowerCase()}-after`);
  }
  await phone.goTo("Diary");
  await phone.fill(m.day_picker_field_label(), day(3));
  await phone.openSheet(new RegExp(`Cornflakes ${m.rating_large()}`));
  await expect(phone.text(m.log_meal_outcome_heading())).toBeVisible();
  await look("rated-meal");
  await phone.closeSheet(m.close());
  await phone.goTo("Home");
  await phone.fillMeal(["Cornflakes"]);
  await expect(phone.text(m.forecast_measured({ rises: "" }).slice(0, -1))).toBeVisible();
  await look("forecast");
  await phone.closeSheet(m.save());
}
