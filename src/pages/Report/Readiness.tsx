import * as m from "#messages";
import { usePatient } from "../../data/account/patient";
import { useClock } from "../../data/clock";
import { weekdayAndDate } from "../../data/format/dates";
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
  const [ready, notReady] =
    usePatient().reports.length > 0
      ? [m.report_ready_title_new, m.report_not_ready_title_new]
      : [m.report_ready_title, m.report_not_ready_title];
  const unrated = leftOutReasons(obstacles);

  return (
    <>
      <div className="stack tight">
        <h2 className="headline">{missing.nothing ? ready() : notReady()}</h2>
        <p>{m.report_ready_preview()}</p>
      </div>
      <Group
        title={missing.nothing ? m.report_ready_have_heading() : m.report_ready_missing_heading()}
        note={unrated && m.report_ready_not_rated({ mealsByReason: unrated })}
      >
        <Cell>
          <div>
            <strong>
              {missing.days > 0
                ? m.report_ready_days_missing({ count: missing.days })
                : m.report_ready_days_done({ count: TEST_DAYS })}
            </strong>
            {missing.days > 0 && (
              <p className="detail">
                {progress.hasBegun
                  ? m.report_ready_finish_on({ date: weekdayAndDate(addDays(today, missing.days)) })
                  : m.report_ready_days_not_begun()}
              </p>
            )}
          </div>
        </Cell>
        <Cell>
          <div>
            <strong>
              {missing.meals > 0
                ? m.report_ready_meals_missing({ count: missing.meals })
                : m.report_ready_meals_done({ count: evaluableMeals })}
            </strong>
            <p className="detail">
              {missing.meals > 0
                ? m.report_ready_meals_so_far({
                    count: evaluableMeals,
                    needed: MIN_EVALUABLE_MEALS,
                    lastDay: TEST_DAYS,
                  })
                : m.report_ready_more_meals_help()}
            </p>
          </div>
        </Cell>
      </Group>
      {mealsForImport > 0 && (
        <Notice title={m.report_ready_waiting_title({ count: mealsForImport })}>
          <p>{missing.nothing ? m.report_ready_import_first() : m.report_ready_import()}</p>
          <ImportButton kind={missing.nothing ? "secondary" : "primary"} />
        </Notice>
      )}
      {missing.nothing && (
        <div className="stack tight">
          <Button onClick={make}>{isMaking ? m.report_make_busy() : m.report_make_button()}</Button>
          <Problem>{problem}</Problem>
        </div>
      )}
    </>
  );
}
