import * as m from "#messages";
import { createContext, useContext } from "react";
import type { DayInView } from "../../../data/diary/diary";
import type { SavedReading } from "../../../data/glucose/readings";
import type { CourseEdit } from "../../../data/history/rules/preventiveForm";
import type { SavedMeal } from "../../../data/meals/meals";
import type { ToastOptions } from "../feedback/feedback";

/** Some of the history's questions, asked by themselves. */
export type HistoryPart = "optional" | "allergies";

/** Without a day or an instant, a new entry is for now. */
export type SheetRequest =
  | { sheet: "meal"; day?: DayInView; edited?: SavedMeal; planned?: Pick<SavedMeal, "type" | "items"> }
  | { sheet: "reading"; day?: DayInView; at?: string; edited?: SavedReading }
  | { sheet: "migraine" | "medicine"; date: string }
  | { sheet: "preventive"; edit: CourseEdit }
  | { sheet: "import" | "diaryImport" | "readBack"; file: File }
  | { sheet: "strips" | "low" | "earlierDiary" }
  | { sheet: "history"; part?: HistoryPart };

export function sheetTitle(request: SheetRequest) {
  if (request.sheet === "meal") return request.edited ? m.sheet_title_edit_meal() : m.sheet_title_log_meal();
  if (request.sheet === "reading") return request.edited ? m.sheet_title_edit_reading() : m.sheet_title_add_reading();
  return {
    migraine: m.sheet_title_headache,
    medicine: m.sheet_title_medicines,
    preventive: m.preventive_sheet_title,
    import: m.sheet_title_import,
    earlierDiary: m.sheet_title_earlier_diary,
    diaryImport: m.sheet_title_earlier_diary,
    readBack: m.read_back_title,
    strips: m.sheet_title_test_strips,
    low: m.sheet_title_low_reading_saved,
    history: m.sheet_title_medical_history,
  }[request.sheet]();
}

/** It takes an open sheet's place, whose form counts as finished. With `unlessEditing`, a changed form stays instead. */
export type OpenSheet = (request: SheetRequest, options?: { unlessEditing: boolean }) => void;

/** It never changes, so that the screens behind a sheet are not drawn again when it opens. */
export const OpenSheetContext = createContext<OpenSheet | null>(null);

export const useOpenSheet = () => useContext(OpenSheetContext)!;

export interface SheetControls {
  title: string;
  /** Closes without a question once the work is saved, and then shows the message. */
  close: (message?: string, options?: ToastOptions) => Promise<void>;
  cancel: () => void;
}

export const SheetContext = createContext<SheetControls | null>(null);

/** The sheet that the caller is in. */
export const useSheet = () => useContext(SheetContext)!;
