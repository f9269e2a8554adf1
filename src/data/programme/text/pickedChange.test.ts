import { describe, expect, test } from "vitest";
import { adviceOutline } from "../../diet/outline/advice";
import { changesToTry } from "../../diet/outline/myDiet";
import { markIdsOf } from "../../diet/rules/marks";
import { weekSchema } from "../../schema/programme";
import { diaryOf, foodsOf, reportOn, sampleReport } from "../../testing/diaries";
import { changeToday, checkChange, toPicked } from "./pickedChange";

const [{ change: lessBaguette }] = changesToTry(
  adviceOutline(reportOn(diaryOf(Array(3).fill(["red", ["French stick"]]))), foodsOf()),
);

test("a picked change is worded from its ids, and not from the sentence stored beside them", () => {
  const picked = { ...toPicked(lessBaguette), sentence: "Anything" };
  expect(changeToday(picked, foodsOf())).toMatchObject({ sentence: "Have baguette less often", withdrawn: null });
});

test("what Home keeps between starts is the kind, the foods' names and the verdict", () => {
  const picked = toPicked(lessBaguette);
  expect(checkChange(picked, foodsOf())).toEqual({
    id: picked.id,
    advice: { kind: "limit", eat: [], leave: [{ name: "baguette", germanName: "Baguette" }] },
    withdrawn: null,
  });
});

test("one to have less often is withdrawn once it is an allergen", () => {
  expect(changeToday(toPicked(lessBaguette), foodsOf({ allergies: ["Gluten"] }))).toMatchObject({
    sentence: "A change that no longer suits the allergies or diet",
    withdrawn: "excluded",
  });
});

test("one that was dismissed since is withdrawn, and keeps its words for the weeks that are past", () => {
  const marks = markIdsOf(lessBaguette).map((id) => ({ id, tried: false, dismissed: true }));
  expect(changeToday(toPicked(lessBaguette), foodsOf(), marks)).toMatchObject({
    sentence: "Have baguette less often",
    withdrawn: "dismissed",
  });
});

test("every change survives the schema, and reads the same if an earlier release copied it without its ids", () => {
  const picks = changesToTry(adviceOutline(sampleReport(), foodsOf())).map(({ change }) => toPicked(change));
  expect(picks.length).toBeGreaterThan(8);
  for (const picked of picks) {
    const stored = weekSchema.parse({ number: 1, change: picked }).change;
    expect(changeToday(stored, foodsOf()).sentence).toBe(picked.sentence);
    expect(changeToday({ ...stored, advice: undefined }, foodsOf()).sentence).toBe(picked.sentence);
  }
});

describe("a change that 0.2.0 stored in typed words", () => {
  const shown = (sentence, foods, answers) => changeToday({ id: "any:1", sentence, foods }, foodsOf(answers)).sentence;

  test.each([
    [
      "Have eggs and bacon instead of propranalol, cornflakes and milk",
      ["Eggs", "Bacon"],
      "Have egg and bacon instead of cornflakes and milk",
    ],
    ["Have French stick less often", [], "Have baguette less often"],
    ["Keep the portion of spaghetti small", [], "Keep the portion of pasta small"],
    [
      "Have a smaller portion of rice, or try quinoa",
      ["quinoa"],
      "Have a smaller portion of white rice, or try quinoa",
    ],
    ["Have skyr as a snack", ["Skyr"], "Have Greek yoghurt as a snack"],
    ["Try a different breakfast", [], "Try a different breakfast"],
    ["Have a meal with zorblat", ["zorblat"], "A change about a food that the app does not know"],
    ["Have chips less often", [], "A change about a food that the app does not know"],
  ])("“%s” is shown in the table's", (sentence, foods, expected) => expect(shown(sentence, foods)).toBe(expected));

  test("is withdrawn if the food to leave has become an allergen", () => {
    expect(shown("Have baguette less often", [], { allergies: ["Gluten"] })).toMatch(/no longer suits/);
  });
});
