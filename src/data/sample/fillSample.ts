import * as m from "#messages";
import { CONSENT_VERSION } from "../account/rules/consent";
import { readClock } from "../clock";
import { adviceOutline } from "../diet/outline/advice";
import { changesToTry } from "../diet/outline/myDiet";
import { loadFoodContext } from "../food/context";
import { TEST_DAYS } from "../glucose/rules/phase";
import { intakeId } from "../medicine/rules/medicineDays";
import { HABITS, pickedHabit } from "../programme/text/habits";
import { pickedIfThen } from "../programme/text/ifThenPlans";
import { toPicked } from "../programme/text/pickedChange";
import { storeReport } from "../report/reports";
import type { History } from "../schema/history";
import type { DataOf, Kind } from "../schema/records";
import type { Database } from "../store/database";
import { storeImport } from "../store/importedReadings";
import { entryById } from "../store/queries";
import { addDays, instantOfWallClock, startOfDate, toInstant } from "../time/calendar";
import { generateDiary, SAMPLE_ANSWERS } from "./generateDiary";
import { storeSampleLessons } from "./sampleLessons";
import { storeSampleThread } from "./sampleThread";
import { SAMPLE_DAYS, sampleHeadaches, sampleWeeks } from "./sampleWeeks";

const ANSWERS: Omit<History, "completedAt"> = {
  ...SAMPLE_ANSWERS,
  birthDate: "1991-04-12",
  sex: "female",
  otherHeadacheDaysPerMonth: 3,
  acuteMeds: ["Sumatriptan", "Ibuprofen"],
  earlierPreventives: ["Propranolol"],
  contraception: "none",
  caffeineDrinksPerDay: 2,
};

const RECENT_MEAL_DAYS = 5;

/** An invented patient in week 9. Her reports and her changes come from the same code as anyone's. */
export async function fillSample(db: Database) {
  const clock = readClock();
  const { today, zone } = clock;
  const start = addDays(today, -SAMPLE_DAYS);
  const adviceFrom = addDays(start, TEST_DAYS);
  const updatedAt = toInstant(startOfDate(start, zone));
  const { meals, samples } = generateDiary(start, addDays(adviceFrom, -1), zone);
  const recent = generateDiary(addDays(today, -RECENT_MEAL_DAYS), addDays(today, -1), zone).meals;
  const { days, intakes } = sampleHeadaches(start);

  /** She never syncs, so her records need no outbox entries. */
  const put = <K extends Kind>(kind: K, entries: DataOf<K>[], idOf: (entry: DataOf<K>) => string = () => kind) =>
    db.records(kind).bulkPut(entries.map((data) => ({ id: idOf(data), updatedAt, deleted: false, data })));

  await db.atomically(async () => {
    await Promise.all([
      put("consent", [{ consentAt: updatedAt, wordingVersion: CONSENT_VERSION }]),
      put("history", [{ ...ANSWERS, name: m.sample_patient_name(), completedAt: updatedAt }]),
      put("testStart", [{ date: start, earlier: [] }]),
      put("meal", [...meals, ...recent], () => crypto.randomUUID()),
      put("migraineDay", days, ({ date }) => date),
      put("intake", intakes, intakeId),
      storeSampleLessons(db, start, zone),
      storeSampleThread(db, start, zone),
    ]);
    await storeImport(db, { samples });
    const firstId = await storeReport(db, {
      zone,
      today: adviceFrom,
      nowMs: instantOfWallClock(`${adviceFrom}T09:00`, zone),
    });

    const [report, foods] = await Promise.all([entryById(db, "report", firstId!), loadFoodContext(db)]);
    const [first, second] = changesToTry(adviceOutline(report!, foods)).map(({ change }) => toPicked(change));
    const habit = (id: string) => pickedHabit(HABITS.find((one) => one.id === id)!);
    const weeks = sampleWeeks(adviceFrom, [pickedIfThen("start/0/1"), first!, habit("waking-time"), second!]);
    await put("week", weeks, ({ number }) => String(number));
    await storeReport(db, clock, firstId);
  });
}
