import { usePatient } from "../../../data/account/patient";
import { useClock } from "../../../data/clock";
import { formatTime } from "../../../data/format/dates";
import type { RecentLow } from "../../../data/glucose/lows";
import { isUrgent } from "../../../data/glucose/rules/recentLow";
import { LOW_ADVICE } from "../../../data/glucose/text/lows";
import { meterDisplay } from "../../../data/glucose/text/measuring";
import { Button } from "../controls/Button";
import { useOpenSheet } from "../sheets/sheets";
import "./lowAdvice.css";

export function LowAdvice({ low: { state, latest } }: { low: RecentLow }) {
  const { title, cases, emergency } = LOW_ADVICE[state];
  const open = useOpenSheet();
  const [{ unit }, { zone }] = [usePatient(), useClock()];
  return (
    <section className="group low-advice" aria-label="Low glucose" data-urgent={isUrgent(state) || undefined}>
      <div className="cell">
        <h2 className="title">{title}</h2>
        <p className="spread detail">
          <span>
            {meterDisplay(latest, unit)} at {formatTime(latest.takenAt, latest.zone ?? zone)}
          </span>
          <button type="button" className="link" onClick={() => open({ sheet: "reading", edited: latest })}>
            Mistyped?
          </button>
        </p>
      </div>
      {cases.map(({ when, steps }) => (
        <div key={when} className="cell">
          <h3>{when}</h3>
          <ol className="bullets">
            {steps.map((step) => (
              <li key={step}>{step}</li>
            ))}
          </ol>
        </div>
      ))}
      {emergency && <p className="cell emergency">{emergency}</p>}
      {isUrgent(state) && (
        <div className="cell">
          <Button onClick={() => open({ sheet: "reading" })}>Add the next reading</Button>
        </div>
      )}
    </section>
  );
}
