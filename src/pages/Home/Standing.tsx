import { usePhase, useTestProgress } from "../../data/currentTest";
import { dateRange } from "../../data/text/dates";
import { plural } from "../../data/text/words";
import { MIN_EVALUABLE_MEALS, TEST_DAYS, type TestPhase } from "../../data/therapy/phase";

const PHASE_NAMES: Record<TestPhase, string> = {
  test: "Test phase",
  evaluation: "Evaluation phase",
  recommendation: "Recommendation phase",
};

/** Where the patient stands in the test. */
export function Standing() {
  const { phase, testDay, report } = usePhase();
  const progress = useTestProgress();
  const headline = {
    test: `Test day ${testDay} of ${TEST_DAYS}`,
    evaluation: `Your ${TEST_DAYS} days are done`,
    recommendation: "Your results are in",
  }[phase];

  return (
    <section className="stack tight" aria-label="Progress">
      <div>
        <p className="detail">{PHASE_NAMES[phase]}</p>
        <h2 className="headline">{headline}</h2>
      </div>
      <div className="days" aria-hidden="true">
        {Array.from({ length: TEST_DAYS }, (_, index) => (
          <span key={index} className={index < testDay ? "reached" : undefined} />
        ))}
      </div>
      {report && <p className="detail">From your test of {dateRange(report.testStart, report.testEnd)}.</p>}
      {!report && progress && (
        <div className="tally">
          <p>
            <strong>{progress.evaluableMeals}</strong> {plural(progress.evaluableMeals, "meal")} evaluated
            {progress.missing.meals > 0 && <span className="detail"> of {MIN_EVALUABLE_MEALS} needed</span>}
          </p>
          <p>
            <strong>{progress.waitingMeals}</strong> waiting for readings
          </p>
          {progress.obstacles.overlap > 0 && (
            <p>
              <strong>{progress.obstacles.overlap}</strong> too close to another meal to count
            </p>
          )}
        </div>
      )}
    </section>
  );
}
