import { IonIcon, IonRouterOutlet, IonTabBar, IonTabButton, IonTabs } from "@ionic/react";
import { IonReactRouter } from "@ionic/react-router";
import { bookOutline, documentTextOutline, homeOutline, optionsOutline, waterOutline } from "ionicons/icons";
import { Navigate, Route } from "react-router-dom";
import { HomePage } from "./pages/Home/HomePage";
import { deferred } from "./pages/parts/shell/deferred";
import { HardwareBack } from "./pages/parts/shell/HardwareBack";
import { PlannedReminders } from "./pages/parts/shell/PlannedReminders";
import { ScreenTrail } from "./pages/parts/shell/ScreenTrail";
import { UnreadDot } from "./pages/parts/support/UnreadDot";

const DiaryPage = deferred(async () => (await import("./pages/Diary/DiaryPage")).DiaryPage);
const CalendarPage = deferred(async () => (await import("./pages/Calendar/CalendarPage")).CalendarPage);
const ProgressPage = deferred(async () => (await import("./pages/ProgressPage")).ProgressPage);
const WeekPage = deferred(async () => (await import("./pages/Week/WeekPage")).WeekPage);
const GlucosePage = deferred(async () => (await import("./pages/Glucose/GlucosePage")).GlucosePage);
const ReportPage = deferred(async () => (await import("./pages/Report/ReportPage")).ReportPage);
const EarlierReportPage = deferred(async () => (await import("./pages/Report/EarlierReportPage")).EarlierReportPage);
const DietPage = deferred(async () => (await import("./pages/Diet/DietPage")).DietPage);
const EvidencePage = deferred(async () => (await import("./pages/Diet/EvidencePage")).EvidencePage);
const LessonsPage = deferred(async () => (await import("./pages/Lessons/LessonsPage")).LessonsPage);
const LessonPage = deferred(async () => (await import("./pages/Lessons/LessonPage")).LessonPage);
const TestPage = deferred(async () => (await import("./pages/Test/TestPage")).TestPage);
const SettingsPage = deferred(async () => (await import("./pages/Settings/SettingsPage")).SettingsPage);
const RemindersPage = deferred(async () => (await import("./pages/Settings/RemindersPage")).RemindersPage);
const SupportPage = deferred(async () => (await import("./pages/SupportPage")).SupportPage);

const TABS = [
  { tab: "home", label: "Home", icon: homeOutline, page: <HomePage /> },
  { tab: "diary", label: "Diary", icon: bookOutline, page: <DiaryPage /> },
  { tab: "glucose", label: "Glucose", icon: waterOutline, page: <GlucosePage /> },
  { tab: "report", label: "Report", icon: documentTextOutline, page: <ReportPage /> },
  { tab: "settings", label: "Settings", icon: optionsOutline, page: <SettingsPage /> },
];

export function Tabs() {
  return (
    <IonReactRouter>
      <IonTabs>
        <IonRouterOutlet>
          {TABS.map(({ tab, page }) => (
            <Route key={tab} path={`/${tab}`} element={page} />
          ))}
          <Route path="/home/test" element={<TestPage />} />
          <Route path="/home/diet" element={<DietPage tab="/home" />} />
          <Route path="/home/diet/:slug" element={<EvidencePage tab="/home" />} />
          <Route path="/report/diet" element={<DietPage tab="/report" />} />
          <Route path="/report/diet/:slug" element={<EvidencePage tab="/report" />} />
          <Route path="/home/week" element={<WeekPage />} />
          <Route path="/home/lessons" element={<LessonsPage />} />
          <Route path="/home/lessons/:id" element={<LessonPage />} />
          <Route path="/home/progress" element={<ProgressPage />} />
          <Route path="/diary/calendar" element={<CalendarPage />} />
          <Route path="/report/earlier/:reportId" element={<EarlierReportPage />} />
          <Route path="/settings/reminders" element={<RemindersPage />} />
          <Route path="/settings/support" element={<SupportPage />} />
          <Route path="*" element={<Navigate to="/home" replace />} />
        </IonRouterOutlet>
        <HardwareBack />
        <ScreenTrail />
        <PlannedReminders />
        <IonTabBar slot="bottom">
          {TABS.map(({ tab, label, icon }) => (
            <IonTabButton key={tab} tab={tab} href={`/${tab}`}>
              <IonIcon icon={icon} aria-hidden="true" />
              <span>{label}</span>
              {tab === "settings" && <UnreadDot />}
            </IonTabButton>
          ))}
        </IonTabBar>
      </IonTabs>
    </IonReactRouter>
  );
}
