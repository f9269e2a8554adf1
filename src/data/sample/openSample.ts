import { readClock } from "../clock";
import { makeReport } from "../reports";
import { Database } from "../store/database";
import { storeImport } from "../store/importedReadings";
import { databaseName, session } from "../store/session";
import { save, saveSingle } from "../store/write";
import { CONSENT_VERSION } from "../text/notices";
import { TEST_DAYS } from "../therapy/phase";
import { addDays, startOfDate, toInstant } from "../time/calendar";
import { generateDiary, SAMPLE_ANSWERS } from "./generateDiary";
import { storeSampleThread } from "./sampleThread";

/** Opens an invented patient whose test ended yesterday. Its report comes from the same code as anyone's. */
export async function openSample() {
  const { today, zone } = readClock();
  const start = addDays(today, -TEST_DAYS);
  const startedAt = toInstant(startOfDate(start, zone));
  const { meals, migraineDays, samples } = generateDiary(start, addDays(today, -1), zone);

  const db = new Database(databaseName(null));
  await db.delete({ disableAutoOpen: false });
  await db.atomically(async () => {
    await saveSingle(db, "consent", { consentAt: startedAt, wordingVersion: CONSENT_VERSION });
    await saveSingle(db, "history", { ...SAMPLE_ANSWERS, completedAt: startedAt });
    await saveSingle(db, "testStart", { date: start, earlier: [] });
    for (const meal of meals) await save(db, "meal", crypto.randomUUID(), meal);
    for (const day of migraineDays) await save(db, "migraineDay", day.date, day);
    await storeSampleThread(db, start, zone);
    await storeImport(db, { samples, offScaleDays: { low: [], high: [] } });
  });
  await makeReport(db);
  db.close();
  session.set({ email: null, userId: null, token: null });
}
