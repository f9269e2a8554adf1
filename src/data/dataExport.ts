import { readClock } from "./clock";
import { shareFile } from "./device/files";
import { loadEverything } from "./export/everything";
import { jsonParts } from "./export/json";
import { currentDb, session } from "./store/session";

export async function exportData(format: "json" | "csv") {
  const { nowMs, zone, today } = readClock();
  const db = currentDb();
  const [write, type] =
    format === "json" ? [jsonParts, "application/json"] : [(await import("./export/csv")).csvParts, "text/csv"];
  const parts = await db.consistently(async () =>
    write(db, await loadEverything(db, session.get()?.email ?? null, nowMs), zone),
  );
  await shareFile(new File(parts, `migraine-diary-${today}.${format}`, { type }));
}
