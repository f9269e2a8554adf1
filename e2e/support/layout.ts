import { expect } from "@playwright/test";

export const setTextSize = (page, percent) =>
  page.evaluate((size) => document.documentElement.style.setProperty("font-size", size, "important"), `${percent}%`);

/** With SCREENSHOTS set to a folder, every stop of the tour is saved there, from top to bottom. */
export async function saveScreenshot(page, name) {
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

export async function settled(page) {
  await expect(page.locator(".loading").filter({ visible: true })).toHaveCount(0);
  await page.evaluate(async () => {
    await new Promise((resolve) => setTimeout(resolve, 150));
    await Promise.allSettled(document.getAnimations().map((animation) => animation.finished));
  });
}

/**
 * The app's own words that run over two lines, or out of their box. Addresses and file names may, and in enlarged
 * text so may words that are long enough to be hyphenated: Chromium on Linux lacks the dictionary that a phone has.
 */
export const brokenWords = (page) =>
  page.evaluate(() => {
    const broken = [];
    const isEnlarged = parseFloat(getComputedStyle(document.documentElement).fontSize) > 16;
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const text = texts.currentNode;
      if (
        !text.parentElement.checkVisibility() ||
        text.parentElement.closest("svg, textarea, option, .visually-hidden")
      )
        continue;
      const box = text.parentElement.getBoundingClientRect();
      const { hyphens, hyphenateLimitChars } = getComputedStyle(text.parentElement);
      const hyphenatedFrom = isEnlarged && hyphens === "auto" ? parseInt(hyphenateLimitChars) : Infinity;
      for (const { 0: word, index } of text.data.matchAll(/(?<=^|\s)\p{L}+(?=[.,:?]?(\s|$))/gu)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const { left, right } = range.getBoundingClientRect();
        const spills = left < box.left - 1 || right > box.right + 1;
        const isSplit = new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        if (spills || (isSplit && word.length < hyphenatedFrom)) broken.push(word);
      }
    }
    return broken;
  });

export const pastTheEdge = (page) =>
  page.evaluate(() =>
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
