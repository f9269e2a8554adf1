import * as m from "#messages";
import { zodResolver } from "@hookform/resolvers/zod";
import { arrowUndoOutline } from "ionicons/icons";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import type * as z from "zod";
import { readClock } from "../../data/clock";
import { formatTime } from "../../data/format/dates";
import { instantOfMoment } from "../../data/forms/moment";
import { deleteMeal, saveMeal } from "../../data/meals/meals";
import { usePlacement } from "../../data/meals/placement";
import { itemsSoFar, mealForm, toItemFields, type MealFields } from "../../data/meals/rules/mealForm";
import { suggestMealType } from "../../data/meals/rules/mealTiming";
import type { MealType } from "../../data/schema/vocabulary";
import { Button } from "../parts/controls/Button";
import { Below } from "../parts/controls/Group";
import { DeleteButton } from "../parts/forms/DeleteButton";
import { useKept } from "../parts/forms/draft";
import { Form, useKeptForm, useSubmit } from "../parts/forms/Form";
import { MomentFields } from "../parts/forms/MomentFields";
import { useEntryTime } from "../parts/forms/useEntryTime";
import { Sheet } from "../parts/navigation/Screen";
import { useSheet, type SheetRequest } from "../parts/sheets/sheets";
import { Advised, MealForecast } from "./Advised";
import { FoodLines } from "./FoodLines";
import "./logMeal.css";
import { MealTypeField } from "./MealTypeField";
import { Measuring } from "./Measuring";
import { Outcome } from "./Outcome";
import { PhotoField } from "./PhotoField";
import { PlacementNotice } from "./PlacementNotice";

export function LogMealSheet({ day, edited, planned }: Omit<Extract<SheetRequest, { sheet: "meal" }>, "sheet">) {
  const entryTime = useEntryTime({ day, at: edited?.eatenAt, zone: edited?.zone });
  const form = useKeptForm<MealFields, z.output<ReturnType<typeof mealForm>>>({
    // The schema is built when it is needed, and not for each key.
    resolver: (...typed) => zodResolver(mealForm(Date.now))(...typed),
    defaultValues: {
      when: entryTime.initial,
      type:
        (edited ?? planned)?.type ??
        suggestMealType(instantOfMoment(entryTime.initial) ?? readClock().nowMs, entryTime.initial.zone),
      items: toItemFields(edited?.items.length ? edited.items : (planned?.items ?? [{ name: "", portion: null }])),
      photo: edited?.photoId ? { id: edited.photoId } : null,
    },
  });
  const submit = useSubmit(form);
  const { close } = useSheet();

  const [when, type, lines, photo] = useWatch({ control: form.control, name: ["when", "type", "items", "photo"] });
  const atMs = instantOfMoment(when);
  const isBlank = !photo && lines.every(({ name, portion }) => !name && !portion);
  const [repeated, setRepeated] = useKept<MealType | undefined>("repeatedType", undefined);
  const placement = usePlacement(atMs, { type, items: itemsSoFar(lines) }, edited?.id);

  // A quick Save waits for a photo that is still being made small, and stops if that fails.
  const [addingPhoto, setAddingPhoto] = useState<Promise<boolean> | null>(null);
  const waitFor = (work: Promise<boolean>) => setAddingPhoto(work.finally(() => setAddingPhoto(null)));

  async function saveAt(joinedAt?: string) {
    if ((await addingPhoto) === false) return;
    await submit(async (meal) => {
      const eatenAt = await entryTime.confirmed(joinedAt ?? meal.eatenAt, meal.zone);
      if (!eatenAt) return;
      await saveMeal({ ...meal, eatenAt }, edited);
      await close(m.log_meal_saved());
    });
  }
  const save = () => saveAt();

  // An entry just before a meal would move that meal's first bite, so the patient chooses. Enter leaves it where it is.
  const moving = placement?.kind === "movesStart" ? placement : null;
  const join = moving && (() => saveAt(moving.other.eatenAt));
  const footer = join ? (
    <>
      <Button className="wide" onClick={join}>
        {m.log_meal_add_to_meal({ time: formatTime(moving.other.eatenAt, when.zone) })}
      </Button>
      <Button className="wide" kind="quiet" onClick={save}>
        {m.log_meal_move_start({ time: formatTime(moving.whole.eatenAt, when.zone) })}
      </Button>
    </>
  ) : (
    <Button onClick={save}>{m.save()}</Button>
  );

  const [beforeSwap, setBeforeSwap] = useKept<MealFields["items"] | null>("beforeSwap", null);
  function replaceLines(others: MealFields["items"], before: typeof beforeSwap) {
    setBeforeSwap(before);
    form.setValue("items", others, { shouldDirty: true });
  }
  const forecast = (
    <Advised>
      <MealForecast
        meal={placement?.kind === "nothing" ? undefined : placement?.whole}
        onSwap={
          !edited && placement?.kind === "alone"
            ? (items) => replaceLines(toItemFields(items), beforeSwap ?? lines)
            : undefined
        }
      />
    </Advised>
  );

  return (
    <Sheet footer={footer}>
      <Form form={form} onSubmit={join ?? save}>
        <MomentFields timeLabel={m.log_meal_time_label()} entryTime={entryTime} isBlank={isBlank} />
        <PhotoField isAdding={addingPhoto !== null} onAdding={waitFor} />
        <FoodLines date={when.date} onRepeat={setRepeated} />
        {beforeSwap && (
          <Button kind="quiet" icon={arrowUndoOutline} onClick={() => replaceLines(beforeSwap, null)}>
            {m.forecast_swap_back()}
          </Button>
        )}
        {placement && <PlacementNotice placement={placement} />}
        <Below>{edited ? <Outcome entry={edited}>{forecast}</Outcome> : forecast}</Below>
        <MealTypeField atMs={atMs} zone={when.zone} repeated={repeated} isNew={!edited && !planned} />
        <Below>
          {atMs !== null && placement?.kind === "alone" && <Measuring eatenAtMs={atMs} meal={placement.whole} />}
        </Below>
      </Form>
      {edited && <DeleteButton what="meal" remove={() => deleteMeal(edited.id)} />}
    </Sheet>
  );
}
