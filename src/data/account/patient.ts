import { createContext, useContext } from "react";
import { readClock } from "../clock";
import { usualUnit } from "../format/locale";
import type { Unit } from "../schema/units";
import type { Database } from "../store/database";
import { entryById, unitInUse } from "../store/queries";
import { currentDb, session, useQuery } from "../store/session";
import { sharedQuery } from "../store/sharedQuery";
import { saveSingle } from "../store/write";
import { dateOf, toInstant } from "../time/calendar";
import { reportSummaries } from "./reportSummaries";
import { CONSENT_VERSION } from "./rules/consent";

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
    unit: unit ?? usualUnit(),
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

export const useReport = sharedQuery(async (db, id: string | null) => (id ? entryById(db, "report", id) : null));

export const giveConsent = () =>
  saveSingle(currentDb(), "consent", { consentAt: toInstant(Date.now()), wordingVersion: CONSENT_VERSION });

export const setUnit = (unit: Unit) => saveSingle(currentDb(), "unit", { unit });

/** Until the patient has chosen a unit, the first one that they type is it. */
export async function adoptUnit(db: Database, unit: Unit) {
  if (!(await db.single("unit"))) await saveSingle(db, "unit", { unit });
}
