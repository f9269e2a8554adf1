import * as m from "#messages";
import { expect } from "@playwright/test";
import { startingWith } from "./languages";
import type { Phone } from "./Phone";

export async function diet(phone: Phone, look: (name: string) => Promise<void>) {
  const visit = async (link: string | RegExp, name: string, act = async () => {}) => {
    await phone.tap(link);
    await act();
    await look(name);
    await phone.tap(m.back());
    await phone.expectScreen(m.diet_title());
  };
  await phone.tap(m.report_my_diet_button());
  await expect(phone.text(m.plan_appetite())).toBeVisible();
  await look("my-diet");
  await visit(startingWith(m.meal_dinner()), "dish", () => expect(phone.text(m.plan_never())).toBeVisible());
  await visit(m.shopping_title(), "shopping", () => phone.page.getByRole("checkbox").first().click());
  await visit(m.eating_out_title(), "eating-out", () => phone.tap(m.place_italian()));
  await phone.tap(m.check_title());
  await phone.fill(m.check_label(), "Cornflakes");
  const gentler = phone.text(m.forecast_version_basis({ food: "Cornflakes" }));
  await expect(gentler).toBeVisible();
  await look("check-a-meal");
  await gentler.click();
  await phone.expectScreen(m.plan_recipe_title());
  await look("recipe");
  await phone.goTo("Diet");
  await phone.tap(startingWith(`Cornflakes ${m.rating_large()}`));
  await look("diet-evidence");
  await phone.tap(m.diet_dismiss());
  await phone.tap(`${m.diet_dismissed_list()} (1)`);
}
