import { NavContext } from "@ionic/react";
import { bookOutline, refreshOutline } from "ionicons/icons";
import { useContext } from "react";
import { restartTest } from "../../data/glucose/currentTest";
import { TEST_DAYS } from "../../data/glucose/rules/phase";
import { saveWeek } from "../../data/programme/programme";
import { PROGRAMME_WEEKS } from "../../data/schema/programmeVocabulary";
import { List, Row } from "../parts/controls/Group";
import { Lead } from "../parts/controls/Lead";
import { useAttempt } from "../parts/feedback/feedback";

export function WhatNext() {
  const { goBack } = useContext(NavContext);
  const attempt = useAttempt();
  const choose = (saving: Promise<unknown>) => void attempt(saving.then(() => goBack("/home")));
  return (
    <>
      <Lead above="After twelve weeks" title="How would you like to go on?">
        <p>Either way, this is a good time to take your report to your doctor.</p>
      </Lead>
      <List note="You can start a new test at any later time, from the Report tab.">
        <Row icon={bookOutline} onClick={() => choose(saveWeek(PROGRAMME_WEEKS, { isDiaryAlone: true }))}>
          <span>Keep the diary alone</span>
          <span className="detail">No measuring. My diet and your progress stay.</span>
        </Row>
        <Row icon={refreshOutline} onClick={() => choose(restartTest())}>
          <span>Start a new test</span>
          <span className="detail">
            {TEST_DAYS} more days of measuring, for advice on the way you eat now. My diet rests until its report, which
            roughly compares the two tests.
          </span>
        </Row>
      </List>
    </>
  );
}
