import * as m from "#messages";
import { usePhase, useTestProgress } from "../../data/glucose/currentTest";
import { MIN_EVALUABLE_MEALS, TEST_DAYS } from "../../data/glucose/rules/phase";
import { Sentence } from "../parts/controls/Sentence";

type TallyMessage = (values: { count: number; boldCount: string }) => string;

const ratedOfNeeded: TallyMessage = (values) =>
  m.home_meals_rated_of_needed({ ...values, needed: MIN_EVALUABLE_MEALS });

const Tally = ({ count, message }: { count: number; message: TallyMessage }) => (
  <p>
    <Sentence message={(marks) => message({ ...marks, count })} values={{ boldCount: <strong>{count}</strong> }} />
  </p>
);

/** Where the patient stands in the test. */
export function Standing() {
  const { phase, testDay } = usePhase();
  const progress = useTestProgress();
  if (progress?.hasBegun === false) return <h2 className="headline">{m.home_test_not_begun()}</h2>;

  const [phaseName, headline] =
    phase === "test"
      ? [m.home_phase_test(), m.home_test_day({ day: testDay, days: TEST_DAYS })]
      : [m.home_phase_evaluation(), m.home_test_days_done({ days: TEST_DAYS })];

  return (
    <section className="stack tight" aria-label={m.home_test_progress_label()}>
      <div>
        <p className="detail">{phaseName}</p>
        <h2 className="headline">{headline}</h2>
      </div>
      <div className="days" aria-hidden="true">
        {Array.from({ length: TEST_DAYS }, (_, index) => (
          <span key={index} className={index < testDay ? "reached" : undefined} />
        ))}
      </div>
      {progress && (
        <div className="tally">
          <Tally
            count={progress.evaluableMeals}
            message={progress.missing.meals > 0 ? ratedOfNeeded : m.home_meals_rated}
          />
          {progress.waitingMeals > 0 && <Tally count={progress.waitingMeals} message={m.home_meals_waiting} />}
          {progress.obstacles.overlap > 0 && (
            <Tally count={progress.obstacles.overlap} message={m.home_meals_too_close} />
          )}
        </div>
      )}
    </section>
  );
}
