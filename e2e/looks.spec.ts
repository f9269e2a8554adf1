import { expect, test } from "./support/fixtures";

test("Welcome's curve is drawn as a line, not filled", async ({ page }) => {
  await page.goto("/");
  await expect(page.locator(".motif .line")).toHaveCSS("fill", "none");
});

test.describe("on an American phone", () => {
  test.use({ locale: "en-US" });

  test("a form writes its time and its day as the Diary does", async ({ phone }) => {
    await phone.startTest();
    await phone.setClock("2027-03-05T19:05");
    await phone.openSheet("Log meal");
    await phone.fill("Date", "2027-03-02");
    const shown = () =>
      phone.sheet
        .locator("[data-picker] .native-wrapper")
        .evaluateAll((fields) => fields.map((field) => getComputedStyle(field, "::after").content));
    await expect.poll(shown).toEqual([expect.stringMatching(/^"7:05\spm"$/i), '"Tue Mar 2"']);
  });
});
