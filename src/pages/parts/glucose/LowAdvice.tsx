import * as m from "#messages";
import { usePatient } from "../../../data/account/patient";
import { useClock } from "../../../data/clock";
import { formatTime } from "../../../data/format/dates";
import type { RecentLow } from "../../../data/glucose/lows";
import { isUrgent, RECHECK_MIN, type LowState } from "../../../data/glucose/rules/recentLow";

import { meterDisplay } from "../../../data/glucose/text/measuring";
import { emergencyNumber } from "../../../data/headache/text/emergency";
import { Button } from "../controls/Button";
import { useOpenSheet } from "../sheets/sheets";
import "./lowAdvice.css";

const TITLES = {
  veryLow: m.low_title_very_low,
  stillLow: m.low_title_still_low,
  low: m.low_title_a_little_low,
  recovered: m.low_title_recovered,
};

/** Each case has a few short steps, as the reader may be shaky and confused. */
function casesOf(state: LowState) {
  const [sugar, recheck] = [m.low_step_sugar(), m.low_step_recheck({ minutes: RECHECK_MIN })];
  const withSymptoms = { when: m.low_if_symptoms(), steps: [sugar, recheck] };
  return {
    veryLow: [withSymptoms, { when: m.low_if_fine(), steps: [m.low_step_wash_hands()] }],
    stillLow: [
      { when: m.low_even_if_fine(), steps: [sugar, m.low_step_no_driving(), recheck, m.low_step_call_doctor()] },
    ],
    low: [withSymptoms],
    recovered: [{ when: m.low_if_was_unwell(), steps: [m.low_step_call_doctor()] }],
  }[state];
}

export function LowAdvice({ low: { state, latest } }: { low: RecentLow }) {
  const open = useOpenSheet();
  const [{ unit }, { zone }] = [usePatient(), useClock()];
  return (
    <section className="group low-advice" aria-label={m.low_advice_label()} data-urgent={isUrgent(state) || undefined}>
      <div className="cell">
        <h2 className="title">{TITLES[state]()}</h2>
        <p className="spread detail">
          <span>
            {m.low_reading_at({
              reading: meterDisplay(latest, unit),
              time: formatTime(latest.takenAt, latest.zone ?? zone),
            })}
          </span>
          <button type="button" className="link" onClick={() => open({ sheet: "reading", edited: latest })}>
            {m.low_correct_reading()}
          </button>
        </p>
      </div>
      {casesOf(state).map(({ when, steps }) => (
        <div key={when} className="cell">
          <h3>{when}</h3>
          <ol className="bullets">
            {steps.map((step) => (
              <li key={step}>{step}</li>
            ))}
          </ol>
        </div>
      ))}
      {state !== "recovered" && (
        <p className="cell emergency">
          {m.low_emergency()} {emergencyNumber()}
        </p>
      )}
      {isUrgent(state) && (
        <div className="cell">
          <Button onClick={() => open({ sheet: "reading" })}>{m.low_add_next_reading()}</Button>
        </div>
      )}
    </section>
  );
}
