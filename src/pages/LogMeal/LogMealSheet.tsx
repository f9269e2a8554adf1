import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import type { DayInView } from "../../data/diary";
import { mealForm, toItemFields } from "../../data/forms/meal";
import { instantOfMoment } from "../../data/forms/moment";
import { deleteMeal, joinMeals, saveMeal, useOverlappingMeal, type SavedMeal } from "../../data/meals";
import { mealSchema, type Meal } from "../../data/schema/diary";
import { MEAL_TYPES } from "../../data/schema/vocabulary";
import { formatTime } from "../../data/text/dates";
import { labelled } from "../../data/text/words";
import { isSameMeal, suggestMealType } from "../../data/therapy/mealTiming";
import { useKept } from "../parts/shell/draft";
import { Sheet } from "../parts/shell/Screen";
import { useSheets } from "../parts/shell/sheets";
import { Button } from "../parts/ui/Button";
import { ChoiceField } from "../parts/ui/ChoiceField";
import { DeleteButton } from "../parts/ui/DeleteButton";
import { MomentFields } from "../parts/ui/Fields";
import { Form, useKeptForm, useSubmit } from "../parts/ui/Form";
import { useFormClock } from "../parts/ui/useFormClock";
import { FoodLines } from "./FoodLines";
import "./logMeal.css";
import { MeasuringAdvice, OverlapNotice } from "./Timing";

export function LogMealSheet({ day, edited }: { day?: DayInView; edited?: SavedMeal }) {
  const { clock, when, dateFor, confirmDate } = useFormClock(day, edited?.eatenAt, edited?.zone);
  const form = useKeptForm({
    resolver: zodResolver(mealForm(clock)),
    defaultValues: {
      when,
      type: edited?.type ?? suggestMealType(clock.shownMs, clock.zone),
      items: toItemFields(edited?.items ?? [{ name: "", portion: null }]),
    },
  });
  const submit = useSubmit(form);
  const { close } = useSheets();

  const atMs = instantOfMoment(useWatch({ control: form.control, name: "when" }), clock.zone, clock.shownMs);
  const [followsClock, setFollowsClock] = useKept("followsClock", !edited);
  useEffect(() => {
    if (followsClock && atMs !== null) form.setValue("type", suggestMealType(atMs, clock.zone));
  }, [followsClock, atMs, clock.zone, form]);

  const other = useOverlappingMeal(atMs, edited?.id);
  const joinable = other && atMs !== null && isSameMeal(atMs, Date.parse(other.eatenAt)) ? other : null;

  const save = () =>
    submit(async (meal) => {
      if (!(await confirmDate(meal.eatenAt))) return;
      await saveMeal(meal, edited);
      await close("Meal saved.");
    });

  async function addTo(earlier: SavedMeal, more: Meal) {
    const joined = mealSchema.safeParse(joinMeals(earlier, more));
    if (!joined.success) return form.setError("root", { message: joined.error.issues[0]?.message });
    await saveMeal(joined.data, earlier, edited?.id);
    await close(`Added to your ${earlier.type}.`);
  }

  const join = joinable && (() => submit((meal) => addTo(joinable, meal)));
  const footer = join ? (
    <>
      <Button className="wide" onClick={join}>
        Add to the meal of {formatTime(joinable.eatenAt, clock.zone)}
      </Button>
      <Button className="wide" kind="quiet" onClick={save}>
        Save as a separate meal
      </Button>
    </>
  ) : (
    <Button onClick={save}>Save</Button>
  );

  return (
    <Sheet footer={footer}>
      <Form form={form} onSubmit={join ?? save}>
        <MomentFields timeLabel="Time of first bite" dateFor={dateFor} />
        {other && <OverlapNotice other={other} isJoinable={joinable !== null} />}
        <FoodLines />
        <ChoiceField
          name="type"
          label="Meal type"
          options={labelled(MEAL_TYPES)}
          onChoose={() => setFollowsClock(false)}
        />
        {atMs !== null && !other && <MeasuringAdvice eatenAtMs={atMs} />}
      </Form>
      {edited && <DeleteButton what="meal" remove={() => deleteMeal(edited.id)} />}
    </Sheet>
  );
}
