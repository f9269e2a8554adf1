import { expect, test, vi } from "vitest";
import { historyForm, toHistoryFields } from "../rules/historyForm";

vi.mock("#messages", async (original) => ({
  ...(await original()),
  allergen_milk: () => "Milch",
  allergy_bracket_not_a_food: () => "kein Lebensmittel",
}));

test("in another language the form shows chosen allergies by their labels, and stores them as before", () => {
  const stored = ["Milk", "Birke (not a food)", "milk powder"];
  const { allergies } = toHistoryFields({ allergies: stored });
  expect(allergies).toBe("Milch, Birke (kein Lebensmittel), milk powder");
  expect(historyForm.shape.allergies.parse(allergies)).toEqual(stored);
});
