import * as m from "#messages";
import { asTitle } from "../../data/food/text/foods";
import type { StripPlan } from "../../data/glucose/rules/stripPlan";
import { foodNames } from "../../data/meals/text/meals";
import { Button } from "../parts/controls/Button";
import { Facts, Group } from "../parts/controls/Group";
import { useOpenSheet } from "../parts/sheets/sheets";

export function Plan({ plan: { stripsLeft, dishes, toRepeat, toChoose } }: { plan: StripPlan }) {
  const open = useOpenSheet();
  const rows = [
    ...dishes.map((dish): [string, string] => [
      asTitle(foodNames(dish.items)),
      toRepeat.includes(dish) ? m.strip_plan_measure_once_more() : `✓ ${m.strip_plan_measured({ times: dish.times })}`,
    ]),
    ...toChoose.map((type, index): [string, string] => [
      toChoose.indexOf(type) < index ? m.strip_plan_another_meal({ type }) : m.strip_plan_usual_meal({ type }),
      m.strip_plan_measure_twice(),
    ]),
  ];
  return (
    <>
      <div className="stack tight">
        <h2 className="headline">
          {stripsLeft === null ? m.strip_plan_title() : m.strip_plan_strips_left({ count: stripsLeft })}
        </h2>
        <p>{m.strip_plan_reason()}</p>
      </div>
      {rows.length > 0 && (
        <Group title={m.strip_plan_meals_heading()} note={m.strip_plan_other_meals()}>
          <Facts rows={rows} />
        </Group>
      )}
      <Button kind="secondary" onClick={() => open({ sheet: "strips" })}>
        {m.strips_count_again()}
      </Button>
    </>
  );
}
