import { setupIonicReact } from "@ionic/react";
import { createRoot } from "react-dom/client";
import "./theme.css";
import { App } from "./App";
import { reportCrash, watchForCrashes } from "./data/crashReports";
import { setUpShell } from "./data/device/shell";
import { loadReminders } from "./data/loadReminders";
import { lastingSignalsLoaded } from "./data/store/lastingSignal";
import { awaited } from "./data/store/lull";
import { loadRemembered } from "./data/store/remembered";
import { currentDb, session } from "./data/store/session";
import { followLessons } from "./data/sync/lessonCache";
import { followSession } from "./data/sync/schedule";
import { absorbDoubleTaps } from "./pages/parts/shell/doubleTap";

setupIonicReact({
  // Moving surfaces are hard on a headache, and a tap during a transition can leave the old page on top.
  animated: false,
  rippleEffect: false,
  focusManagerPriority: ["heading", "content"],
});
setUpShell();
absorbDoubleTaps();
// The router would get there too, but only by drawing the tabs twice.
if (location.pathname === "/") history.replaceState(null, "", "/home");

void lastingSignalsLoaded().then(() => {
  // Opening the database and fetching Home's code would otherwise follow each other, after the first render. Whatever
  // needs them later reports a failure.
  if (session.get()) void awaited(Promise.allSettled([loadRemembered(currentDb()), import("./SignedIn")]));
  watchForCrashes();
  // React tells the window only of errors that no boundary has caught.
  const onCaughtError = (error: unknown) => {
    console.error(error);
    reportCrash(error);
  };
  createRoot(document.getElementById("root")!, { onCaughtError }).render(<App />);
  followSession();
  followLessons();
  void loadReminders().then((reminders) => reminders?.cancelRemindersWhenSignedOut());
});
