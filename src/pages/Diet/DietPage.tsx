import * as m from "#messages";
import { usePatient } from "../../data/account/patient";
import { useClock } from "../../data/clock";
import { useDiet } from "../../data/diet/diet";
import { useFindings } from "../../data/diet/findings";
import { useThisWeek } from "../../data/plan/plan";
import { weekOf } from "../../data/programme/rules/weeks";
import { Below, Disclosure, Group } from "../parts/controls/Group";
import { Notice } from "../parts/controls/States";
import { Findings } from "../parts/diet/Findings";
import { DietScreen } from "./DietScreen";
import { Plan } from "./Plan";
import { Tips } from "./Tips";

export function DietPage() {
  const advice = useDiet();
  const findings = useFindings(advice);
  const thisWeek = useThisWeek();
  const { today } = useClock();
  const madeOn = usePatient().reports[0]?.testEnd ?? today;
  // Once the findings are known, the day's dishes must not lie below them.
  const isNews = weekOf(madeOn, today) <= 2;
  return (
    <DietScreen title={m.diet_title()} start={null}>
      {advice && findings && thisWeek && (
        <>
          {findings.length > 0 && (
            <Group title={isNews ? m.finding_heading() : undefined}>
              {isNews ? (
                <Findings findings={findings} />
              ) : (
                <Disclosure label={m.finding_heading()}>
                  <Findings findings={findings} />
                </Disclosure>
              )}
            </Group>
          )}
          {advice.withheld ? <Notice>{advice.withheld}</Notice> : <Plan thisWeek={thisWeek} />}
          <Below>
            <Tips advice={advice} />
          </Below>
        </>
      )}
    </DietScreen>
  );
}
