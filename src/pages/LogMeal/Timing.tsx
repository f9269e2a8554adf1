import { useClock } from "../../data/clock";
import { windowEndMs } from "../../data/therapy/rating";
import { MeasuringTimes } from "../parts/meals/MeasuringTimes";
import { Cell, Group } from "../parts/ui/Group";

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
