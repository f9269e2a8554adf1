import type { Locale } from "#language";
import * as m from "#messages";
import { expect, type Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { TEST_CODE } from "../../server/testing/testServer";
import { region, setLanguage } from "../../src/data/format/locale";
import { addDays, instantOfWallClock } from "../../src/data/time/calendar";
import { byLanguage } from "./languages";

const FIRST_DAY = "2027-03-01";

export const day = (number: number) => addDays(FIRST_DAY, number - 1);

export const newAddress = () => `patient-${randomUUID().slice(0, 8)}@example.org`;

const TABS = {
  Home: [m.tab_home],
  Diary: [m.tab_diary],
  Glucose: [m.tab_glucose, m.glucose_screen_title],
  Diet: [m.tab_diet, m.diet_title],
  Report: [m.tab_report, m.report_screen_title],
  Settings: [m.tab_settings, m.settings_title],
};

const usualHistory = () => ({
  diagnosis: m.yes(),
  migraineDays: "5",
  diabetes: m.no(),
  pregnant: m.no(),
  medication: "",
  acuteMeds: "",
  diet: m.history_diet_omnivore(),
  allergies: "",
});

type History = ReturnType<typeof usualHistory>;

/** Does what a patient does, through what a patient sees, in the language that the `phone` fixture has set. */
export class Phone {
  uncaughtErrors: string[] = [];

  constructor(
    readonly page: Page,
    readonly zone: string,
  ) {
    page.on("pageerror", (error) => this.uncaughtErrors.push(error.message));
  }

  static async switchOn(page: Page, zone: string) {
    const phone = new Phone(page, zone);
    await phone.setClock(`${FIRST_DAY}T07:00`);
    await page.goto("/");
    return phone;
  }

  /** As if the phone had been put down, and picked up again at that local time. */
  async setClock(localTime: string) {
    await this.page.clock.setFixedTime(instantOfWallClock(localTime, this.zone));
    await this.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  }

  get sheet() {
    return this.page.locator("ion-modal");
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Searches the open sheet if there is one, as nothing under it can be tapped. */
  async #control(name: string | RegExp) {
    const scope = (await this.sheet.isVisible()) ? this.sheet : this.page;
    const options = { name, exact: true };
    return scope.getByRole("button", options).or(scope.getByRole("link", options));
  }

  async tap(name: string | RegExp) {
    await (await this.#control(name)).click();
  }

  /** The second tap lands on the same spot, whatever is there by then. */
  async doubleTap(name: string | RegExp) {
    const control = await this.#control(name);
    await control.tap({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    await this.page.touchscreen.tap(x + width / 2, y + height / 2);
    await this.page.waitForTimeout(100);
    await this.page.touchscreen.tap(x + width / 2, y + height / 2);
  }

  /** As when the system has closed the app. A moment passes first, as it would between a key and that. */
  async restart() {
    await this.page.waitForTimeout(300);
    await this.page.reload();
  }

  async openSheet(name: string | RegExp) {
    await this.tap(name);
    await expect(this.sheet.getByRole("heading", { level: 1 })).toBeVisible();
  }

  async closeSheet(name: string | RegExp) {
    const placeInHistory = () => this.page.evaluate(() => navigation.currentEntry.index);
    const withSheet = await placeInHistory();
    await this.tap(name);
    await expect(this.sheet).toHaveCount(0);
    // The app then takes the sheet out of the history, which would abort a navigation begun meanwhile.
    await expect.poll(placeInHistory).toBeLessThan(withSheet);
  }

  async answer(name: string) {
    await this.page.getByRole("alertdialog").getByRole("button", { name, exact: true }).click();
    await expect(this.page.locator("ion-alert")).toHaveCount(0);
  }

  async goTo(tab: keyof typeof TABS, heading?: string) {
    const [label, title = label] = TABS[tab];
    await this.page.getByRole("tab", { name: label() }).click();
    await this.expectScreen(heading ?? title());
  }

  /** Glucose has a tab during a test only. */
  async goToGlucoseAfterTest() {
    await this.goTo("Home");
    await this.tap(m.glucose_screen_title());
    await this.expectScreen(m.glucose_screen_title());
  }

  async expectScreen(title: string | RegExp) {
    await expect(this.page.getByRole("heading", { level: 1 })).toHaveText([title]);
  }

  fill(label: string, value: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }

  choose(question: string | RegExp, option: string) {
    return this.page.getByRole("group", { name: question }).getByRole("radio", { name: option, exact: true }).click();
  }

  async signIn(email: string) {
    await this.fill(m.sign_in_email_label(), email);
    await this.tap(m.sign_in_send_code());
    await this.fill(m.sign_in_code_label(), TEST_CODE);
    await this.tap(m.sign_in_submit());
  }

  async consent() {
    await expect(this.page.getByRole("checkbox")).toHaveCount(3);
    for (const box of await this.page.getByRole("checkbox").all()) await box.click();
    await this.tap(m.consent_agree());
  }

  async giveHistory(differences: Partial<History> = {}) {
    const answers = { ...usualHistory(), ...differences };
    await this.choose(m.history_diagnosis_question(), answers.diagnosis);
    await this.fill(m.history_migraine_days_label(), answers.migraineDays);
    await this.choose(m.history_aura_question(), m.no());
    await this.tap(m.next());
    await this.choose(m.history_diabetes_question(), answers.diabetes);
    await this.choose(m.history_pregnant_question(), answers.pregnant);
    await this.choose(m.history_eating_disorder_question(), m.no());
    if (answers.medication) await this.fill(m.history_preventives_label(), answers.medication);
    if (answers.acuteMeds) await this.fill(m.history_acute_medicines_label(), answers.acuteMeds);
    await this.tap(m.next());
    await this.choose(m.history_diet_label(), answers.diet);
    await this.fill(m.allergy_field_label(), answers.allergies);
    await this.tap(m.next());
    await this.fill(m.history_height_label(), "170");
    await this.fill(m.history_weight_label(), "65,5");
    await this.tap(m.history_submit());
    await expect(this.text(m.history_step_number({ step: 4, total: 4 }))).toHaveCount(0);
  }

  /** From Welcome to day 1 of a new patient's test. Returns their address. */
  async startTest(history: Partial<History> = {}) {
    const email = newAddress();
    await this.signIn(email);
    await this.consent();
    await this.giveHistory(history);
    await expect(this.text(m.home_test_day({ day: 1, days: 14 }))).toBeVisible();
    return email;
  }

  async #setMoment(timeLabel: string, localTime?: string) {
    if (!localTime) return;
    await this.fill(m.entry_time_date_label(), localTime.slice(0, 10));
    await this.fill(timeLabel, localTime.slice(11, 16));
  }

  async fillMeal(foods: string[], localTime?: string) {
    await this.openSheet(m.meal_log_button());
    await this.#setMoment(m.log_meal_time_label(), localTime);
    for (const [index, food] of foods.entries()) {
      if (index > 0) await this.tap(m.log_meal_add_food());
      await this.fill(index === 0 ? m.log_meal_food_label() : m.log_meal_food_of_line({ line: index + 1 }), food);
    }
  }

  async logMeal(foods: string[], localTime?: string) {
    await this.fillMeal(foods, localTime);
    await this.closeSheet(m.save());
  }

  async addReading(value: string, localTime?: string) {
    await this.openSheet(m.reading_add_button());
    await this.#setMoment(m.reading_time_label(), localTime);
    await this.fill(m.reading_value_label(), value);
    await this.closeSheet(m.save());
  }

  async pickFile(content: string | Buffer, button = m.glucose_import_button()) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(button);
    await (
      await chooser
    ).setFiles({ name: `${randomUUID().slice(0, 4)}.csv`, mimeType: "text/csv", buffer: Buffer.from(content) });
    await expect(this.sheet.getByRole("heading", { level: 2 }).first()).toBeVisible();
  }

  async importFile(content: string | Buffer) {
    await this.pickFile(content);
    await this.confirmImport();
  }

  confirmImport() {
    return this.closeSheet(byLanguage({ en: /^Import [\d,]+ readings?$/, de: /^[\d.]+ Messwerte? importieren$/ }));
  }

  /** The value beside a label in a list of facts. */
  fact(label: string) {
    return this.page.getByText(label, { exact: true }).and(this.page.locator("dt")).locator(":scope + dd");
  }

  async makeReport() {
    await this.goTo("Report");
    await this.tap(m.report_make_button());
    await expect(this.page.getByRole("button", { name: m.report_export_button() })).toBeVisible();
  }

  async download(button: string) {
    const download = this.page.waitForEvent("download");
    const skip = this.page.getByRole("button", { name: m.pdf_name_skip_button() });
    await this.tap(button);
    // Her first PDF asks for a name.
    const isAsked = await Promise.race([
      download.then(() => false),
      skip.waitFor().then(
        () => true,
        () => false,
      ),
    ]);
    if (isAsked) await skip.click();
    return readFile(await (await download).path());
  }

  async exportedData() {
    await this.goTo("Settings");
    return JSON.parse(String(await this.download(m.export_as_json())));
  }

  /** Ends on Settings. */
  async switchLanguage(language: Locale) {
    await this.goTo("Settings");
    const name = { en: "English", de: "Deutsch" }[language];
    await Promise.all([this.page.waitForEvent("load"), this.choose(m.language_label(), name)]);
    setLanguage(language, region());
    await this.expectScreen(m.settings_title());
  }

  async syncNow() {
    await this.goTo("Settings");
    await this.tap(m.settings_sync_now());
    await expect(this.text(m.settings_sync_now())).toBeVisible();
    await expect(this.text(m.settings_sync_complete())).toBeVisible();
  }

  databaseNames() {
    return this.page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name));
  }
}
