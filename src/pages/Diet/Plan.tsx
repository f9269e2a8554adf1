import * as m from "#messages";
import { cartOutline, printOutline, restaurantOutline, searchOutline, shuffleOutline } from "ionicons/icons";
import { useState } from "react";
import { useClock } from "../../data/clock";
import { mealTypeLabel } from "../../data/meals/text/meals";
import { useIsEaten } from "../../data/plan/dishes";
import { usePlanWeek, type PlanWeek } from "../../data/plan/plan";
import type { Serving } from "../../data/plan/rules/servings";
import { sharePlanPdf } from "../../data/plan/share";
import { useShopping } from "../../data/plan/shopping";
import { batchLabel, dishName, weekSummary } from "../../data/plan/text/dishes";
import { placeId } from "../../data/schema/ids";
import { addDays } from "../../data/time/calendar";
import { IconButton } from "../parts/controls/Button";
import { Cell, List, Row } from "../parts/controls/Group";
import { DishPicture } from "../parts/diet/DishPicture";
import { useSlowAttempt } from "../parts/feedback/feedback";
import { DayButtons } from "./DayButtons";
import { useAnother } from "./useAnother";

function ServingRow({ serving, isEaten, onAnother }: { serving: Serving; isEaten: boolean; onAnother: () => unknown }) {
  const { slot, option, batch } = serving;
  const above = <span className="eyebrow">{mealTypeLabel(slot)}</span>;
  if (!option) {
    return (
      <li>
        <Cell>
          <div className="row-text">
            {above}
            <strong>{m.plan_nothing_suits()}</strong>
            <span className="detail">{m.plan_nothing_suits_why()}</span>
          </div>
        </Cell>
      </li>
    );
  }
  const time = batch !== "leftovers" && option.recipe && m.plan_minutes({ count: option.recipe.minutes });
  const details = isEaten ? [m.plan_eaten()] : [time, batchLabel(serving), option.own && m.plan_own_label()];
  return (
    <li className="serving">
      <Row
        to={`/diet/dishes/${placeId(serving)}`}
        picture={<DishPicture recipe={option.recipe} isSnack={slot === "snack"} />}
      >
        <span className="detail">
          {above} {details.flatMap((detail) => (detail ? ` · ${detail}` : []))}
        </span>
        <strong>{dishName(option)}</strong>
      </Row>
      {!isEaten && (
        <IconButton icon={shuffleOutline} label={m.plan_another_for({ dish: dishName(option) })} onClick={onAnother} />
      )}
    </li>
  );
}

function Day({ week, date }: { week: PlanWeek; date: string }) {
  const isEaten = useIsEaten(week.from, useClock().zone);
  const another = useAnother(week);
  return (
    <ul className="group rows">
      {week.servings
        .filter((serving) => serving.date === date)
        .map((serving) => (
          <ServingRow
            key={serving.place}
            serving={serving}
            isEaten={isEaten(serving)}
            onAnother={() => another(serving)}
          />
        ))}
    </ul>
  );
}

function Tools({ week }: { week: PlanWeek }) {
  const shopping = useShopping(week);
  const [isPrinting, attempt] = useSlowAttempt();
  const print = () =>
    isPrinting || (shopping && attempt(sharePlanPdf({ ...week, shopping }), m.report_export_failed()));
  return (
    <List>
      <Row icon={cartOutline} to={`/diet/shopping/${week.from}`}>
        {m.shopping_title()}
      </Row>
      <Row icon={restaurantOutline} to="/diet/eating-out">
        {m.eating_out_title()}
      </Row>
      <Row icon={searchOutline} to="/diet/check">
        {m.check_title()}
      </Row>
      <Row icon={printOutline} onClick={print}>
        {isPrinting ? m.plan_print_busy() : m.plan_print()}
      </Row>
    </List>
  );
}

/** One day of this week or the next, and the way to what goes with the plan. */
export function Plan({ thisWeek }: { thisWeek: PlanWeek }) {
  const { today } = useClock();
  const [picked, setPicked] = useState<{ date: string; on: string }>();
  // The screen lives on behind others, and opens at the new day in the morning.
  const date = picked?.on === today ? picked.date : today;
  const pick = (other: string) => setPicked({ date: other, on: today });
  const nextFrom = addDays(thisWeek.from, 7);
  const isNext = date >= nextFrom;
  const week = usePlanWeek(date) ?? thisWeek;
  return (
    <>
      <section className="section" aria-label={m.plan_label()}>
        <div className="plan-heading">
          <h2 className="title">{isNext ? m.plan_next_week() : m.plan_this_week()}</h2>
          <button type="button" className="link" onClick={() => pick(isNext ? today : nextFrom)}>
            {isNext ? m.plan_this_week() : m.plan_next_week()}
          </button>
        </div>
        <DayButtons label={m.plan_days_label()} from={isNext ? nextFrom : thisWeek.from} chosen={[date]} onTap={pick} />
        <Day week={week} date={date} />
        <p className="detail">{m.plan_appetite()}</p>
        <p className="detail">{weekSummary(week.servings, week.menu).join(" ")}</p>
      </section>
      <Tools week={week} />
    </>
  );
}
