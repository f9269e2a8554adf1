import * as m from "#messages";
import { useClock } from "../../data/clock";
import { formatTime } from "../../data/format/dates";
import { useTestProgress } from "../../data/glucose/currentTest";
import type { Placement } from "../../data/meals/rules/placement";
import { foodNames } from "../../data/meals/text/meals";
import type { Meal } from "../../data/schema/diary";
import { Notice } from "../parts/controls/States";

const CONSEQUENCES = {
  part: m.log_meal_nearby_joins,
  movesStart: m.log_meal_nearby_moves_start,
  overlaps: m.log_meal_nearby_overlaps,
};

/** What the entry will count as, if that is anything but a meal on its own. */
export function PlacementNotice({ placement }: { placement: Placement<Meal> }) {
  const { zone } = useClock();
  const isTesting = useTestProgress()?.hasBegun;
  if (placement.kind === "alone") return null;
  // These two only concern ratings, which nobody is waiting for outside a test.
  if (!isTesting && (placement.kind === "nothing" || placement.kind === "overlaps")) return null;
  if (placement.kind === "nothing") return <p className="detail">{m.meal_too_slight()}</p>;
  const { kind, other } = placement;
  const time = formatTime(other.eatenAt, other.zone ?? zone);
  return (
    <Notice title={m.log_meal_nearby_title({ type: other.type, time })}>
      <p className="detail">{foodNames(other.items)}</p>
      <p>{CONSEQUENCES[kind]()}</p>
    </Notice>
  );
}
