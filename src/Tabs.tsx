import { IonRouterOutlet, IonTabBar, IonTabButton, IonTabs } from "@ionic/react";
import { IonReactRouter } from "@ionic/react-router";
import { Navigate, Route } from "react-router-dom";
import { usePhase } from "./data/glucose/currentTest";
import { AFTER_FIRST_TAP_MS } from "./data/idle";
import { useEatenBefore } from "./data/meals/meals";
import { deferred } from "./pages/parts/controls/deferred";
import { Icon } from "./pages/parts/controls/Icon";
import { HardwareBack } from "./pages/parts/navigation/HardwareBack";
import { ScreenTrail } from "./pages/parts/navigation/ScreenTrail";
import { WhenIdle } from "./pages/parts/navigation/WhenIdle";
import { UnreadDot } from "./pages/parts/support/UnreadDot";
import { ROUTES, tabsFor } from "./routes";

const PlannedReminders = deferred(() => import("./pages/parts/reminders/PlannedReminders"), "PlannedReminders");
const Upcoming = deferred(() => import("./pages/parts/navigation/Upcoming"), "Upcoming");

/** Log meal lists these, so they load while its code is on its way. */
function EarlierMeals() {
  useEatenBefore();
  return null;
}

export function Tabs() {
  const tabs = tabsFor(!usePhase().report);
  const letters = tabs.map(({ label }) => label()).join("").length;
  return (
    <IonReactRouter>
      <IonTabs>
        <IonRouterOutlet>
          {Object.entries(ROUTES).map(([path, screen]) => (
            <Route key={path} path={path} element={screen} />
          ))}
          <Route path="*" element={<Navigate to="/home" replace />} />
        </IonRouterOutlet>
        <HardwareBack />
        <ScreenTrail />
        <WhenIdle>
          <PlannedReminders />
        </WhenIdle>
        <WhenIdle>
          <EarlierMeals />
        </WhenIdle>
        <WhenIdle pauseMs={AFTER_FIRST_TAP_MS}>
          <Upcoming />
        </WhenIdle>
        <IonTabBar slot="bottom" style={{ "--letters": `${letters}` }}>
          {tabs.map(({ tab, label, icon }) => (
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
