import { addOutline, calendarOutline, restaurantOutline } from "ionicons/icons";
import { usePatient } from "../../data/account/patient";
import { useDiaryDay, type DiaryDay } from "../../data/diary/diary";
import { sharedScale } from "../../data/meals/rules/curveScale";
import { DayPicker, useChosenDay } from "../parts/controls/DayPicker";
import { Group, Row } from "../parts/controls/Group";
import { EmptyState, Loading } from "../parts/controls/States";
import { ReadingList } from "../parts/glucose/ReadingList";
import { HeadacheBlock } from "../parts/headache/HeadacheBlock";
import { TabScreen } from "../parts/navigation/TabScreen";
import { useOpenSheet } from "../parts/sheets/sheets";
import { MealRow } from "./MealRow";

function Day({ day: { date, place, entries, meals, readings, offScale } }: { day: DiaryDay }) {
  const open = useOpenSheet();
  const scale = sharedScale(meals.flatMap(({ assessment }) => (assessment.evaluable ? [assessment] : [])));
  const isInTest = date >= usePatient().testStart.date;
  const hidesRatings = isInTest && meals.some((meal) => meal.assessment.evaluable && !meal.result);
  return (
    <>
      <Group
        title="Meals"
        note={
          hidesRatings && "Ratings appear with your report, so that they do not change what you eat during the test."
        }
      >
        {entries.length === 0 && (
          <EmptyState title="No meals on this day">Log everything that you eat and drink, except water.</EmptyState>
        )}
        {entries.map((row) => (
          <MealRow key={row.entry.id} row={row} scale={scale} />
        ))}
        <Row icon={restaurantOutline} onClick={() => open({ sheet: "meal", day: place })}>
          Log meal
        </Row>
      </Group>
      <HeadacheBlock key={date} date={date} title="Your head">
        <Row icon={calendarOutline} to="/diary/calendar">
          Calendar
        </Row>
      </HeadacheBlock>
      <Group title="Readings">
        <ReadingList key={date} readings={readings} offScale={offScale} />
        <Row icon={addOutline} onClick={() => open({ sheet: "reading", day: place })}>
          Add reading
        </Row>
      </Group>
    </>
  );
}

export function DiaryPage() {
  const [date, setDate] = useChosenDay();
  const day = useDiaryDay(date);
  return (
    <TabScreen title="Diary">
      <DayPicker date={date} onChange={setDate} />
      {day ? <Day day={day} /> : <Loading />}
    </TabScreen>
  );
}
