import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { expect, test } from "./support/fixtures";

const BUDGET_KB = 260;

const FOOD_RULES = /\/(lexicon|identify|plate|assessDiary)-[\w-]+\.js$/;

/** The scripts that a start fetches until `text` shows. What the app fetches later, on timers, is held back. */
async function firstLoadKb({ page }, text: string) {
  await page.addInitScript(() => {
    const start = setTimeout;
    window.setTimeout = (work, delayMs, ...rest) => (delayMs >= 800 ? 0 : start(work, delayMs, ...rest));
  });
  await page.goto("about:blank");
  const requested = new Set<string>();
  page.on("request", (request) => requested.add(request.url()));
  await page.goto("/");
  await expect(page.getByText(text).first()).toBeVisible();
  const files = [...requested]
    .filter((url) => url.endsWith(".js") && !FOOD_RULES.test(url))
    .map((url) => `dist/web${new URL(url).pathname}`);
  expect(files).not.toEqual([]);
  return files.reduce((sum, file) => sum + gzipSync(readFileSync(file)).length, 0) / 1000;
}

test("Welcome's first load keeps to its budget", async ({ phone }) => {
  expect(await firstLoadKb(phone, "Look around with a sample patient")).toBeLessThan(BUDGET_KB);
});

test("Home is drawn within the budget, before the food table that its next step waits for", async ({ phone, page }) => {
  await phone.startTest();
  await page.route(FOOD_RULES, () => undefined);
  expect(await firstLoadKb(phone, "day 1 of 14")).toBeLessThan(BUDGET_KB);
});
