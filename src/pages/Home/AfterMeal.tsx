import * as m from "#messages";
import { addOutline } from "ionicons/icons";
import { useClock } from "../../data/clock";
import { formatTime } from "../../data/format/dates";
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

export function Pricks({ next: { state, dueMs, meal } }: { next: PrickStep }) {
  const open = useOpenSheet();
  const { nowMs, zone } = useClock();
  const attempt = useAttempt();
  const toast = useToast();
  const low = useRecentLow();

  async function waveOff() {
    await setUnmeasured(meal.id, true);
    toast(m.prick_skip_meal_done(), { undo: () => setUnmeasured(meal.id, false) });
  }

  const isBaseline = state === "baseline";
  const action = (
    <>
      <Button icon={addOutline} onClick={() => open({ sheet: "reading", at: isBaseline ? meal.eatenAt : undefined })}>
        {isBaseline ? m.prick_add_baseline() : m.reading_add_button()}
      </Button>
      <Button kind="quiet" onClick={() => attempt(waveOff())}>
        {m.prick_skip_meal()}
      </Button>
    </>
  );

  if (state === "missed") {
    return (
      <NextCard title={m.prick_missed_title()} action={action}>
        <p>{m.prick_missed_advice()}</p>
      </NextCard>
    );
  }
  const waitMin = Math.ceil((dueMs[0]! - nowMs) / MINUTE_MS);
  const countdown = waitMin > 0 ? m.prick_due_in({ minutes: waitMin }) : m.prick_due_now();
  return (
    <NextCard title={isBaseline ? m.prick_baseline_title() : countdown} action={action}>
      {isBaseline ? (
        <p>{m.prick_baseline_hint({ time: formatTime(meal.eatenAt, zone) })}</p>
      ) : (
        <>
          <MeasuringTimes timesMs={dueMs} />
          {!low && (
            <p className="detail">
              {m.pause_eat_nothing_until({ time: formatTime(windowEndMs(Date.parse(meal.eatenAt)), zone) })}{" "}
              {m.pause_eat_if_unwell()}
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
  const time = formatTime(untilMs, useClock().zone);
  const low = useRecentLow();

  async function measure() {
    if (meal.isUnmeasured) await setUnmeasured(meal.id, false);
    else open({ sheet: "reading", at: meal.eatenAt });
  }

  // No rating is worth going without food then.
  if (low) return <NextCard title={m.pause_after_low()} />;
  switch (why) {
    case "counts":
      return (
        <NextCard title={m.pause_wait_title({ time })}>
          <p>
            {m.pause_wait_reason()} {m.pause_eat_if_unwell()}
          </p>
        </NextCard>
      );
    case "spoilt":
      return (
        <NextCard title={m.pause_overlap_title({ time })}>
          <p>{m.pause_overlap_reason()}</p>
        </NextCard>
      );
    case "unmeasured":
      return (
        <NextCard title={m.pause_unmeasured_title()}>
          <p>
            {m.pause_unmeasured_hint({ time })}{" "}
            <button type="button" className="link" onClick={() => attempt(measure())}>
              {m.pause_measure_anyway()}
            </button>
          </p>
        </NextCard>
      );
  }
}
