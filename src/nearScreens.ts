// What one tap on Home opens. These load as one file: a request for each, and for each shared part, costs more.
export { DiaryPage } from "./pages/Diary/DiaryPage";
export { DietPage } from "./pages/Diet/DietPage";
export { GlucosePage } from "./pages/Glucose/GlucosePage";
export { LogMealSheet } from "./pages/LogMeal/LogMealSheet";
export { MigraineSheet } from "./pages/parts/headache/MigraineSheet";
export { MedicineSheet } from "./pages/parts/medicine/MedicineSheet";
export { Upcoming } from "./pages/parts/navigation/Upcoming";
export { Modal } from "./pages/parts/sheets/Modal";
export { ProgressPage } from "./pages/ProgressPage";
export { ReportPage } from "./pages/Report/ReportPage";
export { SettingsPage } from "./pages/Settings/SettingsPage";
export { TestPage } from "./pages/Test/TestPage";
export { WeekPage } from "./pages/Week/WeekPage";
