// What takes two taps or more from Home, or comes before it. These too load as one file.
export { CalendarPage } from "./pages/Calendar/CalendarPage";
export { ConsentPage } from "./pages/ConsentPage";
export { EvidencePage } from "./pages/Diet/EvidencePage";
export { HistoryPage } from "./pages/History/HistoryPage";
export { HistorySheet } from "./pages/History/HistorySheet";
export { ImportSheet } from "./pages/Import/ImportSheet";
export { LessonsPage } from "./pages/Lessons/LessonsPage";
export { NotSuitablePage } from "./pages/NotSuitablePage";
export { AccountActions } from "./pages/parts/account/AccountActions";
export { LowSheet } from "./pages/parts/glucose/LowSheet";
export { ReadingSheet } from "./pages/parts/glucose/ReadingSheet";
export { StripsSheet } from "./pages/parts/glucose/StripsSheet";
export { EarlierReportPage } from "./pages/Report/EarlierReportPage";
export { RemindersPage } from "./pages/Settings/RemindersPage";
export { SupportPage } from "./pages/SupportPage";
