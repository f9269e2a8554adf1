import { DURATIONS } from "./headacheVocabulary";
import type { DataOf, Kind } from "./records";

/**
 * When an edit has changed an element of a list, and not replaced it: never, if the new name is like the old one, or
 * with any name in the old one's place. Two changes of one element give one result, while two replacements both stay.
 */
export type Renaming = "never" | "similarName" | "anyName";

export interface KindRules<Data> {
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
  consent: { exportKey: "consent", isSingle: true },
  testStart: {
    exportKey: "testStart",
    isSingle: true,
    // A phone that knew nothing of the running test must not start it again.
    outranks: (a, b) => (a.earlier.length === b.earlier.length ? a.date < b.date : a.earlier.length > b.earlier.length),
  },
  unit: { exportKey: "unit", isSingle: true },
  measuring: { exportKey: "measuring", isSingle: true },
  history: {
    exportKey: "history",
    isSingle: true,
    route: { method: "PUT", url: "/anamnesis" },
    lists: {
      allergies: "never",
      preventiveMeds: "similarName",
      acuteMeds: "similarName",
      earlierPreventives: "similarName",
      preventiveCourses: "never",
    },
  },
  historyDraft: { exportKey: "historyDraft", isSingle: true },
  meal: {
    exportKey: "meals",
    indexes: "data.eatenAt, data.photoId",
    lists: { items: "anyName" },
  },
  foodCorrection: { exportKey: "foodCorrections" },
  migraineDay: {
    exportKey: "migraineDays",
    worse: {
      intensity: Math.max,
      duration: (a, b) => (DURATIONS.indexOf(a) > DURATIONS.indexOf(b) ? a : b),
      startTime: (a, b) => (a < b ? a : b),
      endTime: (a, b) => (a > b ? a : b),
    },
    notes: ["note"],
  },
  intake: { exportKey: "intakes", lists: { doseTimes: "never" }, indexes: "data.date" },
  diaryImport: { exportKey: "diaryImports" },
  acknowledgement: { exportKey: "acknowledgements" },
  programme: {
    exportKey: "programme",
    isSingle: true,
    outranks: (a, b) => a.start < b.start,
  },
  week: { exportKey: "weeks" },
  report: {
    exportKey: "reports",
    indexes: "[data.createdAt+data.testStart+data.testEnd]",
    route: { method: "POST", url: "/reports" },
  },
  recommendation: { exportKey: "recommendations" },
  // The patient may have shopped for the plan that was made first.
  plan: { exportKey: "plans", outranks: (a, b) => a.madeAt < b.madeAt },
  planChoice: { exportKey: "planChoices" },
  shopping: { exportKey: "shopping", lists: { ticked: "never" } },
  supportRead: {
    exportKey: "supportRead",
    isSingle: true,
    outranks: (a, b) => a.upTo > b.upTo,
  },
  lessonProgress: { exportKey: "lessonProgress" },
  reminders: { exportKey: "reminders", isSingle: true },
  offScale: { exportKey: "offScale" },
  import: { exportKey: "imports", indexes: "data.lastAt" },
  reading: { exportKey: "readings" },
} as const satisfies { [K in Kind]: KindRules<DataOf<K>> };

export const KINDS = Object.keys(RULES) as Kind[];

export const rulesOf = <K extends Kind>(kind: K) => RULES[kind] as KindRules<DataOf<K>>;

export type SingleKind = { [K in Kind]: (typeof RULES)[K] extends { isSingle: true } ? K : never }[Kind];

export type ExportKey<K extends Kind> = (typeof RULES)[K]["exportKey"];
