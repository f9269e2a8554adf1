import * as m from "#messages";
import { useIonRouter } from "@ionic/react";
import { usePatient } from "../../data/account/patient";
import { useClock } from "../../data/clock";
import { dateRange, formatTime, fullDate } from "../../data/format/dates";
import { usePhase, useTestProgress } from "../../data/glucose/currentTest";
import { dateOf } from "../../data/time/calendar";
import { Below, FirstFew, Group, Row } from "../parts/controls/Group";
import { Loading } from "../parts/controls/States";
import { TabScreen } from "../parts/navigation/TabScreen";
import { Readiness } from "./Readiness";
import { ReportView } from "./ReportView";
import { TestActions } from "./TestActions";

const REPORTS_SHOWN = 2;

function EarlierReports({ shownId }: { shownId: string | undefined }) {
  const earlier = usePatient().reports.filter(({ id }) => id !== shownId);
  const router = useIonRouter();
  const { zone } = useClock();
  if (earlier.length === 0) return null;
  return (
    <Group title={m.report_earlier_heading()}>
      <FirstFew items={earlier} count={REPORTS_SHOWN} moreLabel={m.report_earlier_more_label()}>
        {({ id, createdAt, testStart, testEnd }) => (
          <Row key={id} onClick={() => router.push(`/report/earlier/${id}`)}>
            <span>{dateRange(testStart, testEnd)}</span>
            <span className="detail">
              {m.report_earlier_made({
                date: fullDate(dateOf(Date.parse(createdAt), zone)),
                time: formatTime(createdAt, zone),
              })}
            </span>
          </Row>
        )}
      </FirstFew>
    </Group>
  );
}

export function ReportPage() {
  const { report } = usePhase();
  const progress = useTestProgress();
  const otherTests = (
    <>
      <TestActions />
      <Below>
        <EarlierReports shownId={report?.id} />
      </Below>
    </>
  );
  return (
    <TabScreen title={m.report_screen_title()} scrollKey={report?.id}>
      {report && <ReportView id={report.id}>{otherTests}</ReportView>}
      {!report && (progress ? <Readiness progress={progress} /> : <Loading />)}
      {!report && otherTests}
    </TabScreen>
  );
}
