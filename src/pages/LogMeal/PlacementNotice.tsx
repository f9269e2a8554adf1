import { useClock } from "../../data/clock";
import { formatTime } from "../../data/format/dates";
import { useTestProgress } from "../../data/glucose/currentTest";
import type { Placement } from "../../data/meals/rules/placement";
import { foodNames, NO_MEAL } from "../../data/meals/text/meals";
import type { Meal } from "../../data/schema/diary";
import { Notice } from "../parts/controls/States";

const CONSEQUENCES = {
  part: "This is within half an hour of it, so the two count as one meal.",
  movesStart:
    "The two count as one meal. If it starts earlier, its rating starts earlier too, and needs a reading from before then.",
  overlaps:
    "That is less than two hours away, so neither can be rated. Log it anyway, or the other meal would get a wrong rating.",
};

/** What the entry will count as, if that is anything but a meal on its own. */
export function PlacementNotice({ placement }: { placement: Placement<Meal> }) {
  const { zone } = useClock();
  const isTesting = useTestProgress()?.hasBegun;
  if (placement.kind === "alone") return null;
  // These two only concern ratings, which nobody is waiting for outside a test.
  if (!isTesting && (placement.kind === "nothing" || placement.kind === "overlaps")) return null;
  if (placement.kind === "nothing") return <p className="detail">{NO_MEAL}</p>;
  const { kind, other } = placement;
  return (
    <Notice title={`You logged ${other.type} at ${formatTime(other.eatenAt, other.zone ?? zone)}`}>
      <p className="detail">{foodNames(other.items)}</p>
      <p>{CONSEQUENCES[kind]}</p>
    </Notice>
  );
}
