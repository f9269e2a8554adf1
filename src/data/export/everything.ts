import type { Database } from "../store/database";
import { allEntries } from "../store/queries";
import { toInstant } from "../time/calendar";

const EXPORT_VERSION = 1;

/** All of one user's data, as the JSON export holds it. */
export function loadEverything(db: Database, email: string | null, nowMs: number) {
  return db.consistently(async () => ({
    format: "migraine-nutrition-therapy",
    version: EXPORT_VERSION,
    exportedAt: toInstant(nowMs),
    email,
    consent: await db.single("consent"),
    unit: (await db.single("unit"))?.unit ?? null,
    testStart: await db.single("testStart"),
    history: await db.single("history"),
    historyDraft: await db.single("historyDraft"),
    meals: (await allEntries(db, "meal")).sort((a, b) => a.eatenAt.localeCompare(b.eatenAt)),
    readings: await allEntries(db, "reading"),
    imports: await allEntries(db, "import"),
    migraineDays: await allEntries(db, "migraineDay"),
    reports: await allEntries(db, "report"),
    recommendations: await allEntries(db, "recommendation"),
  }));
}

export type Everything = Awaited<ReturnType<typeof loadEverything>>;
