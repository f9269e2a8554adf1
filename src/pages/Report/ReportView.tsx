import * as m from "#messages";
import { useMemo, type ReactNode } from "react";
import { useReport } from "../../data/account/patient";
import { useFindings } from "../../data/diet/findings";
import { useMarks } from "../../data/diet/marks";
import { adviceOutline } from "../../data/diet/outline/advice";
import { useFoodContext } from "../../data/food/foods";
import { reportOutline, type Outline } from "../../data/report/outline/outline";
import { Below, Group } from "../parts/controls/Group";
import { Lead } from "../parts/controls/Lead";
import { Loading, Notice, ReportNotFound } from "../parts/controls/States";
import { Findings } from "../parts/diet/Findings";
import { TabLink } from "../parts/navigation/TabLink";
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
  children: ReactNode;
}

/** Draws the report's outline, as the PDF does. */
export function ReportView({ id, onShow, children }: Props) {
  const report = useReport(id);
  const foods = useFoodContext();
  const marks = useMarks();
  const findings = useFindings(foods && marks && report && adviceOutline(report, foods, marks));
  const makeOutline = useMemo(
    () => foods && marks && report && findings && (() => reportOutline(report, foods, marks, findings)),
    [report, foods, marks, findings],
  );
  const outline = useMemo(() => makeOutline?.(), [makeOutline]);
  if (report === null) return <ReportNotFound />;
  if (!makeOutline || !outline || !findings || report?.id !== id) return <Loading />;
  return (
    <>
      <Lead above={outline.test.title} title={m.finding_heading()}>
        {outline.test.shortfall && <p>{outline.test.shortfall}</p>}
        {findings.length > 0 && (
          <Group>
            <Findings findings={findings} />
          </Group>
        )}
        {!onShow && (
          <TabLink tab="diet" kind="secondary">
            {m.report_my_diet_button()}
          </TabLink>
        )}
        <ReportActions key={id} id={id} outline={outline} makeOutline={makeOutline} onShow={onShow} />
      </Lead>
      <FollowUps {...outline.followUps} />
      <TestFinding id={id} test={outline.test} ranked={outline.ranked} />
      {outline.test.comparison && <Comparison {...outline.test.comparison} />}
      <Below>
        <Advice advice={outline.advice} />
        <HeadacheDays {...outline.headaches} />
        <Details outline={outline} />
        {children}
        <p className="detail">
          {m.report_made_on({ date: outline.madeOn })} {outline.disclaimer}
        </p>
      </Below>
    </>
  );
}
