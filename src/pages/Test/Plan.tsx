import { capitalised, counted, timesOf } from "../../data/format/words";
import type { StripPlan } from "../../data/glucose/rules/stripPlan";
import { foodNames } from "../../data/meals/text/meals";
import { Button } from "../parts/controls/Button";
import { Facts, Group } from "../parts/controls/Group";
import { useOpenSheet } from "../parts/sheets/sheets";

export function Plan({ plan: { stripsLeft, dishes, toRepeat, toChoose } }: { plan: StripPlan }) {
  const open = useOpenSheet();
  const rows = [
    ...dishes.map((dish): [string, string] => [
      capitalised(foodNames(dish.items)),
      toRepeat.includes(dish) ? "Measure once more" : `✓ Measured ${timesOf(dish.times)}`,
    ]),
    ...toChoose.map((type, index): [string, string] => [
      `${toChoose.indexOf(type) < index ? "Another" : "A"} usual ${type}`,
      "Measure twice",
    ]),
  ];
  return (
    <>
      <div className="stack tight">
        <h2 className="headline">{stripsLeft === null ? "Your plan" : `${counted(stripsLeft, "strip")} left`}</h2>
        <p>One measurement can mislead, so your strips go furthest on a few usual meals, each measured twice.</p>
      </div>
      {rows.length > 0 && (
        <Group title="Meals to measure" note="Log your other meals and snacks too. They need no strips.">
          <Facts rows={rows} />
        </Group>
      )}
      <Button kind="secondary" onClick={() => open({ sheet: "strips" })}>
        Count my strips again
      </Button>
    </>
  );
}
