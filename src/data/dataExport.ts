import { readClock } from "./clock";
import { shareFile } from "./device/files";
import { loadEverything } from "./export/everything";
import { currentDb, session } from "./store/session";

export async function exportData(format: "json" | "csv") {
  const { nowMs, zone, today } = readClock();
  const all = await loadEverything(currentDb(), session.get()?.email ?? null, nowMs);
  const [content, type] =
    format === "json"
      ? [JSON.stringify(all, null, 1), "application/json"]
      : [(await import("./export/csv")).toCsv(all, zone), "text/csv"];
  await shareFile(new File([content], `migraine-diary-${today}.${format}`, { type }));
}
