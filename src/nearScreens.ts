// What one tap on Home opens. These load as one file: a request for each, and for each shared part, costs more.
export { DiaryPage } from "./pages/Diary/DiaryPage";
export { DietPage } from "./pages/Diet/DietPage";
export { GlucosePage } from "./pages/Glucose/GlucosePage";
export { LogMealSheet } from "./pages/LogMeal/LogMealSheet";
export { MedicineSheet } from "./pages/MedicineSheet";
export { MigraineSheet } from "./pages/Migraine/MigraineSheet";
export { ProgressPage } from "./pages/ProgressPage";
export { ReportPage } from "./pages/Report/ReportPage";
export { SettingsPage } from "./pages/Settings/SettingsPage";
export { TestPage } from "./pages/Test/TestPage";
export { WeekPage } from "./pages/Week/WeekPage";
export { Modal } from "./pages/parts/shell/Modal";
export { Upcoming } from "./pages/parts/shell/Upcoming";
