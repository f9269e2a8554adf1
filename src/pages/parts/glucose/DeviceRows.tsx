import * as m from "#messages";
import { hourglassOutline, pulseOutline, waterOutline } from "ionicons/icons";
import { setDevice } from "../../../data/glucose/measuring";
import type { Device } from "../../../data/schema/measuring";
import { Row } from "../controls/Group";
import { useAttempt } from "../feedback/feedback";
import { useOpenSheet } from "../sheets/sheets";
import { useLateStart } from "./useLateStart";

/** The ways to measure, without the one that the patient has chosen already. */
export function DeviceRows({ chosen }: { chosen: Device | null }) {
  const open = useOpenSheet();
  const attempt = useAttempt();
  const offerIfUnmeasured = useLateStart();
  return (
    <>
      {chosen !== "sensor" && (
        <Row icon={pulseOutline} onClick={() => void attempt(setDevice("sensor").then(offerIfUnmeasured))}>
          {m.device_choose_sensor()}
        </Row>
      )}
      {chosen !== "meter" && (
        <Row icon={waterOutline} onClick={() => open({ sheet: "strips" })}>
          {m.device_choose_meter()}
        </Row>
      )}
      {chosen !== "none" && (
        <Row icon={hourglassOutline} onClick={() => void attempt(setDevice("none"))}>
          {m.device_choose_none()}
        </Row>
      )}
    </>
  );
}
