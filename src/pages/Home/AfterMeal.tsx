import { addOutline } from "ionicons/icons";
import { useClock } from "../../data/clock";
import { formatTime } from "../../data/format/dates";
import { counted } from "../../data/format/words";
import { useRecentLow } from "../../data/glucose/lows";
import { setUnmeasured } from "../../data/glucose/measuring";
import type { PauseStep, PrickStep } from "../../data/glucose/rules/nextStep";
import { windowEndMs } from "../../data/meals/rules/rating";
import { MINUTE_MS } from "../../data/time/calendar";
import { Button } from "../parts/controls/Button";
import { useAttempt, useToast } from "../parts/feedback/feedback";
import { MeasuringTimes } from "../parts/meals/MeasuringTimes";
import { useOpenSheet } from "../parts/sheets/sheets";
import { NextCard } from "./NextCard";

const EAT_IF_UNWELL = "Water is fine, and do eat if you feel unwell.";

export function Pricks({ next: { state, dueMs, meal } }: { next: PrickStep }) {
  const open = useOpenSheet();
  const { nowMs, zone } = useClock();
  const attempt = useAttempt();
  const toast = useToast();
  const low = useRecentLow();

  async function waveOff() {
    await setUnmeasured(meal.id, true);
    toast("No more finger pricks for this meal.", { undo: () => setUnmeasured(meal.id, false) });
  }

  const isBaseline = state === "baseline";
  const action = (
    <>
      <Button icon={addOutline} onClick={() => open({ sheet: "reading", at: isBaseline ? meal.eatenAt : undefined })}>
        {isBaseline ? "Add reading from before the meal" : "Add reading"}
      </Button>
      <Button kind="quiet" onClick={() => attempt(waveOff())}>
        Not measuring this one
      </Button>
    </>
  );

  if (state === "missed") {
    return (
      <NextCard title="A finger prick is missing" action={action}>
        <p>If you took it, add it with its time. If not, save your strips: this meal cannot be rated.</p>
      </NextCard>
    );
  }
  const waitMin = Math.ceil((dueMs[0]! - nowMs) / MINUTE_MS);
  const countdown = waitMin > 0 ? `Measure in ${counted(waitMin, "minute")}` : "Measure now";
  return (
    <NextCard title={isBaseline ? "Enter your starting value" : countdown} action={action}>
      {isBaseline ? (
        <p>The reading that you took just before the first bite, at {formatTime(meal.eatenAt, zone)}.</p>
      ) : (
        <>
          <MeasuringTimes timesMs={dueMs} />
          {!low && (
            <p className="detail">
              Eat nothing until {formatTime(windowEndMs(Date.parse(meal.eatenAt)), zone)}. {EAT_IF_UNWELL}
            </p>
          )}
        </>
      )}
    </NextCard>
  );
}

export function Pause({ next: { meal, untilMs, why } }: { next: PauseStep }) {
  const open = useOpenSheet();
  const attempt = useAttempt();
  const until = formatTime(untilMs, useClock().zone);
  const low = useRecentLow();

  async function measure() {
    if (meal.isUnmeasured) await setUnmeasured(meal.id, false);
    else open({ sheet: "reading", at: meal.eatenAt });
  }

  // No rating is worth going without food then.
  if (low) return <NextCard title="Log whatever you eat or drink" />;
  switch (why) {
    case "counts":
      return (
        <NextCard title={`Wait until ${until} to eat again`}>
          <p>Then this meal can be rated. {EAT_IF_UNWELL}</p>
        </NextCard>
      );
    case "spoilt":
      return (
        <NextCard title={`A meal counts again from ${until}`}>
          <p>Your last two were less than two hours apart, so neither is rated. It was right to log both.</p>
        </NextCard>
      );
    case "unmeasured":
      return (
        <NextCard title="No finger pricks for this meal">
          <p>
            A meal counts again from {until}.{" "}
            <button type="button" className="link" onClick={() => attempt(measure())}>
              Measure this one anyway
            </button>
          </p>
        </NextCard>
      );
  }
}
