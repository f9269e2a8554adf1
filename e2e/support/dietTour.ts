import { expect } from "@playwright/test";
import type { Phone } from "./Phone";

export async function diet(phone: Phone, look: (name: string) => Promise<void>) {
  const visit = async (link: string | RegExp, name: string, act = async () => {}) => {
    await phone.tap(link);
    await act();
    await look(name);
    await phone.tap("Back");
    await phone.expectScreen("My diet");
  };
  await phone.tap("My diet");
  await expect(phone.text("Eat to appetite")).toBeVisible();
  await look("my-diet");
  await visit(/^Dinner/, "dish", () => expect(phone.text("Never this")).toBeVisible());
  await visit("Shopping list", "shopping", () => phone.page.getByRole("checkbox").first().click());
  await visit("Eating out", "eating-out", () => phone.tap("Italian"));
  await visit("Check a meal", "check-a-meal", async () => {
    await phone.fill("A dish", "Cornflakes");
    await expect(phone.text("A gentler recipe")).toBeVisible();
  });
  await phone.tap(/^Cornflakes Large/);
  await look("diet-evidence");
  await phone.tap("Dismiss");
  await phone.tap("Dismissed (1)");
}
