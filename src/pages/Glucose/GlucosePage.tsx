import { addOutline } from "ionicons/icons";
import { useClock } from "../../data/clock";
import { useDiaryDay, useLastDayWithReadings, type DiaryDay } from "../../data/diary";
import { usePatient } from "../../data/patient";
import { toSample } from "../../data/schema/vocabulary";
import { formatTime, formatTimeOfDay, weekdayAndDate } from "../../data/text/dates";
import { capitalised, listed } from "../../data/text/words";
import { addDays, instantOfWallClock, startOfDate } from "../../data/time/calendar";
import { ChartFigure } from "../parts/glucose/ChartFigure";
import { FileHelp } from "../parts/glucose/FileHelp";
import { ImportButton } from "../parts/glucose/ImportButton";
import { ReadingList } from "../parts/glucose/ReadingList";
import { useSheets } from "../parts/shell/sheets";
import { TabScreen } from "../parts/shell/TabScreen";
import { Button } from "../parts/ui/Button";
import { DayPicker, useChosenDay } from "../parts/ui/DayPicker";
import { Group, Row } from "../parts/ui/Group";
import { EmptyState, Loading } from "../parts/ui/States";
import { ImportList } from "./ImportList";

function DayChart({ day: { date, readings, meals } }: { day: DiaryDay }) {
  const { zone } = useClock();
  const tick = (atMs: number, time: string) => ({ atMs, label: formatTimeOfDay(time).replace(":00\u00a0", " ") });
  const ticks = [
    ...["00:00", "06:00", "12:00", "18:00"].map((time) => tick(instantOfWallClock(`${date}T${time}`, zone), time)),
    tick(startOfDate(addDays(date, 1), zone), "00:00"),
  ];
  return (
    <ChartFigure
      samples={readings.map(toSample)}
      mealTimesMs={meals.map(({ eatenAt }) => Date.parse(eatenAt))}
      mealsText={capitalised(listed(meals.map(({ type, eatenAt }) => `${type} at ${formatTime(eatenAt, zone)}`)))}
      ticks={ticks}
      unit={usePatient().unit}
    />
  );
}

function NoReadings({ date, onGoTo }: { date: string; onGoTo: (date: string) => void }) {
  const earlier = useLastDayWithReadings(date);
  return (
    <>
      <EmptyState title="No readings on this day">
        Add one from your meter, or import your sensor&apos;s file.
      </EmptyState>
      {earlier && <Row onClick={() => onGoTo(earlier)}>Go to the readings of {weekdayAndDate(earlier)}</Row>}
    </>
  );
}

export function GlucosePage() {
  const [date, setDate] = useChosenDay();
  const day = useDiaryDay(date);
  const { open } = useSheets();
  return (
    <TabScreen title="Glucose">
      <DayPicker date={date} onChange={setDate} />
      {day ? (
        <Group>
          {day.readings.length > 0 ? <DayChart day={day} /> : <NoReadings date={day.date} onGoTo={setDate} />}
        </Group>
      ) : (
        <Loading />
      )}
      <div className="side-by-side">
        <Button icon={addOutline} onClick={() => open({ sheet: "reading", date })}>
          Add reading
        </Button>
        <ImportButton kind="secondary" />
      </div>
      {day && day.readings.length > 0 && (
        <Group title="Readings">
          <ReadingList key={day.date} readings={day.readings} />
        </Group>
      )}
      <FileHelp />
      <ImportList />
    </TabScreen>
  );
}
