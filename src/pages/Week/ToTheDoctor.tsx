import * as m from "#messages";
import { documentTextOutline, schoolOutline } from "ionicons/icons";
import { Row } from "../parts/controls/Group";

export const DOCTOR_LESSON = "/home/lessons/seeing-your-doctor";

/** The rows that prepare a visit. */
export const ToTheDoctor = () => (
  <>
    <Row icon={schoolOutline} to={DOCTOR_LESSON}>
      {m.theme_lesson_doctor()}
    </Row>
    <Row icon={documentTextOutline} to="/report">
      {m.theme_report_link()}
    </Row>
  </>
);
