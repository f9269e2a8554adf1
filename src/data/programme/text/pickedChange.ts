import { fromStoredChange, isSafe, toStoredChange, type Change } from "../../diet/rules/change";
import { changeId, marksAmong, type StoredMarks } from "../../diet/rules/marks";
import { readTypedChange, withTypedMarks } from "../../diet/rules/typedAdvice";
import { changeText } from "../../diet/text/change";
import type { FoodContext } from "../../food/rules/types";
import type { PickedChange } from "../../schema/programme";
import { HABITS } from "./habits";
import { WITHDRAWN_CHANGE } from "./programme";

export const toPicked = (change: Change): PickedChange => ({
  id: changeId(change),
  advice: toStoredChange(change),
  sentence: changeText(change),
  foods: change.eat.map(({ name }) => name),
});

/**
 * The only way from a picked change to a screen or a file: an allergy can have been added since it was picked.
 * `withdrawn` says why it is no longer one to keep to.
 */
export function changeToday(picked: PickedChange, foods: FoodContext, marks: StoredMarks = []) {
  const habit = HABITS.find(({ id }) => id === picked.id);
  if (habit) return { id: picked.id, sentence: habit.sentence, withdrawn: null };

  const withheld = (why: keyof typeof WITHDRAWN_CHANGE) => ({
    id: picked.id,
    sentence: WITHDRAWN_CHANGE[why],
    withdrawn: why,
  });
  const change = picked.advice ? fromStoredChange(picked.advice) : readTypedChange(picked, foods);
  if (!change) return withheld("unclear");
  if (!isSafe(change, foods)) return withheld("excluded");

  const eaten = [{ items: picked.foods.map((name) => ({ name, portion: null })) }];
  const { dismissed } = marksAmong(withTypedMarks(marks, eaten, foods))(change);
  return { id: changeId(change), sentence: changeText(change), withdrawn: dismissed ? ("dismissed" as const) : null };
}
