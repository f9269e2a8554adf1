import * as m from "#messages";
import { useMemo, type ReactNode } from "react";
import { useReport } from "../../data/account/patient";
import { useMarks } from "../../data/diet/marks";
import { useFoodContext } from "../../data/food/foods";
import { reportOutline, type Outline } from "../../data/report/outline/outline";
import { Button } from "../parts/controls/Button";
import { Below, Group } from "../parts/controls/Group";
import { Loading, Notice, ReportNotFound } from "../parts/controls/States";
import { RatedMeals } from "../parts/meals/RatedMeals";
import { Advice } from "./Advice";
import { Comparison, Details } from "./Details";
import { HeadacheDays } from "./HeadacheDays";
import "./report.css";
import { ReportActions } from "./ReportActions";
import { TestFinding } from "./TestFinding";

function FollowUps({ points }: Outline["followUps"]) {
  if (points.length === 0) return null;
  return (
    <Notice title={m.report_follow_ups_notice_title()}>
      {points.map((point) => (
        <p key={point}>{point}</p>
      ))}
    </Notice>
  );
}

interface Props {
  id: string;
  /** For a screen that can show any report. Without it, this is the current one. */
  onShow?: (id: string) => void;
  /** Goes before the long list of meals. */
  children: ReactNode;
}

/** Draws the report's outline, as the PDF does. */
export function ReportView({ id, onShow, children }: Props) {
  const report = useReport(id);
  const foods = useFoodContext();
  const marks = useMarks();
  const outline = useMemo(
    () => foods && marks && report && reportOutline(report, foods, marks),
    [report, foods, marks],
  );
  if (report === null) return <ReportNotFound />;
  if (!outline || report?.id !== id) return <Loading />;
  const { highStarts } = outline.ranked;
  return (
    <>
      <TestFinding test={outline.test} ranked={outline.ranked} />
      <div className="stack tight">
        <ReportActions key={id} id={id} outline={outline} onShow={onShow} />
        {!onShow && (
          <Button kind="secondary" routerLink="/report/diet">
            {m.report_my_diet_button()}
          </Button>
        )}
      </div>
      <FollowUps {...outline.followUps} />
      {outline.test.comparison && <Comparison {...outline.test.comparison} />}
      <Advice advice={outline.advice} />
      <Below>
        <HeadacheDays {...outline.headaches} />
        <Details outline={outline} />
        {children}
        <Group title={outline.ranked.heading} note={outline.ranked.note}>
          <RatedMeals ranked={outline.ranked} meals={outline.ranked.meals} />
        </Group>
        {highStarts.meals.length > 0 && (
          <Group title={highStarts.heading} note={highStarts.note}>
            <RatedMeals ranked={outline.ranked} meals={highStarts.meals} />
          </Group>
        )}
        <p className="detail">
          {m.report_made_on({ date: outline.madeOn })} {outline.disclaimer}
        </p>
      </Below>
    </>
  );
}
