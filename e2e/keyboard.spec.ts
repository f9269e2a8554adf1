import * as m from "#messages";
import { weekdayAndDate } from "../src/data/format/dates";
import { expect, test } from "./support/fixtures";
import { byKeyboard } from "./support/keyboard";
import { byLanguage, LOCALES, startingWith } from "./support/languages";
import { expectScreen } from "./support/lessons";
import { day } from "./support/Phone";
import { startOfWeek, withFirstReport } from "./support/weeks";

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(`in ${language}`, () => {
    test.use({ locale });

    test("My diet, the weeks, a lesson, the calendar, reminders and support work by keyboard alone", async ({
      phone,
      page,
      server,
    }) => {
      const { type, press } = byKeyboard(page);
      async function open(name, title, role = "link") {
        await press(role, name);
        await expectScreen(phone, title);
      }
      const backTo = (title) => open(new RegExp(`^${m.back()}$`), title, "button");
      await page.context().grantPermissions(["notifications"]);
      await withFirstReport(phone, server);

      await open(m.tab_diet(), m.diet_title(), "tab");
      await open(startingWith(m.meal_dinner()), m.plan_dish_title({ meal: m.meal_dinner(), day: m.date_today() }));
      await press("button", m.plan_ate());
      await backTo(m.diet_title());
      await open(m.shopping_title(), m.shopping_title());
      await backTo(m.diet_title());
      await open(byLanguage({ en: /^White rice/, de: /^(Weißer )?Reis/ }), m.advice_list_limit());
      await press("button", m.diet_mark_tried());
      await backTo(m.diet_title());
      await expect(phone.text(m.diet_tried_badge())).toBeVisible();
      await open(m.tab_home(), m.tab_home(), "tab");

      await open(m.home_weeks_plan_button(), m.week_title({ week: 1, total: 12 }));
      await press("button", m.theme_start_if_1());
      await press("button", m.theme_start_if_1_then_b());
      await expect(phone.text(m.week_your_change())).toBeVisible();
      await startOfWeek(phone, 2);
      await press("button", m.week_check_in_most());
      await expect(phone.text(m.week_check_in_saved({ week: 1 }))).toBeVisible();
      await backTo(m.tab_home());

      await open(m.home_lesson_number({ number: 3 }), m.lesson_title({ number: 3 }));
      await press("radio", /./, "Space");
      await press("button", m.lesson_mark_done());
      await expect(phone.text(m.lesson_is_done())).toBeVisible();
      await backTo(m.tab_home());

      await open(m.progress_screen_title(), m.progress_screen_title());
      await open(m.progress_calendar_link(), m.diary_calendar_link());
      await press("button", startingWith(weekdayAndDate(day(2))));
      await press("button", /^6$/);
      await press("button", m.medicine_row_log());
      await type(m.medicine_sheet_name_label(), "Ibuprofen\n");
      await press("button", m.done());
      await expect(
        page.getByRole("button", { name: startingWith(weekdayAndDate(day(2))) }).first(),
      ).toHaveAccessibleName(new RegExp(`${m.headache_day_migraine({ intensity: 6 })}.*${m.headache_mark_medicine()}`));

      await open(m.tab_settings(), m.settings_title(), "tab");
      await open(m.reminders_title(), m.reminders_title());
      await press("checkbox", m.reminders_lesson(), "Space");
      await expect(page.getByLabel(m.reminders_lesson_time())).toBeAttached();
      await backTo(m.settings_title());
      await open(m.support_title(), m.support_title());
      await type(m.support_message_label(), "Is my sensor right?");
      await press("button", m.support_send());
      await expect(page.getByRole("list", { name: m.support_thread_label() })).toContainText("Is my sensor right?");
    });
  });
}
