import * as m from "#messages";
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
import { ToTheDoctor } from "./ToTheDoctor";

export function WhatNext() {
  const { goBack } = useContext(NavContext);
  const attempt = useAttempt();
  const choose = (saving: Promise<unknown>) => void attempt(saving.then(() => goBack("/home")));
  return (
    <>
      <Lead above={m.week_next_above_title()} title={m.week_next_title()}>
        <p>{m.week_next_hint()}</p>
      </Lead>
      <List>
        <ToTheDoctor />
      </List>
      <List note={m.week_next_note()}>
        <Row icon={bookOutline} onClick={() => choose(saveWeek(PROGRAMME_WEEKS, { isDiaryAlone: true }))}>
          <span>{m.week_next_diary_button()}</span>
          <span className="detail">{m.week_next_diary_detail()}</span>
        </Row>
        <Row icon={refreshOutline} onClick={() => choose(restartTest())}>
          <span>{m.week_next_test_button()}</span>
          <span className="detail">{m.week_next_test_detail({ days: TEST_DAYS })}</span>
        </Row>
      </List>
    </>
  );
}
