import { fromStoredChange, isSafe, toStoredChange, type Change } from "../../diet/rules/change";
import { changeId, marksAmong, type StoredMarks } from "../../diet/rules/marks";
import { readTypedChange, withTypedMarks } from "../../diet/rules/typedAdvice";
import { changeText } from "../../diet/text/change";
import type { FoodContext } from "../../food/rules/types";
import { inLanguage } from "../../format/locale";
import type { PickedChange } from "../../schema/programme";
import { checkedChangeText, habitText, type CheckedChange } from "./checkedChange";

/** Its words are English in any language, as only phones of 0.2.0 read them. */
export const toPicked = (change: Change): PickedChange =>
  inLanguage("en", () => ({
    id: changeId(change),
    advice: toStoredChange(change),
    sentence: changeText(change),
    foods: change.eat.map(({ name }) => name),
  }));

const namesOf = (foods: Change["eat"]) => foods.map(({ name, germanName }) => ({ name, germanName }));

/** The only way from a picked change to a screen or a file: an allergy can have been added since it was picked. */
export function checkChange(picked: PickedChange, foods: FoodContext, marks: StoredMarks = []): CheckedChange {
  const withoutAdvice = (withdrawn: CheckedChange["withdrawn"]) => ({ id: picked.id, advice: null, withdrawn });
  if (habitText(picked.id)) return withoutAdvice(null);

  const change = picked.advice ? fromStoredChange(picked.advice) : readTypedChange(picked, foods);
  if (!change) return withoutAdvice("unclear");
  if (!isSafe(change, foods)) return withoutAdvice("excluded");

  const eaten = [{ items: picked.foods.map((name) => ({ name, portion: null })) }];
  const { dismissed } = marksAmong(withTypedMarks(marks, eaten, foods))(change);
  const advice = { kind: change.kind, type: change.type, eat: namesOf(change.eat), leave: namesOf(change.leave) };
  return { id: changeId(change), advice, withdrawn: dismissed ? "dismissed" : null };
}

export function changeToday(picked: PickedChange, foods: FoodContext, marks?: StoredMarks) {
  const checked = checkChange(picked, foods, marks);
  return { ...checked, sentence: checkedChangeText(checked) };
}
