import axe from "axe-core";
import { expect, test } from "./support/fixtures";
import { tour } from "./support/tour";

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
        await saveScreenshot(page, `${colorScheme}-${name}`);
      });
    });
  });
}

test.describe("320 px wide with text at 200%", () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test("a whole test can be done, and nothing reaches past the screen's edge", async ({ phone, page }) => {
    await page.addStyleTag({ content: "html { font-size: 200% !important }" });
    await tour(phone, async (name) => {
      await settled(page);
      const cutOff = await page.evaluate(() =>
        [...document.querySelectorAll("ion-content *, ion-header *, ion-footer *, ion-tab-button *, .alert-wrapper *")]
          .filter((element) => element.checkVisibility() && !element.closest("svg, option, .visually-hidden"))
          .filter((element) => {
            const { left, right } = element.getBoundingClientRect();
            return left < -1 || right > innerWidth + 1;
          })
          .map((element) => element.outerHTML.slice(0, 120)),
      );
      expect.soft(cutOff, name).toEqual([]);
      await saveScreenshot(page, `large-${name}`);
    });
  });
});
