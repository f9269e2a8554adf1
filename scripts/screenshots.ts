// Renews the README's pictures from the sample patient. Usage: npm run screenshots -- [URL of a trial server]
import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";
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
// The app takes the phone's own typeface, which on Android is Roboto.
for (const [weight, cut] of Object.entries({ 400: "Regular", 500: "Medium", 700: "Bold" })) {
  const file = import.meta.resolve(`@expo-google-fonts/roboto/${weight}${cut}/Roboto_${weight}${cut}.ttf`);
  await page.evaluate(
    ([weight, bytes]) => void document.fonts.add(new FontFace("Roboto", Uint8Array.from(bytes), { weight })),
    [weight, [...readFileSync(new URL(file))]] as const,
  );
}
await page.evaluate(() => document.documentElement.style.setProperty("--ion-font-family", "Roboto"));
await tap("button", "sample patient");
await page.getByText("Week 9 of 12").waitFor();
await save("home", "light");
await tap("tab", "Diet");
await page.getByText("Eat to appetite").waitFor();
await save("diet", "light");
await tap("link", "Dinner");
await save("dish", "dark");
await tap("tab", "Report");
await page.getByText("Export PDF").waitFor();
await save("report", "dark");
await browser.close();
