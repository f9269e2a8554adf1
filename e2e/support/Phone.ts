import { expect, type Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { TEST_CODE } from "../../server/testing/testServer";
import { addDays, instantOfWallClock } from "../../src/data/time/calendar";

const FIRST_DAY = "2027-03-01";

export const day = (number: number) => addDays(FIRST_DAY, number - 1);

export const newAddress = () => `patient-${randomUUID().slice(0, 8)}@example.org`;

const HISTORY = {
  diagnosis: "Yes",
  migraineDays: "5",
  diabetes: "No",
  pregnant: "No",
  medication: "",
  acuteMeds: "",
  diet: "Omnivore",
  allergies: "",
};

/** Does what a patient does, through what a patient sees. */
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

  async goTo(tab: string, heading = tab) {
    await this.page.getByRole("tab", { name: tab }).click();
    await this.expectScreen(heading);
  }

  /** Glucose has a tab during a test only. */
  async goToGlucoseAfterTest() {
    await this.goTo("Home");
    await this.tap("Glucose");
    await this.expectScreen("Glucose");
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
    await this.fill("E-mail address", email);
    await this.tap("Send me a code");
    await this.fill("Sign-in code", TEST_CODE);
    await this.tap("Sign in");
  }

  async consent() {
    await expect(this.page.getByRole("checkbox")).toHaveCount(3);
    for (const box of await this.page.getByRole("checkbox").all()) await box.click();
    await this.tap("Agree and continue");
  }

  async giveHistory(differences: Partial<typeof HISTORY> = {}) {
    const answers = { ...HISTORY, ...differences };
    await this.choose(/doctor confirmed/, answers.diagnosis);
    await this.fill("Migraine days per month", answers.migraineDays);
    await this.choose(/aura/, "No");
    await this.tap("Next");
    await this.choose(/diabetes/, answers.diabetes);
    await this.choose(/pregnant/, answers.pregnant);
    await this.choose(/eating disorder/, "No");
    if (answers.medication) await this.fill("Preventive medication", answers.medication);
    if (answers.acuteMeds) await this.fill("Medicines for attacks (optional)", answers.acuteMeds);
    await this.tap("Next");
    await this.choose("Diet", answers.diet);
    await this.fill("Food allergies", answers.allergies);
    await this.tap("Next");
    await this.fill("Height in cm", "170");
    await this.fill("Weight in kg", "65,5");
    await this.tap("Submit");
    await expect(this.text("Step 4 of 4")).toHaveCount(0);
  }

  /** From Welcome to day 1 of a new patient's test. Returns their address. */
  async startTest(history: Partial<typeof HISTORY> = {}) {
    const email = newAddress();
    await this.signIn(email);
    await this.consent();
    await this.giveHistory(history);
    await expect(this.text("day 1 of 14")).toBeVisible();
    return email;
  }

  async #setMoment(timeLabel: string, localTime?: string) {
    if (!localTime) return;
    await this.fill("Date", localTime.slice(0, 10));
    await this.fill(timeLabel, localTime.slice(11, 16));
  }

  async fillMeal(foods: string[], localTime?: string) {
    await this.openSheet("Log meal");
    await this.#setMoment("Time of first bite", localTime);
    for (const [index, food] of foods.entries()) {
      if (index > 0) await this.tap("Add another food");
      await this.fill(index === 0 ? "Food or drink" : `Food or drink ${index + 1}`, food);
    }
  }

  async logMeal(foods: string[], localTime?: string) {
    await this.fillMeal(foods, localTime);
    await this.closeSheet("Save");
  }

  async addReading(value: string, localTime?: string) {
    await this.openSheet("Add reading");
    await this.#setMoment("Time", localTime);
    await this.fill("Glucose", value);
    await this.closeSheet("Save");
  }

  async pickFile(content: string | Buffer, button = "Import a file") {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(button);
    await (
      await chooser
    ).setFiles({ name: `${randomUUID().slice(0, 4)}.csv`, mimeType: "text/csv", buffer: Buffer.from(content) });
    await expect(this.sheet.getByRole("heading", { level: 2 }).first()).toBeVisible();
  }

  async importFile(content: string | Buffer) {
    await this.pickFile(content);
    await this.closeSheet(/^Import [\d,]+ readings?$/);
  }

  /** The value beside a label in a list of facts. */
  fact(label: string) {
    return this.page.locator(`dt:text-is("${label}") + dd`);
  }

  async makeReport() {
    await this.goTo("Report");
    await this.tap("Finish and make my report");
    await expect(this.page.getByRole("button", { name: "Export PDF" })).toBeVisible();
  }

  async download(button: string) {
    const download = this.page.waitForEvent("download");
    const skip = this.page.getByRole("button", { name: "Export without a name" });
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
    return JSON.parse(String(await this.download("Export a complete copy (JSON)")));
  }

  async syncNow() {
    await this.goTo("Settings");
    await this.tap("Sync now");
    await expect(this.text("Sync now")).toBeVisible();
    await expect(this.text("Everything on this phone is in your account.")).toBeVisible();
  }

  databaseNames() {
    return this.page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name));
  }
}
