import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { expect, test } from "./support/fixtures";
import { day } from "./support/Phone";

const BUDGET_KB = 275;

/** Starts the app, and leaves every request for a script unanswered from the one that passes the budget. */
async function startWithinBudget({ page }) {
  await page.goto("about:blank");
  const requestedKb = new Map<string, number>();
  const totalKb = () => [...requestedKb.values()].reduce((sum, kb) => sum + kb, 0);
  await page.route("**/assets/*.js", (route) => {
    const file = `dist/web${new URL(route.request().url()).pathname}`;
    requestedKb.set(file, gzipSync(readFileSync(file)).length / 1000);
    return totalKb() < BUDGET_KB ? route.continue() : undefined;
  });
  await page.goto("/", { waitUntil: "commit" });
  await expect.poll(totalKb).toBeGreaterThan(0);
}

test("Welcome's first load keeps to its budget", async ({ phone }) => {
  await startWithinBudget(phone);
  await expect(phone.text("Look around with a sample patient")).toBeVisible();
});

test("Home shows its next step within the budget, which leaves no room for the food table", async ({ phone }) => {
  await phone.startTest();
  await phone.tap("I wear a sensor");
  await phone.fillMeal(["Lentil soup"]);
  await phone.closeSheet("Save");
  await phone.setClock(`${day(1)}T15:00`);
  await phone.page.reload();
  await expect(phone.text("Log your next meal")).toBeVisible();
  await startWithinBudget(phone);
  await expect(phone.text("Log your next meal")).toBeVisible();
});

test("Home still takes an answer if the other screens cannot be fetched", async ({ phone, page }) => {
  await phone.startTest();
  await page.route("**/assets/*Screens-*.js", (route) => route.abort());
  await Promise.all([page.waitForEvent("requestfailed"), page.reload()]);
  await phone.tap("No headache");
  await expect(page.getByRole("button", { name: "Migraine today" })).toHaveCount(0);
  await expect(phone.text("day 1 of 14")).toBeVisible();
});
