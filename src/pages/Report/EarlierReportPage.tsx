import * as m from "#messages";
import { NavContext, useIonRouter } from "@ionic/react";
import { trashOutline } from "ionicons/icons";
import { useContext } from "react";
import { useParams } from "react-router-dom";
import { usePatient } from "../../data/account/patient";
import { deleteReport } from "../../data/report/reports";
import { Button } from "../parts/controls/Button";
import { useAttempt, useToast } from "../parts/feedback/feedback";
import { BackButton } from "../parts/navigation/Screen";
import { TabScreen } from "../parts/navigation/TabScreen";
import { ReportView } from "./ReportView";

export function EarlierReportPage() {
  const { reportId = "" } = useParams();
  const { reports, testStart } = usePatient();
  const router = useIonRouter();
  const { goBack } = useContext(NavContext);
  const attempt = useAttempt();
  const toast = useToast();

  const isCurrent = (id: string) => reports.find((one) => one.id === id)?.testStart === testStart.date;
  const show = (id: string) =>
    isCurrent(id) ? goBack("/report") : router.push(`/report/earlier/${id}`, "none", "replace");

  async function remove() {
    const undo = await deleteReport(reportId);
    goBack("/report");
    toast(m.report_delete_done(), { undo });
  }

  return (
    <TabScreen title={m.report_earlier_screen_title()} start={<BackButton to="/report" />} scrollKey={reportId}>
      <ReportView id={reportId} onShow={show}>
        {/* My diet rests on the newest report, so that one stays. */}
        {reports[0]?.id !== reportId && (
          <Button kind="danger" icon={trashOutline} onClick={() => attempt(remove())}>
            {m.report_delete_button()}
          </Button>
        )}
      </ReportView>
    </TabScreen>
  );
}
