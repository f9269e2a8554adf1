import * as m from "#messages";
import { useRecentLow } from "../../../data/glucose/lows";
import { isUrgent } from "../../../data/glucose/rules/recentLow";
import { Button } from "../controls/Button";
import { Sheet } from "../navigation/Screen";
import { useSheet } from "../sheets/sheets";
import { LowAdvice } from "./LowAdvice";

/** Takes the place of the reading's form, so that the advice is seen whichever screen lies beneath. */
export function LowSheet() {
  const low = useRecentLow();
  const { cancel } = useSheet();
  // A shaking finger may tap Save again. Nothing in its place must take urgent advice away.
  const footer = low && !isUrgent(low.state) && <Button onClick={cancel}>{m.done()}</Button>;
  return <Sheet footer={footer}>{low && <LowAdvice low={low} />}</Sheet>;
}
