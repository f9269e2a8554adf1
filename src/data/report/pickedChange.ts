import type { FoodContext } from "../food/types";
import type { PickedChange } from "../schema/programme";
import { changeText } from "../text/advice";
import { HABITS } from "../text/habits";
import { WITHDRAWN_CHANGE } from "../text/programme";
import { fromStoredChange, isSafe, toStoredChange, type Change } from "../therapy/diet/change";
import { digestOf, marksAmong, type StoredMarks } from "../therapy/diet/marks";
import { readTypedChange, withTypedMarks } from "../therapy/diet/typedAdvice";

/** The same in every report that gives this advice. */
export const changeId = (change: Change) => `${change.kind}/${digestOf(JSON.stringify(toStoredChange(change)))}`;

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
