import * as m from "#messages";
import { IonRouterOutlet, IonTabBar, IonTabButton, IonTabs } from "@ionic/react";
import { IonReactRouter } from "@ionic/react-router";
import { bookOutline, documentTextOutline, homeOutline, optionsOutline, waterOutline } from "ionicons/icons";
import { Navigate, Route } from "react-router-dom";
import { useEatenBefore } from "./data/meals/meals";
import { far, LessonPage, near } from "./later";
import { HomePage } from "./pages/Home/HomePage";
import { Icon } from "./pages/parts/controls/Icon";
import { HardwareBack } from "./pages/parts/navigation/HardwareBack";
import { InBackground } from "./pages/parts/navigation/InBackground";
import { ScreenTrail } from "./pages/parts/navigation/ScreenTrail";
import { PlannedReminders } from "./pages/parts/reminders/PlannedReminders";
import { UnreadDot } from "./pages/parts/support/UnreadDot";

const DiaryPage = near("DiaryPage");
const CalendarPage = far("CalendarPage");
const ProgressPage = near("ProgressPage");
const WeekPage = near("WeekPage");
const GlucosePage = near("GlucosePage");
const ReportPage = near("ReportPage");
const EarlierReportPage = far("EarlierReportPage");
const DietPage = near("DietPage");
const EvidencePage = far("EvidencePage");
const LessonsPage = far("LessonsPage");
const TestPage = near("TestPage");
const SettingsPage = near("SettingsPage");
const RemindersPage = far("RemindersPage");
const SupportPage = far("SupportPage");

const Upcoming = near("Upcoming");

/** Log meal lists these, so they load while its code is on its way. */
function EarlierMeals() {
  useEatenBefore();
  return null;
}

const TABS = [
  { tab: "home", label: m.tab_home, icon: homeOutline, page: <HomePage /> },
  { tab: "diary", label: m.tab_diary, icon: bookOutline, page: <DiaryPage /> },
  { tab: "glucose", label: m.tab_glucose, icon: waterOutline, page: <GlucosePage /> },
  { tab: "report", label: m.tab_report, icon: documentTextOutline, page: <ReportPage /> },
  { tab: "settings", label: m.tab_settings, icon: optionsOutline, page: <SettingsPage /> },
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
        <InBackground>
          <Upcoming />
          <EarlierMeals />
        </InBackground>
        <IonTabBar slot="bottom">
          {TABS.map(({ tab, label, icon }) => (
            <IonTabButton key={tab} tab={tab} href={`/${tab}`}>
              <Icon icon={icon} />
              <span>{label()}</span>
              {tab === "settings" && <UnreadDot />}
            </IonTabButton>
          ))}
        </IonTabBar>
      </IonTabs>
    </IonReactRouter>
  );
}
