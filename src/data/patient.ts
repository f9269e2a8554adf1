import { createContext, useContext } from "react";
import { readClock } from "./clock";
import type { Answers, HistoryDraft } from "./schema/history";
import type { Unit } from "./schema/units";
import type { Database } from "./store/database";
import { reportSummaries, unitInUse } from "./store/queries";
import { currentDb, session, useQuery } from "./store/session";
import { remove, saveSingle } from "./store/write";
import { CONSENT_VERSION } from "./text/notices";
import { exclusionsOf } from "./therapy/phase";
import { dateOf, toInstant } from "./time/calendar";

export async function loadPatient(db: Database) {
  const [consent, history, testStart, unit, measuring, reports, programme, caughtUp] = await Promise.all([
    db.single("consent"),
    db.single("history"),
    db.single("testStart"),
    unitInUse(db),
    db.single("measuring"),
    reportSummaries(db),
    db.single("programme"),
    db.syncState.get("caughtUp"),
  ]);
  const oldest = reports.at(-1);
  const firstReportOn = oldest ? dateOf(Date.parse(oldest.createdAt), readClock().zone) : null;
  const email = session.get()?.email ?? null;
  return {
    email,
    // A new phone must finish its first pull, or a returning patient would be treated as new.
    isCaughtUp: email === null || caughtUp !== undefined,
    hasConsented: consent !== null && consent.wordingVersion >= CONSENT_VERSION,
    history,
    testStart,
    unit: unit ?? "mgdl",
    device: measuring?.device,
    strips: measuring?.strips,
    reports,
    programme: { start: programme?.start ?? firstReportOn },
  };
}

export type StoredPatient = Awaited<ReturnType<typeof loadPatient>>;

/** A patient whose test has begun. The sample patient has no address. */
export type Patient = StoredPatient & { [K in "history" | "testStart"]: NonNullable<StoredPatient[K]> };

export const useStoredPatient = () => useQuery((db) => db.consistently(() => loadPatient(db)), []);

export const PatientContext = createContext<Patient | null>(null);

export function usePatient() {
  const patient = useContext(PatientContext);
  if (!patient) throw new Error("This screen needs a patient whose test has begun.");
  return patient;
}

export const giveConsent = () =>
  saveSingle(currentDb(), "consent", { consentAt: toInstant(Date.now()), wordingVersion: CONSENT_VERSION });

export const setUnit = (unit: Unit) => saveSingle(currentDb(), "unit", { unit });

/** Until the patient has chosen a unit, the first one that they type is it. */
export async function adoptUnit(db: Database, unit: Unit) {
  if (!(await db.single("unit"))) await saveSingle(db, "unit", { unit });
}

/** Where the history form begins: a saved draft, else the submitted answers, else nothing. */
export const useHistoryDraft = () =>
  useQuery(async (db): Promise<HistoryDraft> => {
    return (await db.single("historyDraft")) ?? { step: 0, answers: (await db.single("history")) ?? {} };
  }, []);

export const saveHistoryDraft = (draft: HistoryDraft) => saveSingle(currentDb(), "historyDraft", draft);

/** `opened` holds the submitted answers that the form began with. */
export function submitHistory(answers: Answers, opened?: Partial<Answers>) {
  const db = currentDb();
  const { nowMs, today } = readClock();
  return db.atomically(async () => {
    const before = await db.single("history");
    const isSameBaseline = before && (opened ?? before).migraineDaysPerMonth === answers.migraineDaysPerMonth;
    const completedAt = isSameBaseline ? before.completedAt : toInstant(nowMs);
    await saveSingle(db, "history", { ...answers, completedAt }, opened);
    if (await db.single("historyDraft")) await remove(db, "historyDraft", "historyDraft");
    if (exclusionsOf(answers).length === 0 && !(await db.single("testStart"))) {
      await saveSingle(db, "testStart", { date: today, earlier: [] });
    }
  });
}
