import { addOutline } from "ionicons/icons";
import { useDiaryDay, useLastDayWithReadings, type DiaryDay } from "../../data/diary";
import { usePatient } from "../../data/patient";
import { toSample } from "../../data/schema/vocabulary";
import { formatTime, weekdayAndDate } from "../../data/text/dates";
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

/** A day of travel can be longer than 24 hours. It is drawn whole, on the clock of the place where it began. */
function DayChart({ day: { date, place, readings, meals } }: { day: DiaryDay }) {
  const { zone, mealTimesMs } = place;
  const samples = readings.map(toSample);
  const timesMs = [...mealTimesMs, samples[0]!.atMs, samples.at(-1)!.atMs];
  const ticks = [
    Math.min(startOfDate(date, zone), ...timesMs),
    ...["06:00", "12:00", "18:00"].map((time) => instantOfWallClock(`${date}T${time}`, zone)),
    Math.max(startOfDate(addDays(date, 1), zone), ...timesMs),
  ].map((atMs) => ({ atMs, label: formatTime(atMs, zone).replace(":00\u00a0", " ") }));
  return (
    <ChartFigure
      samples={samples}
      mealTimesMs={mealTimesMs}
      mealsText={capitalised(listed(meals.map((meal) => `${meal.type} at ${formatTime(meal.eatenAt, meal.zone)}`)))}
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
        <Button icon={addOutline} onClick={() => open({ sheet: "reading", day: day?.place })}>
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
