import { useParams } from "react-router-dom";
import { BackButton } from "../parts/shell/Screen";
import { TabScreen } from "../parts/shell/TabScreen";
import { ReportView } from "./ReportView";

export function EarlierReportPage() {
  const { reportId = "" } = useParams();
  return (
    <TabScreen title="Earlier report" start={<BackButton to="/report" />}>
      <ReportView id={reportId} />
    </TabScreen>
  );
}
