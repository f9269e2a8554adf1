import { zodResolver } from "@hookform/resolvers/zod";
import { memo, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import type * as z from "zod";
import type { DayInView } from "../../data/diary";
import { itemsSoFar, mealForm, toItemFields, type MealFields } from "../../data/forms/meal";
import { instantOfMoment } from "../../data/forms/moment";
import { usePlacement } from "../../data/mealPlacement";
import { deleteMeal, saveMeal, type SavedMeal } from "../../data/meals";
import { MEAL_TYPES } from "../../data/schema/vocabulary";
import { formatTime } from "../../data/text/dates";
import { labelled } from "../../data/text/words";
import { suggestMealType } from "../../data/therapy/mealTiming";
import { ChoiceField } from "../parts/forms/ChoiceField";
import { DeleteButton } from "../parts/forms/DeleteButton";
import { MomentFields } from "../parts/forms/Fields";
import { Form, useKeptForm, useSubmit } from "../parts/forms/Form";
import { useFormClock } from "../parts/forms/useFormClock";
import { useKept } from "../parts/shell/draft";
import { Sheet } from "../parts/shell/Screen";
import { useSheet } from "../parts/shell/sheets";
import { Button } from "../parts/ui/Button";
import { Below } from "../parts/ui/Group";
import { FoodLines } from "./FoodLines";
import { Forecast } from "./Forecast";
import "./logMeal.css";
import { Measuring } from "./Measuring";
import { Outcome } from "./Outcome";
import { PhotoField } from "./PhotoField";
import { PlacementNotice } from "./PlacementNotice";

/** The sheet is drawn again at each key, and Ionic's radios are the slowest part of it. */
const MealTypeField = memo(function MealTypeField({
  setFollowsClock,
}: {
  setFollowsClock: (follows: boolean) => void;
}) {
  return (
    <ChoiceField name="type" label="Meal type" options={labelled(MEAL_TYPES)} onChoose={() => setFollowsClock(false)} />
  );
});

export function LogMealSheet({ day, edited }: { day?: DayInView; edited?: SavedMeal }) {
  const { clock, when, dateFor, confirmDate } = useFormClock(day, edited?.eatenAt, edited?.zone);
  const form = useKeptForm<MealFields, z.output<ReturnType<typeof mealForm>>>({
    // The schema is built when it is needed, and not for each key.
    resolver: (...typed) => zodResolver(mealForm(clock))(...typed),
    defaultValues: {
      when,
      type: edited?.type ?? suggestMealType(clock.shownMs, clock.zone),
      items: toItemFields(edited?.items.length ? edited.items : [{ name: "", portion: null }]),
      photo: edited?.photoId ? { id: edited.photoId } : null,
    },
  });
  const submit = useSubmit(form);
  const { close } = useSheet();

  const atMs = instantOfMoment(useWatch({ control: form.control, name: "when" }), clock.zone, clock.shownMs);
  const [followsClock, setFollowsClock] = useKept("followsClock", !edited);
  useEffect(() => {
    if (followsClock && atMs !== null) form.setValue("type", suggestMealType(atMs, clock.zone));
  }, [followsClock, atMs, clock.zone, form]);

  const [type, lines] = useWatch({ control: form.control, name: ["type", "items"] });
  const placement = usePlacement(atMs, { type, items: itemsSoFar(lines) }, edited?.id);

  // A quick Save waits for a photo that is still being made small, and stops if that fails.
  const [addingPhoto, setAddingPhoto] = useState<Promise<boolean> | null>(null);
  const waitFor = (work: Promise<boolean>) => setAddingPhoto(work.finally(() => setAddingPhoto(null)));

  async function saveAt(eatenAt?: string) {
    if ((await addingPhoto) === false) return;
    await submit(async (meal) => {
      if (!(await confirmDate(meal.eatenAt))) return;
      await saveMeal({ ...meal, eatenAt: eatenAt ?? meal.eatenAt }, edited);
      await close("Meal saved.");
    });
  }
  const save = () => saveAt();

  // An entry just before a meal would move that meal's first bite, so the patient chooses. Enter leaves it where it is.
  const moving = placement?.kind === "movesStart" ? placement : null;
  const join = moving && (() => saveAt(moving.other.eatenAt));
  const footer = join ? (
    <>
      <Button className="wide" onClick={join}>
        Add it at {formatTime(moving.other.eatenAt, clock.zone)}
      </Button>
      <Button className="wide" kind="quiet" onClick={save}>
        Start the meal at {formatTime(moving.whole.eatenAt, clock.zone)}
      </Button>
    </>
  ) : (
    <Button onClick={save}>Save</Button>
  );

  const forecast = <Forecast meal={placement?.kind === "nothing" ? undefined : placement?.whole} />;

  return (
    <Sheet footer={footer}>
      <Form form={form} onSubmit={join ?? save}>
        <MomentFields timeLabel="Time of first bite" dateFor={dateFor} />
        <PhotoField isAdding={addingPhoto !== null} onAdding={waitFor} />
        <FoodLines />
        {placement && <PlacementNotice placement={placement} />}
        <Below>
          <MealTypeField setFollowsClock={setFollowsClock} />
          {edited ? <Outcome entry={edited}>{forecast}</Outcome> : forecast}
          {atMs !== null && placement?.kind === "alone" && <Measuring eatenAtMs={atMs} meal={placement.whole} />}
        </Below>
      </Form>
      {edited && <DeleteButton what="meal" remove={() => deleteMeal(edited.id)} />}
    </Sheet>
  );
}
