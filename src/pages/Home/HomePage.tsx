import * as m from "#messages";
import { flaskOutline, statsChartOutline, waterOutline } from "ionicons/icons";
import { usePatient } from "../../data/account/patient";
import { useClock } from "../../data/clock";
import { usePhase, useTestProgress } from "../../data/glucose/currentTest";
import { useRecentLow } from "../../data/glucose/lows";
import { isUrgent } from "../../data/glucose/rules/recentLow";
import { setAttackAside, useAttack } from "../../data/headache/attack";
import { lessonsStart } from "../../data/lessons/rules/lessons";
import { deferred } from "../parts/controls/deferred";
import { Below, List, Row } from "../parts/controls/Group";
import { Loading } from "../parts/controls/States";
import { LowAdvice } from "../parts/glucose/LowAdvice";
import { HeadacheBlock } from "../parts/headache/HeadacheBlock";
import { TabScreen } from "../parts/navigation/TabScreen";
import { AllergyNote } from "./AllergyNote";
import { DoctorNotes } from "./DoctorNotes";
import { DuringAttack } from "./DuringAttack";
import "./home.css";
import { LessonRow } from "./LessonRow";
import { NextInTest } from "./NextInTest";
import { RefusalNote } from "./RefusalNote";
import { Standing } from "./Standing";
import { WeekQuestion } from "./WeekQuestion";
import { Weeks } from "./Weeks";

const FirstDayOffer = deferred(() => import("./FirstDayOffer"), "FirstDayOffer");

export function HomePage() {
  const { testStart } = usePatient();
  const { report } = usePhase();
  const progress = useTestProgress();
  const { today } = useClock();
  const attack = useAttack();
  const low = useRecentLow();
  const isLowUrgent = low && isUrgent(low.state);
  const hasNextStep = Boolean(report ?? progress);
  if (attack?.isQuiet) {
    return (
      <TabScreen title={m.tab_home()} scrollKey="attack">
        {low && <LowAdvice low={low} />}
        <DuringAttack attack={attack} />
      </TabScreen>
    );
  }
  return (
    <TabScreen title={m.tab_home()}>
      {low && <LowAdvice low={low} />}
      {!isLowUrgent && (report ? <Weeks /> : <Standing />)}
      {!isLowUrgent && !report && (progress ? <NextInTest progress={progress} /> : <Loading />)}
      {/* All this waits for the next step, so that it never moves under a finger. */}
      {hasNextStep && (
        <>
          <HeadacheBlock date={today} title={m.home_headache_heading()}>
            {attack && <Row onClick={() => setAttackAside(false)}>{m.attack_quiet_home_button()}</Row>}
          </HeadacheBlock>
          <Below>
            <AllergyNote />
            <DoctorNotes>
              <WeekQuestion />
            </DoctorNotes>
            <RefusalNote />
            {today === lessonsStart(testStart) && <FirstDayOffer />}
            <List>
              {(progress?.device === "sensor" || progress?.device === "meter") && (
                <Row icon={flaskOutline} to="/home/test">
                  {m.home_link_test()}
                </Row>
              )}
              {report && (
                <Row icon={waterOutline} to="/home/glucose">
                  {m.glucose_screen_title()}
                </Row>
              )}
              <LessonRow />
              <Row icon={statsChartOutline} to="/home/progress">
                {m.home_link_progress()}
              </Row>
            </List>
          </Below>
        </>
      )}
    </TabScreen>
  );
}
