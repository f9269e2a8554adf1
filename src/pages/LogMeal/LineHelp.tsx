import * as m from "#messages";
import { useRef, useState } from "react";
import { identify, isCorrected } from "../../data/food/rules/identify";
import { completionsOf, type Searchable } from "../../data/food/rules/search";
import type { FoodContext, TypedName } from "../../data/food/rules/types";
import { asTitle, takenAs } from "../../data/food/text/foods";
import { mealItemSchema } from "../../data/schema/diary";
import { FoodCorrection } from "../parts/food/FoodCorrection";

const COMPLETIONS_SHOWN = 4;

interface Props {
  typed: TypedName;
  portion: string;
  context: FoodContext;
  /** Null unless this is the line that is being typed. */
  ownFoods: readonly Searchable[] | null;
  onPick: (food: TypedName) => void;
}

/** Below a line of a meal: what the app takes it for, and ways to finish typing it. */
export function LineHelp({ typed, portion, context, ownFoods, onPick }: Props) {
  const { name } = typed;
  const [askedAbout, setAskedAbout] = useState<string | null>(null);
  const toggle = useRef<HTMLButtonElement>(null);
  if (!mealItemSchema.shape.name.safeParse(name).success) return null;

  const isAsking = askedAbout === name;
  const item = identify({ ...typed, portion }, context);
  const completions = ownFoods && !isAsking ? completionsOf(name, ownFoods, COMPLETIONS_SHOWN) : [];
  const isHalfTyped = item.certainty === "unknown" && completions.length > 0 && !isCorrected(typed, context);

  function closeQuestion() {
    setAskedAbout(null);
    toggle.current?.focus();
  }

  return (
    <>
      <button
        ref={toggle}
        type="button"
        className="taken-as detail"
        aria-expanded={isAsking}
        onClick={() => setAskedAbout(isAsking ? null : name)}
      >
        {!isHalfTyped && `${takenAs(item)} `}
        <span>{isAsking ? m.food_leave() : item.certainty === "unknown" ? m.food_say_what() : m.food_change()}</span>
      </button>
      {isAsking && <FoodCorrection typed={typed} context={context} onDone={closeQuestion} />}
      {completions.length > 0 && (
        <div className="chips" role="group" aria-label={m.food_suggestions()}>
          {completions.map((food) => (
            <button
              key={food.name}
              type="button"
              className="chip"
              onClick={() => onPick({ ...food, name: asTitle(food.name) })}
            >
              {asTitle(food.name)}
            </button>
          ))}
        </div>
      )}
    </>
  );
}
