import * as m from "#messages";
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
      <Group title={m.diary_meals_heading()} note={hidesRatings && m.diary_ratings_hidden()}>
        {entries.length === 0 && <EmptyState title={m.diary_no_meals_title()}>{m.diary_no_meals_hint()}</EmptyState>}
        {entries.map((row) => (
          <MealRow key={row.entry.id} row={row} scale={scale} />
        ))}
        <Row icon={restaurantOutline} onClick={() => open({ sheet: "meal", day: place })}>
          {m.meal_log_button()}
        </Row>
      </Group>
      <HeadacheBlock key={date} date={date} title={m.diary_headache_heading()}>
        <Row icon={calendarOutline} to="/diary/calendar">
          {m.diary_calendar_link()}
        </Row>
      </HeadacheBlock>
      <Group title={m.readings_heading()}>
        <ReadingList key={date} readings={readings} offScale={offScale} />
        <Row icon={addOutline} onClick={() => open({ sheet: "reading", day: place })}>
          {m.reading_add_button()}
        </Row>
      </Group>
    </>
  );
}

export function DiaryPage() {
  const [date, setDate] = useChosenDay();
  const day = useDiaryDay(date);
  return (
    <TabScreen title={m.tab_diary()}>
      <DayPicker date={date} onChange={setDate} />
      {day ? <Day day={day} /> : <Loading />}
    </TabScreen>
  );
}
