import * as m from "#messages";
import { addOutline } from "ionicons/icons";
import { usePatient } from "../../data/account/patient";
import { useClock } from "../../data/clock";
import { useDiaryDay, useLastDayWithReadings } from "../../data/diary/diary";
import { weekdayAndYear } from "../../data/format/dates";
import { Button } from "../parts/controls/Button";
import { DayPicker, useChosenDay } from "../parts/controls/DayPicker";
import { Below, Group, Row } from "../parts/controls/Group";
import { EmptyState, Loading } from "../parts/controls/States";
import { FileHelp } from "../parts/glucose/FileHelp";
import { ImportButton } from "../parts/glucose/ImportButton";
import { ReadingList } from "../parts/glucose/ReadingList";
import { BackButton } from "../parts/navigation/Screen";
import { TabScreen } from "../parts/navigation/TabScreen";
import { useOpenSheet } from "../parts/sheets/sheets";
import { DayChart } from "./DayChart";
import { ImportList } from "./ImportList";

const HOW_TO_ADD = {
  sensor: m.glucose_empty_hint_sensor,
  meter: m.glucose_empty_hint_meter,
  none: m.glucose_empty_hint_no_device,
};

function NoReadings({ earlier, onGoTo }: { earlier: string | null | undefined; onGoTo: (date: string) => void }) {
  const { today } = useClock();
  const { device } = usePatient();
  return (
    <>
      <EmptyState title={m.glucose_empty_title()}>
        {device ? HOW_TO_ADD[device]() : m.glucose_empty_hint_undecided()}
      </EmptyState>
      {earlier && (
        <Row onClick={() => onGoTo(earlier)}>
          {m.glucose_go_to_earlier_day({ date: weekdayAndYear(earlier, today) })}
        </Row>
      )}
    </>
  );
}

/** `backTo` is for the months in which it has no tab. */
export function GlucosePage({ backTo }: { backTo?: string }) {
  const [date, setDate] = useChosenDay();
  const day = useDiaryDay(date);
  const earlier = useLastDayWithReadings(date);
  const open = useOpenSheet();
  const { device } = usePatient();
  const hasReadings = day && day.readings.length + day.offScale.length > 0;
  return (
    <TabScreen title={m.glucose_screen_title()} start={backTo && <BackButton to={backTo} />}>
      <DayPicker date={date} onChange={setDate} />
      {!day && <Loading />}
      {day && day.readings.length > 0 && (
        <Group>
          <DayChart day={day} />
        </Group>
      )}
      {day && !hasReadings && (
        <Group>
          <NoReadings earlier={earlier} onGoTo={setDate} />
        </Group>
      )}
      <div className="side-by-side">
        <Button
          kind={device === "sensor" ? "secondary" : "primary"}
          icon={addOutline}
          onClick={() => open({ sheet: "reading", day: day?.place })}
        >
          {m.reading_add_button()}
        </Button>
        <ImportButton kind={device === "sensor" ? "primary" : "secondary"} />
      </div>
      {device !== "meter" && device !== "none" && <FileHelp />}
      {hasReadings && (
        <Group title={m.readings_heading()}>
          <ReadingList key={day.date} readings={day.readings} offScale={day.offScale} />
        </Group>
      )}
      {day && (
        <Below>
          <ImportList />
        </Below>
      )}
    </TabScreen>
  );
}
