import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startTestServer } from "../server/testing/testServer";
import { FOODS } from "../src/data/food/table/foods";
import { misplacedOn, pagesOf } from "../src/data/report/pdf/testing/pagesOf";
import { test as base, expect } from "./support/fixtures";
import { brokenWords, pastTheEdge, saveScreenshot, setTextSize, settled } from "./support/layout";
import { MARKER, pad, widen, widenLocators } from "./support/pseudoLanguage";
import { tour } from "./support/tour";

/** Widths in px, with text sizes in percent. The tour goes on in the last. */
const SIZES = [
  [320, 100],
  [390, 130],
  [390, 100],
];

const intlNames = (options) =>
  Array.from({ length: 365 }, (_, day) => new Date(2027, 0, day).toLocaleDateString("en-GB", options));

/** What rightly comes from elsewhere than the catalogue, besides what the patient types. */
const NAMES = [
  ...FOODS.map(({ name }) => name),
  ...["short", "long"].flatMap((month) => intlNames({ month })),
  ...intlNames({ weekday: "short" }).flatMap((name) => [name, name.slice(0, 2)]),
  // Intl's lists, and what meters show.
  ...["and", "or", "mg/dL", "mmol/L", "mg/dL·min", "HI", "LO"],
  // Cells and sources of the tour's files.
  ...["“glucose”", "Timestamp", "Before (mg/dL)", "After (mg/dL)", "When", "Offset", "Lingo", "Contour", "“yesterday”"],
  ...["Datum", "Art", "Medikament", "S", "Ibu", "Zauberpille", "Sumatriptan 50mg", "Ibuprofen 400mg"],
];
const ADDRESS_OR_ZONE = /^support$|\S*@\S+|\S+\.csv\S*|^UTC$|^[A-Z][a-z]+\/[A-Z].+/g;

const test = base.extend({
  baseURL: async ({ server }, use) => {
    const webDir = mkdtempSync(join(tmpdir(), "pseudo-"));
    const options = ["--config", "e2e/support/pseudo.vite.config.ts", "--outDir", webDir, "--logLevel", "error"];
    execFileSync("npx", ["vite", "build", ...options]);
    const pseudo = await startTestServer({ db: server.db, webDir });
    await use(pseudo.url);
    await pseudo.close();
    rmSync(webDir, { recursive: true });
  },
  page: async ({ page }, use) => {
    await page.route("**/api/lessons*", async (route) => {
      const padProse = (key, value) => (typeof value === "string" && !["id", "own"].includes(key) ? pad(value) : value);
      await route.fulfill({ json: JSON.parse(await (await route.fetch()).text(), padProse) });
    });
    const undo = widenLocators(page);
    await use(page);
    undo();
    await page.unrouteAll({ behavior: "ignoreErrors" });
  },
});

/** All that the page shows or a screen reader would say, with what Ionic keeps in shadow roots. */
const textsOn = (page) =>
  page.evaluate(() => {
    const textsIn = (node) => {
      if (node instanceof Text) return [node.data];
      if (node instanceof Element && node.matches("style, script, noscript, textarea, .ion-page-hidden")) return [];
      const said = ["aria-label", "placeholder", "alt", "title"].flatMap((name) => node.getAttribute?.(name) ?? []);
      const picked = node.style?.getPropertyValue("--shown") ?? "";
      return [...said, picked, ...[...node.childNodes, ...(node.shadowRoot?.childNodes ?? [])].flatMap(textsIn)];
    };
    return textsIn(document.body);
  });

/** The texts that have a word without the marker, once the given names are taken out. */
function inEnglish(texts: string[], names: Iterable<string>) {
  const longestFirst = [...names]
    .sort((a, b) => b.length - a.length)
    .map((name) => name.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"));
  const known = new RegExp(`(?<!\\p{L})(${longestFirst.join("|")})(?!\\p{L})`, "giu");
  const wordsOf = (text: string) =>
    text
      .replace(ADDRESS_OR_ZONE, " ")
      .replace(known, " ")
      .match(/\p{L}+/gu) ?? [];
  return [...new Set(texts)].flatMap((text) => {
    const words = wordsOf(text).filter((word) => !word.endsWith(MARKER) || word.startsWith(MARKER));
    return words.length > 0 ? `${words.join(" ")} in: ${text.slice(0, 200)}` : [];
  });
}

test("with words 40% longer, no screen and no page of the PDF has English or cuts anything off", async ({
  phone,
  page,
}) => {
  test.slow();
  const names = new Set(NAMES);
  await page.exposeFunction("noteTyped", (text) => text.split(/[,\n] ?/).forEach((one) => one && names.add(one)));
  await page.evaluate(() => addEventListener("input", ({ target }) => window.noteTyped(target.value ?? "")));
  await page.route("**/messages", async (route) => {
    const response = await route.fetch();
    JSON.parse((await response.text()) || "{}", (key, value) => (key === "text" ? names.add(value) : value));
    await route.fulfill({ response });
  });
  const { expectScreen } = phone;
  phone.expectScreen = (title) => expectScreen.call(phone, widen(title, true));

  await tour(phone, async (name) => {
    await settled(page);
    expect.soft(inEnglish(await textsOn(page), names), name).toEqual([]);
    for (const [width, percent] of SIZES) {
      await page.setViewportSize({ width, height: 844 });
      await setTextSize(page, percent);
      // A chart follows its box a frame late.
      await page.waitForTimeout(80);
      const cutOff = [...(await pastTheEdge(page)), ...(await brokenWords(page))];
      expect.soft(cutOff, `${name} at ${width} px and ${percent}%`).toEqual([]);
    }
    await saveScreenshot(page, `pseudo-${name}`);
  });

  await page.goto("/report");
  await phone.tap("Update the report");
  const pdf = await phone.download("Export PDF");
  if (process.env.SCREENSHOTS) writeFileSync(`${process.env.SCREENSHOTS}/pseudo.pdf`, pdf);
  for (const [index, printed] of (await pagesOf(pdf)).entries()) {
    // A broken word shows here too, as one part ends without the marker or the other begins with it.
    expect
      .soft(
        inEnglish(
          printed.pieces.map(({ text }) => text),
          names,
        ),
        `page ${index + 1}`,
      )
      .toEqual([]);
    const shortened = printed.pieces.filter(({ text }) => text.endsWith("…"));
    expect.soft([...misplacedOn(printed), ...shortened], `page ${index + 1}`).toEqual([]);
  }
});
