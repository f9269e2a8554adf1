import { useIonRouter } from "@ionic/react";
import { usePhase, useTestProgress } from "../../data/currentTest";
import { usePatient } from "../../data/patient";
import { formatTime, useClock } from "../../data/clock";
import { dateOf } from "../../data/therapy/calendar";
import { dateRange, fullDate } from "../../data/therapy/wording/basics";
import { FirstFew, Group, Row } from "../parts/Group";
import { Loading } from "../parts/States";
import { TabScreen } from "../parts/TabScreen";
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
    <Group title="Earlier reports">
      <FirstFew items={earlier} count={REPORTS_SHOWN} moreLabel="Older reports">
        {({ id, createdAt, testStart, testEnd }) => (
          <Row key={id} onClick={() => router.push(`/report/earlier/${id}`)}>
            <span>{dateRange(testStart, testEnd)}</span>
            <span className="detail">
              Made {fullDate(dateOf(Date.parse(createdAt), zone))} at {formatTime(createdAt, zone)}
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
  return (
    <TabScreen title="Report" scrollKey={report?.id}>
      {report && <ReportView id={report.id} />}
      {!report && (progress ? <Readiness progress={progress} /> : <Loading />)}
      <TestActions />
      <EarlierReports shownId={report?.id} />
    </TabScreen>
  );
}
