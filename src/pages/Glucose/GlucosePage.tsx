import { addOutline } from "ionicons/icons";
import { useClock } from "../../data/clock";
import { useDiaryDay, useLastDayWithReadings } from "../../data/diary";
import { usePatient } from "../../data/patient";
import { weekdayAndYear } from "../../data/text/dates";
import { FileHelp } from "../parts/glucose/FileHelp";
import { ImportButton } from "../parts/glucose/ImportButton";
import { ReadingList } from "../parts/glucose/ReadingList";
import { useOpenSheet } from "../parts/shell/sheets";
import { TabScreen } from "../parts/shell/TabScreen";
import { Button } from "../parts/ui/Button";
import { DayPicker, useChosenDay } from "../parts/ui/DayPicker";
import { Below, Group, Row } from "../parts/ui/Group";
import { EmptyState, Loading } from "../parts/ui/States";
import { DayChart } from "./DayChart";
import { ImportList } from "./ImportList";

const HOW_TO_ADD = {
  sensor: "They appear when you import your sensor's file.",
  meter: "Add one from your meter.",
  none: "They appear once you have a sensor or a meter.",
};

function NoReadings({ earlier, onGoTo }: { earlier: string | null | undefined; onGoTo: (date: string) => void }) {
  const { today } = useClock();
  const { device } = usePatient();
  return (
    <>
      <EmptyState title="No readings on this day">
        {device ? HOW_TO_ADD[device] : "Import a sensor's file, or add a reading from a meter."}
      </EmptyState>
      {earlier && <Row onClick={() => onGoTo(earlier)}>Go to the readings of {weekdayAndYear(earlier, today)}</Row>}
    </>
  );
}

export function GlucosePage() {
  const [date, setDate] = useChosenDay();
  const day = useDiaryDay(date);
  const earlier = useLastDayWithReadings(date);
  const open = useOpenSheet();
  const { device } = usePatient();
  const hasReadings = day && day.readings.length + day.offScale.length > 0;
  return (
    <TabScreen title="Glucose">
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
          Add reading
        </Button>
        <ImportButton kind={device === "sensor" ? "primary" : "secondary"} />
      </div>
      {device !== "meter" && device !== "none" && <FileHelp />}
      {hasReadings && (
        <Group title="Readings">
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
