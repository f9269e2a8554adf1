import { plural } from "../../data/format/words";
import { usePhase, useTestProgress } from "../../data/glucose/currentTest";
import { MIN_EVALUABLE_MEALS, TEST_DAYS } from "../../data/glucose/rules/phase";

/** Where the patient stands in the test. */
export function Standing() {
  const { phase, testDay } = usePhase();
  const progress = useTestProgress();
  if (progress?.hasBegun === false) return <h2 className="headline">Your test starts when you can measure</h2>;

  const [phaseName, headline] =
    phase === "test"
      ? ["Test phase", `Test day ${testDay} of ${TEST_DAYS}`]
      : ["Evaluation phase", `Your ${TEST_DAYS} days are done`];

  return (
    <section className="stack tight" aria-label="Progress">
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
          <p>
            <strong>{progress.evaluableMeals}</strong> {plural(progress.evaluableMeals, "meal")} rated
            {progress.missing.meals > 0 && <span className="detail"> of {MIN_EVALUABLE_MEALS} needed</span>}
          </p>
          {progress.waitingMeals > 0 && (
            <p>
              <strong>{progress.waitingMeals}</strong> waiting for readings
            </p>
          )}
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
