import { useRecentLow } from "../data/lows";
import { isUrgent } from "../data/therapy/recentLow";
import { LowAdvice } from "./parts/glucose/LowAdvice";
import { Sheet } from "./parts/shell/Screen";
import { useSheet } from "./parts/shell/sheets";
import { Button } from "./parts/ui/Button";

/** Takes the place of the reading's form, so that the advice is seen whichever screen lies beneath. */
export function LowSheet() {
  const low = useRecentLow();
  const { cancel } = useSheet();
  // A shaking finger may tap Save again. Nothing in its place must take urgent advice away.
  const footer = low && !isUrgent(low.state) && <Button onClick={cancel}>Done</Button>;
  return <Sheet footer={footer}>{low && <LowAdvice low={low} />}</Sheet>;
}
