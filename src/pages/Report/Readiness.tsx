import { usePatient } from "../../data/account/patient";
import { useClock } from "../../data/clock";
import { weekdayAndDate } from "../../data/format/dates";
import { counted } from "../../data/format/words";
import type { TestProgress } from "../../data/glucose/currentTest";
import { MIN_EVALUABLE_MEALS, TEST_DAYS } from "../../data/glucose/rules/phase";
import { leftOutReasons } from "../../data/report/text/findings";
import { addDays } from "../../data/time/calendar";
import { Button } from "../parts/controls/Button";
import { Cell, Group } from "../parts/controls/Group";
import { Notice, Problem } from "../parts/controls/States";
import { ImportButton } from "../parts/glucose/ImportButton";
import { useMakeReport } from "./useMakeReport";

/** What the report still lacks, or the way to make it. */
export function Readiness({ progress }: { progress: TestProgress }) {
  const { obstacles, missing, evaluableMeals, mealsForImport } = progress;
  const { today } = useClock();
  const { make, isMaking, problem } = useMakeReport();
  const report = usePatient().reports.length > 0 ? "new report" : "report";
  const unrated = leftOutReasons(obstacles);

  return (
    <>
      <div className="stack tight">
        <h2 className="headline">{missing.nothing ? `Ready for your ${report}` : `Your ${report} is not ready yet`}</h2>
        <p>It will rank your meals, suggest foods, and give you a PDF for your doctor.</p>
      </div>
      <Group
        title={missing.nothing ? "What you have" : "What is still missing"}
        note={unrated && `Not rated so far: ${unrated}.`}
      >
        <Cell>
          <div>
            <strong>{missing.days > 0 ? counted(missing.days, "more day") : `✓ ${TEST_DAYS} days`}</strong>
            {missing.days > 0 && (
              <p className="detail">
                {progress.hasBegun
                  ? `You can finish on ${weekdayAndDate(addDays(today, missing.days))}.`
                  : "They begin once you can measure."}
              </p>
            )}
          </div>
        </Cell>
        <Cell>
          <div>
            <strong>
              {missing.meals > 0 ? counted(missing.meals, "more rated meal") : `✓ ${evaluableMeals} rated meals`}
            </strong>
            <p className="detail">
              {missing.meals > 0
                ? `You have ${evaluableMeals} of ${MIN_EVALUABLE_MEALS}. Meals keep counting after day ${TEST_DAYS}.`
                : "More meals, and the same meal twice, make the advice firmer."}
            </p>
          </div>
        </Cell>
      </Group>
      {mealsForImport > 0 && (
        <Notice title={`${counted(mealsForImport, "meal is", "meals are")} waiting for readings`}>
          <p>Import your sensor&apos;s file{missing.nothing && " first"}, so that they can count.</p>
          <ImportButton kind={missing.nothing ? "secondary" : "primary"} />
        </Notice>
      )}
      {missing.nothing && (
        <div className="stack tight">
          <Button onClick={make}>{isMaking ? "Making your report…" : "Finish and make my report"}</Button>
          <Problem>{problem}</Problem>
        </div>
      )}
    </>
  );
}
