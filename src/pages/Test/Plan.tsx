import { foodNames } from "../../data/text/meals";
import { capitalised, counted, timesOf } from "../../data/text/words";
import type { StripPlan } from "../../data/therapy/stripPlan";
import { useOpenSheet } from "../parts/shell/sheets";
import { Button } from "../parts/ui/Button";
import { Facts, Group } from "../parts/ui/Group";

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
