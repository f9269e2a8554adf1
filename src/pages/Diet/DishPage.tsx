import * as m from "#messages";
import { checkmark, shuffleOutline } from "ionicons/icons";
import { useParams } from "react-router-dom";
import { useClock } from "../../data/clock";
import { dayName, formatTime } from "../../data/format/dates";
import { mealTypeLabel } from "../../data/meals/text/meals";
import { isPast, itemsOf, logAsEatenNow, neverServe, useIsEaten } from "../../data/plan/dishes";
import { usePlanWeek, type PlanWeek } from "../../data/plan/plan";
import type { Option } from "../../data/plan/rules/menu";
import type { Serving } from "../../data/plan/rules/servings";
import { portionsOf } from "../../data/plan/rules/shoppingList";
import { useShoppingChoices } from "../../data/plan/shopping";
import { promiseFor, reasonFor } from "../../data/plan/text/dishes";
import { placeId } from "../../data/schema/ids";
import { Button } from "../parts/controls/Button";
import { Notice } from "../parts/controls/States";
import { useAttempt, useSlowAttempt, useToast } from "../parts/feedback/feedback";
import { useOpenSheet } from "../parts/sheets/sheets";
import { Cooking } from "./Cooking";
import { DietScreen, Gone } from "./DietScreen";
import { useAnother } from "./useAnother";

interface Props {
  week: PlanWeek;
  serving: Serving;
  option: Option;
}

function Actions({ week, serving, option }: Props) {
  const { zone, today } = useClock();
  const isEaten = useIsEaten(week.from, zone);
  const another = useAnother(week);
  const [isLogging, attempt] = useSlowAttempt();
  const toast = useToast();
  const open = useOpenSheet();

  async function log() {
    const { date, slot } = serving;
    if (isPast(serving))
      return open({
        sheet: "meal",
        day: { date, zone, mealTimesMs: [] },
        planned: { type: slot, items: itemsOf(option) },
      });
    const { eatenAt, undo } = await logAsEatenNow(serving, option);
    toast(m.plan_ate_done({ time: formatTime(eatenAt, zone) }), { undo });
  }

  if (isEaten(serving)) return <p className="centred">{m.plan_eaten()}</p>;
  return (
    <>
      <Button kind="secondary" icon={shuffleOutline} onClick={() => another(serving)}>
        {m.plan_another()}
      </Button>
      {/* A later day's dish that is eaten now is logged today. */}
      {!(serving.date > today && isEaten({ ...serving, date: today })) && (
        <Button icon={checkmark} onClick={() => isLogging || attempt(log())}>
          {m.plan_ate()}
        </Button>
      )}
    </>
  );
}

function PlannedDish({ week: { from, menu }, serving, option }: Props) {
  const people = useShoppingChoices(from)?.people;
  const attempt = useAttempt();
  const toast = useToast();
  if (!people) return null;
  const why = [promiseFor(option, serving.slot, menu), reasonFor(option, menu)].filter(Boolean).join(" ");
  const never = async () => toast(m.plan_never_done(), { undo: await neverServe(option) });
  return (
    <>
      <Cooking
        option={option}
        portions={portionsOf(serving, people)}
        hasAllergy={menu.diet.learnt.foods.allergies.length > 0}
      >
        {why && <p>{why}</p>}
        {serving.batch && (
          <Notice>{serving.batch === "cookTwice" ? m.plan_cook_twice_note() : m.plan_leftovers_note()}</Notice>
        )}
      </Cooking>
      <Button kind="quiet" onClick={() => attempt(never())}>
        {m.plan_never()}
      </Button>
    </>
  );
}

/** Whatever the plan has in one place. */
export function DishPage() {
  const { place = "" } = useParams();
  const { today } = useClock();
  const week = usePlanWeek(place.slice(0, 10));
  const serving = week?.servings.find((one) => placeId(one) === place);
  const shown = week && serving?.option && { week, serving, option: serving.option };
  const title = serving && m.plan_dish_title({ meal: mealTypeLabel(serving.slot), day: dayName(serving.date, today) });
  return (
    <DietScreen
      title={title ?? m.diet_title()}
      footer={shown && <Actions {...shown} />}
      scrollKey={serving?.option?.key}
    >
      {week && (shown ? <PlannedDish {...shown} /> : <Gone />)}
    </DietScreen>
  );
}
