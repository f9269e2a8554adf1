import { useRef, useState } from "react";
import { dishesOf, identify, isCorrected } from "../../data/food/identify";
import { completionsOf, foodsLike, searchFoods, type Searchable } from "../../data/food/search";
import type { FoodContext } from "../../data/food/types";
import { correctName } from "../../data/foodCorrections";
import { splitList } from "../../data/forms/typed";
import { mealItemSchema } from "../../data/schema/diary";
import type { Meaning } from "../../data/schema/foodCorrection";
import { foundFoodLabel, takenAs } from "../../data/text/foods";
import { capitalised } from "../../data/text/words";
import { FoodPicker } from "../parts/meals/FoodPicker";
import { useAttempt } from "../parts/shell/feedback";

const COMPLETIONS_SHOWN = 4;

interface Line {
  name: string;
  portion: string;
  context: FoodContext;
}

function Correction({ name, context, onDone }: Omit<Line, "portion"> & { onDone: () => void }) {
  const attempt = useAttempt();
  const answer = (label: string, meaning: Meaning | null) => ({
    label,
    pick: () => attempt(correctName(name, meaning).then(onDone)),
  });
  return (
    <FoodPicker
      question={`What is “${name}”?`}
      note="Your answer holds for every meal with this name."
      foodsFor={(search) =>
        (search ? searchFoods(search) : foodsLike(name)).map((found) =>
          answer(foundFoodLabel(found), { is: "food", food: found.food.id }),
        )
      }
      others={[
        answer("A medicine, not a food", { is: "medicine" }),
        answer("None of these", { is: "unlisted" }),
        ...(isCorrected(name, context) ? [answer("Forget my earlier answer", null)] : []),
      ]}
    />
  );
}

/** Tips compare whole lines. It is only an offer, as "coffee with milk" may as well stay one. */
function SplitOffer({ name, context, onSplit }: Omit<Line, "portion"> & Pick<Props, "onSplit">) {
  const names = splitList(name.replace(/ (\+|and|with) /gi, ","));
  // "Mac and cheese" is one dish, and "mac and cheese with peas" cannot be cut at every "and".
  if (names.length < 2 || names.length !== dishesOf({ name }, context).length) return null;
  return (
    <button type="button" className="chip" onClick={() => onSplit(names)}>
      Split into {names.length} foods, so that each can get a tip
    </button>
  );
}

interface Props extends Line {
  /** Null unless this is the line that is being typed. */
  ownFoods: readonly Searchable[] | null;
  onPick: (name: string) => void;
  onSplit: (names: string[]) => void;
}

/** Below a line of a meal: what the app takes it for, and ways to finish typing it. */
export function LineHelp({ name: typed, portion, context, ownFoods, onPick, onSplit }: Props) {
  const name = typed.trim();
  const [askedAbout, setAskedAbout] = useState<string | null>(null);
  const toggle = useRef<HTMLButtonElement>(null);
  if (!mealItemSchema.shape.name.safeParse(name).success) return null;

  const isAsking = askedAbout === name;
  const item = identify({ name, portion }, context);
  const completions = ownFoods && !isAsking ? completionsOf(name, ownFoods, COMPLETIONS_SHOWN) : [];
  const isHalfTyped = item.certainty === "unknown" && completions.length > 0 && !isCorrected(name, context);

  function closeQuestion() {
    setAskedAbout(null);
    toggle.current?.focus();
  }

  return (
    <>
      {!isHalfTyped && (
        <button
          ref={toggle}
          type="button"
          className="taken-as detail"
          aria-expanded={isAsking}
          onClick={() => setAskedAbout(isAsking ? null : name)}
        >
          {takenAs(item)}.{" "}
          <span>{isAsking ? "Leave it" : item.certainty === "unknown" ? "Say what it is" : "Change"}</span>
        </button>
      )}
      {isAsking && <Correction name={name} context={context} onDone={closeQuestion} />}
      {completions.length > 0 && (
        <div className="chips" role="group" aria-label="Suggestions">
          {completions.map(capitalised).map((food) => (
            <button key={food} type="button" className="chip" onClick={() => onPick(food)}>
              {food}
            </button>
          ))}
        </div>
      )}
      {!isAsking && <SplitOffer name={name} context={context} onSplit={onSplit} />}
    </>
  );
}
