import Papa from "papaparse";
import { DAY_MS, HOUR_MS, toInstant } from "../../../time/calendar";

export interface Attack {
  /** Such as `2026-03-13T08:00`. */
  start: string;
  /** Null for one that goes on. */
  minutes: number | null;
  pain?: number;
  type?: string;
  symptoms?: string;
  helpful?: string;
  unhelpful?: string;
  note?: string;
}

const RELIEFS = ["Helpful", "Somewhat Helpful", "Unhelpful", "Unsure"];
const HEADER = [
  ...["#", "Started", "Lasted", "Start UTC Offset (min)", "End UTC Offset (min)", "Geohash", "Attack Types"],
  ...["Attack Location", "Pain Level", "Affected Activities", "Potential Triggers", "Symptoms"],
  ...["Most Bothersome Symptom", "Premonitory Symptoms", "Pain Positions"],
  ...RELIEFS.map((relief) => `${relief} Medication`),
  ...RELIEFS.map((relief) => `${relief} Non Drug Relief Methods`),
  "Notes",
];

export const GEOHASH = "u33dc0";

export const dayFirst = (start: string) => start.replace(/\d\d(\d\d)-(\d\d)-(\d\d)T/, "$3/$2/$1 ");

const twoDigits = (count: number) => String(Math.floor(count)).padStart(2, "0");

export function migraineBuddyRows(attacks: Attack[], spell = dayFirst) {
  const rows = attacks.map(
    ({ start, minutes, pain = 5, type = "", symptoms = "", helpful = "", unhelpful = "", note = "" }, index) => [
      String(index + 1),
      spell(start),
      minutes === null ? "Ongoing" : `${twoDigits(minutes / 60)}h ${twoDigits(minutes % 60)}m`,
      ...["60", "60", GEOHASH, type, "Home", String(pain), "", "Stress, Bright light", symptoms, "", "", "Left temple"],
      ...[helpful, "", unhelpful, helpful || unhelpful ? "" : "No medication", "Sleep", "", "", "", note],
    ],
  );
  return [["Date", "Time Period", "Description", "Notes"], ["None", "", "", ""], [], HEADER, ...rows];
}

export const writeMigraineBuddy = (attacks: Attack[]) => Papa.unparse(migraineBuddyRows(attacks), { quotes: true });

/** An attack every `stepDays` up to `lastDate`, newest first. Every other one runs past midnight. */
export const attacksUpTo = (lastDate: string, count: number, stepDays: number): Attack[] =>
  Array.from({ length: count }, (_, index) => ({
    start: toInstant(Date.parse(lastDate) - index * stepDays * DAY_MS + (index % 2 ? 20 : 9) * HOUR_MS).slice(0, 16),
    minutes: 480,
    pain: 4 + (index % 5),
    symptoms: index % 3 ? "Throbbing pain, Nausea" : "Sensitivity to light",
    helpful: "1x Sumatriptan 50mg",
    unhelpful: index % 2 ? "2x Ibuprofen 400mg" : "",
  }));
