import { expect, type Page } from "@playwright/test";

/** Reaches each control with the Tab key alone. */
export function byKeyboard(page: Page) {
  const { keyboard } = page;
  async function tabTo(role, name) {
    const target = page.getByRole(role, { name }).first();
    await expect(target).toBeVisible();
    const hasFocus = () => target.evaluate((element) => element.matches(":focus"));
    for (let presses = 0; presses < 120 && !(await hasFocus()); presses++) await keyboard.press("Tab");
    expect(await hasFocus(), `Tab reaches ${name}`).toBe(true);
  }
  return {
    type: (name, text) => tabTo("textbox", name).then(() => keyboard.type(text)),
    press: (role, name, key = "Enter") => tabTo(role, name).then(() => keyboard.press(key)),
  };
}
