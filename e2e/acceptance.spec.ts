import * as m from "#messages";
import { CURVES, EIGHT_MEALS, enterMeals, fileFor, pdfText } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { byLanguage, LOCALES, startingWith } from "./support/languages";
import { finishLesson, lessonLinks, openAllLessons, openNextLesson } from "./support/lessons";
import { day, newAddress } from "./support/Phone";

const anyRating = () => new RegExp([m.rating_small(), m.rating_medium(), m.rating_large(), "iAUC"].join("|"));

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(`in ${language}`, () => {
    test.use({ locale });

    test("two migraine days a month are not suitable, also after a restart", async ({ phone, page }) => {
      await phone.signIn(newAddress());
      await phone.consent();
      await phone.giveHistory({ migraineDays: "2" });
      await expect(page.getByRole("heading", { name: m.not_suitable_title(), exact: true })).toBeVisible();
      await expect(page.getByRole("link", { name: "support@example.org" })).toBeVisible();
      await page.goto("/home");
      await expect(page.getByRole("heading", { name: m.not_suitable_title(), exact: true })).toBeVisible();
      await expect(page.getByRole("tab")).toHaveCount(0);
    });

    test("five migraine days a month and no exclusion start the test", async ({ phone }) => {
      await phone.signIn(newAddress());
      await phone.consent();
      await phone.giveHistory({ migraineDays: "5" });
      await expect(phone.text(m.home_phase_test())).toBeVisible();
      await expect(phone.text(m.home_test_day({ day: 1, days: 14 }))).toBeVisible();
    });

    test("6.0 mmol/L is stored as 108.1 mg/dL and shown as 6.0", async ({ phone, page }) => {
      await phone.startTest();
      await phone.goTo("Settings");
      await phone.choose(m.settings_glucose_unit(), "mmol/L");
      await phone.goTo("Glucose");
      const six = byLanguage({ en: "6.0", de: "6,0" });
      await phone.addReading(six);
      await expect(page.getByRole("button", { name: "07:00" })).toContainText(`${six} mmol/L`);
      expect((await phone.exportedData()).readings[0].valueMgdl).toBeCloseTo(108.1, 1);
    });

    test("700 mg/dL is rejected with the range, and stays in the field", async ({ phone, page }) => {
      await phone.startTest();
      await phone.goTo("Glucose");
      await phone.openSheet(m.reading_add_button());
      await phone.fill(m.reading_value_label(), "700");
      await phone.tap(m.save());
      await expect(page.getByRole("textbox", { name: m.reading_value_label() })).toHaveAccessibleDescription(
        byLanguage({ en: /20 to 600 mg\/dL/, de: /20 bis 600 mg\/dL/ }),
      );
      await expect(page.getByRole("textbox", { name: m.reading_value_label() })).toHaveValue("700");
      await phone.tap(m.close());
      await phone.answer(m.discard_yes());
      await expect(phone.text(m.glucose_empty_title())).toBeVisible();
    });

    test("90, 120, 110, 100 and 95 mg/dL rate a meal green with an iAUC of 1875", async ({ phone, page }) => {
      await phone.startTest();
      await enterMeals(phone, EIGHT_MEALS.slice(2, 7));
      for (const [index, time] of ["08:00", "08:30", "09:00", "09:30", "10:00"].entries()) {
        await phone.addReading(String(CURVES.green[index]), `${day(10)}T${time}`);
      }
      await phone.goTo("Home");
      await phone.logMeal(["Porridge"], `${day(10)}T08:00`);
      await phone.makeReport();
      await phone.tap(startingWith(m.report_ranked_heading()));
      const porridge = page
        .getByRole("region", { name: m.report_ranked_heading() })
        .getByRole("article")
        .filter({ hasText: "Porridge" });
      await expect(porridge).toContainText(m.rating_small());
      await expect(porridge).toContainText("iAUC 1875 mg/dL·min");
      await phone.tap(m.back());
      await phone.tap(m.report_method_heading());
      await expect(
        phone.text(byLanguage({ en: "small rise (green) below 2000", de: "geringer Anstieg (grün) unter 2000" })),
      ).toBeVisible();
    });

    test("two meals 60 minutes apart are both not evaluable, until one is deleted", async ({ phone }) => {
      await phone.startTest();
      await enterMeals(phone, [{ at: `${day(2)}T07:30`, foods: ["Toast"], curve: CURVES.green }], 2);
      await phone.goTo("Diary");
      await expect(phone.text(`✓ ${m.diary_meal_rated()}`)).toBeVisible();
      await phone.logMeal(["Apple"], `${day(2)}T08:30`);
      await expect(phone.text(`${m.unrated_status_not_rated()} ${m.unrated_overlap()}`)).toHaveCount(2);

      await phone.openSheet(/Apple/);
      await phone.closeSheet(m.delete_meal());
      await expect(phone.text(`✓ ${m.diary_meal_rated()}`)).toBeVisible();
    });

    test("importing a file again adds nothing and reports the duplicates", async ({ phone }) => {
      await phone.startTest();
      await phone.setClock(`${day(14)}T10:00`);
      await phone.goTo("Glucose");
      await phone.importFile(fileFor(EIGHT_MEALS, phone.zone));
      await phone.pickFile(fileFor(EIGHT_MEALS, phone.zone));
      await expect(phone.fact(m.import_count_new())).toHaveText("0");
      await expect(phone.fact(m.import_count_duplicates())).toHaveText("40");
      await phone.closeSheet(m.done());
      expect((await phone.exportedData()).readings).toHaveLength(40);
    });

    test("on day 10 the report says what is missing, and no screen shows a rating", async ({ phone }) => {
      await phone.startTest();
      await enterMeals(phone, EIGHT_MEALS.slice(0, 4), 10);
      await phone.goTo("Report");
      await expect(phone.text(m.report_ready_days_missing({ count: 4 }))).toBeVisible();
      await expect(phone.text(m.report_ready_meals_missing({ count: 2 }))).toBeVisible();
      await expect(phone.text(anyRating())).toHaveCount(0);
      await phone.goTo("Diary");
      await phone.fill(m.day_picker_field_label(), day(3));
      await expect(phone.text(`✓ ${m.diary_meal_rated()}`)).toBeVisible();
      await expect(phone.text(anyRating())).toHaveCount(0);
    });

    test("on day 15 the share sheet gets a PDF with the ranked meals and the disclaimer", async ({ phone, page }) => {
      await phone.startTest();
      await enterMeals(phone, EIGHT_MEALS);
      await phone.makeReport();

      // Chromium on Linux has no share sheet, so this stands in for it.
      const shared = page.evaluate(
        () =>
          new Promise((resolve) => {
            navigator.canShare = () => true;
            navigator.share = async ({ files: [file] }) =>
              resolve({ name: file.name, type: file.type, bytes: [...new Uint8Array(await file.arrayBuffer())] });
          }),
      );
      await phone.tap(m.report_export_button());
      await phone.tap(m.pdf_name_skip_button());
      const { name, type, bytes } = await shared;
      expect([name, type]).toEqual([
        byLanguage({ en: "migraine-report-2027-03-15.pdf", de: "migraene-bericht-2027-03-15.pdf" }),
        "application/pdf",
      ]);
      const text = await pdfText(bytes);
      expect(text).toMatch(/Eggs, Spinach.*1875.*борщ.*Salmon.*żurek.*3000.*Cornflakes.*5100/);
      expect(text).toContain(
        byLanguage({
          en: "This app makes no diagnosis and does not replace a doctor's advice.",
          de: "Diese App stellt keine Diagnose und ersetzt keinen ärztlichen Rat.",
        }),
      );
    });

    test("a meal logged offline is pending until the connection returns", async ({ phone, context, anotherPhone }) => {
      const email = await phone.startTest();
      await phone.syncNow();
      await phone.goTo("Diary");
      await phone.openSheet(m.meal_log_button());
      await context.setOffline(true);
      await phone.fill(m.log_meal_food_label(), "Oats");
      await phone.closeSheet(m.save());
      await expect(phone.text(startingWith(m.sync_entry_pending()))).toBeVisible();
      await expect(phone.text(m.sync_badge_pending({ count: 1 }))).toBeVisible();

      await context.setOffline(false);
      await expect(phone.text(m.sync_entry_pending())).toHaveCount(0);
      const other = await anotherPhone();
      await other.signIn(email);
      await other.goTo("Diary");
      await expect(other.text("Oats")).toBeVisible();
    });

    test("with lesson 1 done today, lesson 2 stays locked until the next day", async ({ phone }) => {
      await phone.startTest();
      const second = byLanguage({
        en: { title: "2. Measuring well", text: "The most useful reading" },
        de: { title: "2. Richtig messen", text: "Der wichtigste Messwert" },
      });
      await openNextLesson(phone, 1);
      await finishLesson(phone);
      await openAllLessons(phone);
      await phone.setClock(`${day(1)}T23:59`);
      await expect(
        phone.text(new RegExp(`${second.title}\\s*${m.lessons_row_opens({ day: "tomorrow" })}`)),
      ).toBeVisible();
      await expect(lessonLinks(phone)).toHaveCount(1);

      await phone.setClock(`${day(2)}T00:00`);
      await expect(lessonLinks(phone)).toHaveCount(2);
      await phone.tap(second.title);
      await expect(phone.text(second.text)).toBeVisible();
    });

    test("deleting the account returns to Welcome and leaves nothing behind", async ({ phone, page, server }) => {
      const email = await phone.startTest();
      await phone.logMeal([`Soup of ${email}`]);
      await phone.syncNow();
      expect(JSON.stringify(await server.backup())).toContain(`Soup of ${email}`);

      await phone.tap(m.account_delete());
      await phone.answer(m.account_delete_confirm());
      await expect(page.getByLabel(m.sign_in_email_label())).toBeVisible();
      await expect.poll(() => phone.databaseNames()).toEqual([]);
      await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(["server"]);
      expect(JSON.stringify(await server.backup())).not.toContain(email);
    });
  });
}
