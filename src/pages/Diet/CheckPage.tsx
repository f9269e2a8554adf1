import { getLocale } from "#language";
import * as m from "#messages";
import { IonInput } from "@ionic/react";
import { useMemo, useState } from "react";
import { useClock } from "../../data/clock";
import { useOutlook } from "../../data/diet/forecast";
import type { Outlook } from "../../data/diet/rules/outlook";
import { useFoodContext } from "../../data/food/foods";
import { identify } from "../../data/food/rules/identify";
import { takenAs } from "../../data/food/text/foods";
import { suggestMealType } from "../../data/meals/rules/mealTiming";
import "../parts/controls/fields.css";
import { Cell, Row } from "../parts/controls/Group";
import { DishPicture } from "../parts/diet/DishPicture";
import { Forecast, ImprovementText } from "../parts/diet/Forecast";
import { DietScreen } from "./DietScreen";

const LONGEST_NAME = 300;

function OneImprovement({ outlook }: { outlook: Extract<Outlook, { cannotTell: null }> }) {
  const { verdict, improvement, mayHoldAllergen, mayBeAdvisedOn } = outlook;
  if (mayHoldAllergen) return <Cell>{m.check_allergen()}</Cell>;
  if (!improvement)
    return mayBeAdvisedOn && <Cell>{verdict === "small" ? m.check_nothing_to_change() : m.check_general()}</Cell>;
  const text = (
    <>
      <span className="eyebrow">{m.forecast_improvement()}</span>
      <ImprovementText improvement={improvement} />
    </>
  );
  return improvement.kind === "version" ? (
    <Row to={`/diet/recipes/${improvement.recipe.id}`} picture={<DishPicture recipe={improvement.recipe} />}>
      {text}
    </Row>
  ) : (
    <Cell>
      <div className="row-text">{text}</div>
    </Cell>
  );
}

/** The forecast for a meal that is not logged. */
export function CheckPage() {
  const [typed, setTyped] = useState("");
  const name = typed.trim();
  const { nowMs, zone } = useClock();
  const type = suggestMealType(nowMs, zone);
  const meal = useMemo(
    () => ({ type, items: name ? [{ name, portion: null, language: getLocale() }] : [] }),
    [type, name],
  );
  const outlook = useOutlook(meal);
  const foods = useFoodContext();
  const item = meal.items[0] && foods && identify(meal.items[0], foods);
  return (
    <DietScreen title={m.check_title()}>
      <IonInput
        label={m.check_label()}
        labelPlacement="stacked"
        mode="md"
        placeholder={m.check_placeholder()}
        helperText={item && item.certainty !== "unknown" ? takenAs(item) : m.check_hint()}
        autocapitalize="sentences"
        enterkeyhint="done"
        maxlength={LONGEST_NAME}
        onIonInput={({ detail }) => setTyped(detail.value ?? "")}
      />
      {outlook === null && <p role="status">{m.check_no_meal()}</p>}
      {outlook && (
        <Forecast outlook={outlook}>{outlook.cannotTell === null && <OneImprovement outlook={outlook} />}</Forecast>
      )}
    </DietScreen>
  );
}
