import * as m from "#messages";
import { useState } from "react";
import { saveWeek, useChangeToday, type Programme } from "../../data/programme/programme";
import { weekAmong } from "../../data/programme/rules/weeks";
import { readOf } from "../../data/programme/text/reads";
import { themeOf } from "../../data/programme/text/themes";
import type { PickedChange } from "../../data/schema/programme";
import { Group, Row } from "../parts/controls/Group";
import { Lead } from "../parts/controls/Lead";
import { useAttempt } from "../parts/feedback/feedback";
import { IfThenPlan } from "./IfThenPlan";
import { InYourDiet } from "./InYourDiet";
import { OtherChanges } from "./OtherChanges";

interface Props {
  programme: Programme;
  /** For a patient who had picked already, and has had the read. */
  onPickedAgain?: () => void;
}

/** The week's theme, and its one change: an if-then plan, last week's again, or one from the diet or the lessons. */
export function PlanTheWeek({ programme, onPickedAgain }: Props) {
  const { week, weeks } = programme;
  const theme = themeOf(week)!;
  const attempt = useAttempt();
  const last = useChangeToday(weekAmong(weeks, week - 1)?.change ?? null);
  const [areOthersShown, setOthersShown] = useState(onPickedAgain !== undefined);
  const pick = (change: PickedChange) => void attempt(saveWeek(week, { change }).then(onPickedAgain));
  return (
    <>
      <Lead above={m.week_pick_above_title()} title={theme.title()}>
        {!onPickedAgain && readOf(theme).map((text) => <p key={text}>{text}</p>)}
      </Lead>
      {!onPickedAgain && <InYourDiet theme={theme} />}
      <IfThenPlan theme={theme} onMade={pick} />
      {last && !last.withdrawn && (
        <Group title={m.week_pick_same_heading()}>
          <Row onClick={() => pick(last.change)}>{last.sentence}</Row>
        </Group>
      )}
      {areOthersShown ? (
        <OtherChanges programme={programme} exceptId={last?.id} pick={pick} />
      ) : (
        <button type="button" className="link" onClick={() => setOthersShown(true)}>
          {m.theme_other_change()}
        </button>
      )}
    </>
  );
}
