import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { expect, test } from "./support/fixtures";
import { day } from "./support/Phone";

const BUDGET_KB = 260;

/** The scripts that a start fetches until `text` shows. What the app fetches later, in lulls, is held back. */
async function firstLoadKb({ page }, text: string) {
  await page.addInitScript(() => {
    const start = setTimeout;
    window.setTimeout = (work, delayMs, ...rest) => (delayMs >= 50 ? 0 : start(work, delayMs, ...rest));
  });
  await page.goto("about:blank");
  const requested = new Set<string>();
  page.on("request", (request) => requested.add(request.url()));
  await page.goto("/");
  await expect(page.getByText(text).first()).toBeVisible();
  const files = [...requested].filter((url) => url.endsWith(".js")).map((url) => `dist/web${new URL(url).pathname}`);
  expect(files).not.toEqual([]);
  return files.reduce((sum, file) => sum + gzipSync(readFileSync(file)).length, 0) / 1000;
}

test("Welcome's first load keeps to its budget", async ({ phone }) => {
  expect(await firstLoadKb(phone, "Look around with a sample patient")).toBeLessThan(BUDGET_KB);
});

test("Home shows its next step within the budget, which leaves no room for the food table", async ({ phone }) => {
  await phone.startTest();
  await phone.tap("I wear a sensor");
  await phone.fillMeal(["Lentil soup"]);
  await phone.closeSheet("Save");
  await phone.setClock(`${day(1)}T15:00`);
  await phone.page.reload();
  await expect(phone.text("Log your next meal")).toBeVisible();
  expect(await firstLoadKb(phone, "Log your next meal")).toBeLessThan(BUDGET_KB);
});
