// Renews the README's pictures from the sample patient. Usage: npm run screenshots -- [URL of a trial server]
import { chromium } from "@playwright/test";
import { findChromium } from "./chromium.js";

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: 390, height: 780 }, deviceScaleFactor: 1.5, locale: "en-DE" });
const tap = (role: "button" | "link" | "tab", name: string) => page.getByRole(role, { name }).click();

async function save(name: string, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  await page.mouse.move(0, 0);
  await page.waitForTimeout(800);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

await page.goto(process.argv[2] ?? "http://127.0.0.1:3000");
await tap("button", "sample patient");
await page.getByText("Week 9 of 12").waitFor();
await save("home", "light");
await tap("link", "My diet");
await save("diet", "dark");
await tap("button", "Back");
await tap("link", "Progress");
await save("progress", "light");
await tap("tab", "Report");
await save("report", "dark");
await browser.close();
