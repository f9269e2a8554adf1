import axe from "axe-core";
import { expect, test } from "./support/fixtures";
import { tour } from "./support/tour";

/** DejaVu Sans is among the widest fonts that a system may have as its own. */
const WIDE_AND_LARGE = `html { font-size: 200% !important; --ion-font-family: "DejaVu Sans", Verdana !important }`;

const SIZES_BETWEEN = [
  [320, 100],
  [390, 130],
  [360, 160],
  [390, 200],
];

const setTextSize = (page, percent) =>
  page.evaluate((size) => document.documentElement.style.setProperty("font-size", size, "important"), `${percent}%`);

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** With SCREENSHOTS set to a folder, every stop of the tour is saved there, from top to bottom. */
async function saveScreenshot(page, name) {
  if (!process.env.SCREENSHOTS) return;
  const size = page.viewportSize();
  const hidden = await page.evaluate(() => {
    const content = [...document.querySelectorAll("ion-content")].findLast((one) => one.offsetParent);
    const scroller = content.shadowRoot.querySelector(".inner-scroll");
    return scroller.scrollHeight - scroller.clientHeight;
  });
  await page.setViewportSize({ ...size, height: size.height + hidden });
  await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
  await page.setViewportSize(size);
}

async function settled(page) {
  await expect(page.getByText("Loading…").filter({ visible: true })).toHaveCount(0);
  await page.evaluate(async () => {
    await new Promise((resolve) => setTimeout(resolve, 150));
    await Promise.allSettled(document.getAnimations().map((animation) => animation.finished));
  });
}

/** The app's own words that run over two lines, or out of their box. Addresses and file names may. */
const brokenWords = (page) =>
  page.evaluate(() => {
    const broken = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const text = texts.currentNode;
      if (
        !text.parentElement.checkVisibility() ||
        text.parentElement.closest("svg, textarea, option, .visually-hidden")
      )
        continue;
      const box = text.parentElement.getBoundingClientRect();
      for (const { 0: word, index } of text.data.matchAll(/(?<=^|\s)\p{L}+(?=[.,:?]?(\s|$))/gu)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const { left, right } = range.getBoundingClientRect();
        const spills = left < box.left - 1 || right > box.right + 1;
        if (spills || new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
      }
    }
    return broken;
  });

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test("no screen or dialog violates WCAG 2.2 AA", async ({ phone, page }) => {
      await page.evaluate(axe.source);
      await tour(phone, async (name) => {
        await settled(page);
        const { violations } = await page.evaluate((tags) => window.axe.run({ runOnly: tags }), WCAG_22_AA);
        const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
        expect.soft(found, name).toEqual([]);
        expect.soft(await brokenWords(page), name).toEqual([]);
        await saveScreenshot(page, `${colorScheme}-${name}`);
      });
    });
  });
}

test.describe("320 px wide with text at 200%", () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test("a whole test can be done, nothing reaches past the screen's edge, and no word is broken", async ({
    phone,
    page,
  }) => {
    await page.addStyleTag({ content: WIDE_AND_LARGE });
    await tour(phone, async (name) => {
      await settled(page);
      const cutOff = await page.evaluate(() =>
        [...document.querySelectorAll("ion-content *, ion-header *, ion-footer *, ion-tab-button *, .alert-wrapper *")]
          .filter((element) => element.checkVisibility() && !element.closest("svg, option, .visually-hidden"))
          // WCAG lets a table scroll sideways, inside a region that itself fits.
          .filter((element) => !element.closest("[role=region][tabindex] > table"))
          .filter((element) => {
            const { left, right } = element.getBoundingClientRect();
            return left < -1 || right > innerWidth + 1;
          })
          .map((element) => element.outerHTML.slice(0, 120)),
      );
      expect.soft(cutOff, name).toEqual([]);
      expect.soft(await brokenWords(page), name).toEqual([]);
      await saveScreenshot(page, `large-${name}`);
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
