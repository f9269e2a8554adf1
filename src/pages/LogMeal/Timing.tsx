import { useClock } from "../../data/clock";
import type { Meal } from "../../data/schema/diary";
import { formatTime } from "../../data/text/dates";
import { foodNames } from "../../data/text/meals";
import { windowEndMs } from "../../data/therapy/rating";
import { MeasuringTimes } from "../parts/meals/MeasuringTimes";
import { Cell, Group } from "../parts/ui/Group";
import { Notice } from "../parts/ui/States";

export function OverlapNotice({ other, isJoinable }: { other: Meal; isJoinable: boolean }) {
  const { zone } = useClock();
  return (
    <Notice title={`You logged ${other.type} at ${formatTime(other.eatenAt, zone)}`}>
      <p className="detail">{foodNames(other.items)}</p>
      <p>
        {isJoinable
          ? "Add this food to it, and they count as one meal. As two meals, neither can be rated."
          : "That is less than two hours away, so neither can be rated. Log it anyway, or the other meal would get a wrong rating."}
      </p>
    </Notice>
  );
}

export function MeasuringAdvice({ eatenAtMs }: { eatenAtMs: number }) {
  const { nowMs } = useClock();
  if (windowEndMs(eatenAtMs) < nowMs) return null;
  return (
    <Group title="When to measure" note="A sensor measures by itself. Import its file whenever it suits you.">
      <Cell>
        <p>With finger pricks: just before the first bite, then at</p>
        <MeasuringTimes eatenAtMs={eatenAtMs} />
      </Cell>
    </Group>
  );
}
