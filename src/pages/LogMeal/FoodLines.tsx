import * as m from "#messages";
import { addOutline, closeOutline, repeatOutline } from "ionicons/icons";
import { useMemo, useState, type KeyboardEvent } from "react";
import { useFieldArray, useFormContext, useWatch } from "react-hook-form";
import { useFoodContext } from "../../data/food/foods";
import { searchable } from "../../data/food/rules/search";
import type { TypedName } from "../../data/food/rules/types";
import { useTestProgress } from "../../data/glucose/currentTest";
import { useEatenBefore } from "../../data/meals/meals";
import { toItemFields, typedNameOf, type MealFields } from "../../data/meals/rules/mealForm";
import { foodsWithPortions } from "../../data/meals/text/meals";
import type { Meal } from "../../data/schema/diary";
import { Button, IconButton } from "../parts/controls/Button";
import { FirstFew, Group, Row } from "../parts/controls/Group";
import { Field } from "../parts/forms/Fields";
import { Advised, PlannedDishes } from "./Advised";
import { LineHelp } from "./LineHelp";

const DISHES_SHOWN = 4;

function EarlierDishes({ onPick }: { onPick: (dish: Meal) => void }) {
  const { dishes = [], extras = [] } = useEatenBefore() ?? {};
  const type = useWatch<MealFields, "type">({ name: "type" });
  const due = useTestProgress()?.plan?.toRepeat.map(({ dishKey }) => dishKey) ?? [];
  // What the plan for the strips wants measured again leads the meals of this time of day.
  const fitOf = (dish: (typeof dishes)[number]) => (dish.type === type ? 1 + Number(due.includes(dish.dishKey)) : 0);
  const sorted = [...dishes.toSorted((a, b) => fitOf(b) - fitOf(a)), ...extras];
  if (sorted.length === 0) return null;
  return (
    <Group title={m.log_meal_repeat_heading()}>
      <FirstFew items={sorted} count={DISHES_SHOWN} moreLabel={m.log_meal_repeat_more()}>
        {(dish, index) => (
          <Row key={index} icon={repeatOutline} onClick={() => onPick(dish)}>
            {foodsWithPortions(dish.items)}
          </Row>
        )}
      </FirstFew>
    </Group>
  );
}

export function FoodLines({ date, onRepeat }: { date: string; onRepeat: (type: Meal["type"]) => void }) {
  const { getValues, setValue, setFocus, clearErrors } = useFormContext<MealFields>();
  const { fields, append, remove, replace } = useFieldArray<MealFields, "items">({ name: "items" });
  const typed = useWatch<MealFields, "items">({ name: "items" });
  const foods = useEatenBefore()?.foods;
  const ownFoods = useMemo(() => searchable(foods ?? []), [foods]);
  const context = useFoodContext();
  const [activeId, setActiveId] = useState<string | null>(null);
  const isEmpty = typed.every(({ name, portion }) => !name && !portion);
  const addLine = () => append({ name: "", portion: "" }, { focusName: `items.${fields.length}.name` });

  // Saving on Enter would store each food as a meal of its own.
  function nextLineOnEnter(event: KeyboardEvent, index: number) {
    // `typed` can be a drawing behind quick fingers.
    if (event.key !== "Enter" || event.nativeEvent.isComposing || !getValues(`items.${index}.name`).trim()) return;
    event.preventDefault();
    if (index + 1 < fields.length) setFocus(`items.${index + 1}.name`);
    else addLine();
  }

  function pickFood(index: number, { name, language }: TypedName) {
    setValue(`items.${index}.typedBefore`, { name, language });
    setValue(`items.${index}.name`, name, { shouldDirty: true });
    setFocus(`items.${index}.portion`);
  }

  function pickDish({ items, type }: Pick<Meal, "type" | "items">) {
    onRepeat(type);
    replace(toItemFields(items));
    clearErrors("items");
  }

  return (
    <>
      <div className="stack tight">
        {fields.map(({ id }, index) => {
          const shared = {
            onKeyDown: (event: KeyboardEvent) => nextLineOnEnter(event, index),
            enterkeyhint: "next",
            isLabelHidden: index > 0,
          } as const;
          const line = index + 1;
          return (
            <div key={id} className="stack tight" onFocus={() => setActiveId(id)}>
              <div className="food-line">
                <Field
                  name={`items.${index}.name`}
                  label={index === 0 ? m.log_meal_food_label() : m.log_meal_food_of_line({ line })}
                  placeholder={m.log_meal_food_placeholder()}
                  autocapitalize="sentences"
                  {...shared}
                />
                <Field
                  name={`items.${index}.portion`}
                  label={index === 0 ? m.log_meal_portion_label() : m.log_meal_portion_of_line({ line })}
                  placeholder={m.log_meal_portion_placeholder()}
                  {...shared}
                />
                {fields.length > 1 && (
                  <IconButton
                    icon={closeOutline}
                    label={m.log_meal_remove_line({ line })}
                    onClick={() => remove(index)}
                  />
                )}
              </div>
              {/* A planned dish is known by its ingredients, and leaves nothing to ask. */}
              {context && typed[index]?.madeOf?.name !== typed[index]?.name && (
                <LineHelp
                  typed={typedNameOf(typed[index] ?? { name: "" })}
                  portion={typed[index]?.portion ?? ""}
                  context={context}
                  ownFoods={activeId === id ? ownFoods : null}
                  onPick={(food) => pickFood(index, food)}
                />
              )}
            </div>
          );
        })}
        {!isEmpty && (
          <Button kind="quiet" icon={addOutline} onClick={addLine}>
            {m.log_meal_add_food()}
          </Button>
        )}
      </div>
      <Advised>{isEmpty && <PlannedDishes date={date} onPick={pickDish} />}</Advised>
      {isEmpty && <EarlierDishes onPick={pickDish} />}
    </>
  );
}
