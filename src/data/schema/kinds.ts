import { DURATIONS } from "./headacheVocabulary";
import type { DataOf, Kind } from "./records";

/**
 * When an edit has changed an element of a list, and not replaced it: never, if the new name is like the old one, or
 * with any name in the old one's place. Two changes of one element give one result, while two replacements both stay.
 */
export type Renaming = "never" | "similarName" | "anyName";

export interface KindRules<Data> {
  /** How messages name a record of this kind. */
  name: string;
  /** Its key in the JSON export. */
  exportKey: string;
  /** A user has one such record, whose id is the kind's name. */
  isSingle?: true;
  /** Its table's indexes on the phone, in Dexie's notation. */
  indexes?: string;
  /** It travels alone through this route, not through `POST /sync`. */
  route?: { method: "PUT" | "POST"; url: string };
  /** Lists that merge element by element. Other fields merge whole. */
  lists?: { [F in keyof Data]?: NonNullable<Data[F]> extends (string | { name: string })[] ? Renaming : never };
  /** Of two phones' answers in these fields the worse stands, and not the later. */
  worse?: { [F in keyof Data]?: (a: NonNullable<Data[F]>, b: NonNullable<Data[F]>) => Data[F] };
  /** Of two phones' texts in these fields both stand. */
  notes?: (keyof Data & string)[];
  /** For a record whose fields make sense only together: whether `a` stands if `b` was written without seeing it. */
  outranks?: (a: Data, b: Data) => boolean;
}

/**
 * Tables, sync, merging and the export all follow from this, and a schema without an entry here does not compile. The
 * phone sends the kinds in this order: a long import must not hold up anything else.
 */
const RULES = {
  consent: { name: "Your consent", exportKey: "consent", isSingle: true },
  testStart: {
    name: "The start of your test",
    exportKey: "testStart",
    isSingle: true,
    // A phone that knew nothing of the running test must not start it again.
    outranks: (a, b) => (a.earlier.length === b.earlier.length ? a.date < b.date : a.earlier.length > b.earlier.length),
  },
  unit: { name: "Your glucose unit", exportKey: "unit", isSingle: true },
  measuring: { name: "How you measure", exportKey: "measuring", isSingle: true },
  history: {
    name: "Your history",
    exportKey: "history",
    isSingle: true,
    route: { method: "PUT", url: "/anamnesis" },
    lists: {
      allergies: "never",
      preventiveMeds: "similarName",
      acuteMeds: "similarName",
      earlierPreventives: "similarName",
    },
  },
  historyDraft: { name: "Your unfinished history", exportKey: "historyDraft", isSingle: true },
  meal: {
    name: "A meal",
    exportKey: "meals",
    indexes: "data.eatenAt, data.photoId",
    lists: { items: "anyName" },
  },
  foodCorrection: { name: "A correction of a food's name", exportKey: "foodCorrections" },
  migraineDay: {
    name: "A migraine entry",
    exportKey: "migraineDays",
    worse: { intensity: Math.max, duration: (a, b) => (DURATIONS.indexOf(a) > DURATIONS.indexOf(b) ? a : b) },
    notes: ["note"],
  },
  intake: { name: "A medicine entry", exportKey: "intakes", indexes: "data.date" },
  acknowledgement: { name: "A note that you have read", exportKey: "acknowledgements" },
  programme: {
    name: "The start of your twelve weeks",
    exportKey: "programme",
    isSingle: true,
    outranks: (a, b) => a.start < b.start,
  },
  week: { name: "One of your twelve weeks", exportKey: "weeks" },
  report: {
    name: "A report",
    exportKey: "reports",
    indexes: "[data.createdAt+data.testStart+data.testEnd]",
    route: { method: "POST", url: "/reports" },
  },
  recommendation: { name: "A mark on a tip", exportKey: "recommendations" },
  supportRead: {
    name: "Which replies you have read",
    exportKey: "supportRead",
    isSingle: true,
    outranks: (a, b) => a.upTo > b.upTo,
  },
  lessonProgress: { name: "A finished lesson", exportKey: "lessonProgress" },
  reminders: { name: "Your reminders", exportKey: "reminders", isSingle: true },
  offScale: { name: "A meter's HI or LO", exportKey: "offScale" },
  import: { name: "An import", exportKey: "imports", indexes: "data.lastAt" },
  reading: { name: "A reading", exportKey: "readings" },
} as const satisfies { [K in Kind]: KindRules<DataOf<K>> };

export const KINDS = Object.keys(RULES) as Kind[];

export const rulesOf = <K extends Kind>(kind: K) => RULES[kind] as KindRules<DataOf<K>>;

export type SingleKind = { [K in Kind]: (typeof RULES)[K] extends { isSingle: true } ? K : never }[Kind];

export type ExportKey<K extends Kind> = (typeof RULES)[K]["exportKey"];
