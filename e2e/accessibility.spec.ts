import axe from "axe-core";
import { expect, test } from "./support/fixtures";
import { LOCALES } from "./support/languages";
import { brokenWords, pastTheEdge, saveScreenshot, setTextSize, settled } from "./support/layout";
import { tour } from "./support/tour";

/** DejaVu Sans is among the widest fonts that a system may have as its own. */
const WIDE_AND_LARGE = `html { font-size: 200% !important; --ion-font-family: "DejaVu Sans", Verdana !important }`;

const SIZES_BETWEEN = [
  [320, 100],
  [390, 130],
  [360, 160],
  [390, 200],
];

// A tour passes some eighty screens.
test.describe.configure({ timeout: 600_000 });

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

// Contrast does not depend on the language, nor a label on the theme, so two tours cover both of each.
for (const [language, colorScheme] of [
  ["English", "dark"],
  ["German", "light"],
] as const) {
  test.describe(`in ${language}, ${colorScheme}`, () => {
    test.use({ locale: LOCALES[language], colorScheme });

    test("no screen or dialog violates WCAG 2.2 AA", async ({ phone, page }) => {
      await page.evaluate(axe.source);
      await tour(phone, async (name) => {
        await settled(page);
        const { violations } = await page.evaluate((tags) => window.axe.run({ runOnly: tags }), WCAG_22_AA);
        const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
        expect.soft(found, name).toEqual([]);
        expect.soft(await brokenWords(page), name).toEqual([]);
        await saveScreenshot(page, `${language}-${name}`);
      });
    });
  });
}

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(`in ${language}, 320 px wide with text at 200%`, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });

    test("a whole test can be done, nothing reaches past the screen's edge, and no word is broken", async ({
      phone,
      page,
    }) => {
      await page.addStyleTag({ content: WIDE_AND_LARGE });
      await tour(phone, async (name) => {
        await settled(page);
        expect.soft(await pastTheEdge(page), name).toEqual([]);
        expect.soft(await brokenWords(page), name).toEqual([]);
        await saveScreenshot(page, `${language}-large-${name}`);
        // A label can fit at both ends, and be cut off just before its row wraps.
        for (const [width, percent] of SIZES_BETWEEN) {
          await page.setViewportSize({ width, height: 640 });
          await setTextSize(page, percent);
          expect.soft(await brokenWords(page), `${name} at ${width} px and ${percent}%`).toEqual([]);
        }
        await page.setViewportSize({ width: 320, height: 640 });
        await setTextSize(page, 200);
      });
    });
  });
}
