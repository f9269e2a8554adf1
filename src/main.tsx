import { setupIonicReact } from "@ionic/react";
import { createRoot } from "react-dom/client";
import { App } from "./App";
import { reportCrash, watchForCrashes } from "./data/account/crashReports";
import { startInLanguage } from "./data/account/language";
import { setUpShell } from "./data/device/shell";
import { prefetch } from "./data/idle";
import { followLessons } from "./data/lessons/cache";
import { persistentSignalsLoaded } from "./data/store/persistentSignal";
import { currentDb, session } from "./data/store/session";
import { loadStoredResults } from "./data/store/storedResult";
import { followSession } from "./data/sync/schedule";
import { absorbDoubleTaps } from "./pages/parts/controls/doubleTap";
import "./theme.css";

startInLanguage();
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

void persistentSignalsLoaded().then(() => {
  // Opening the database and fetching Home's code would otherwise follow each other, after the first render. Whatever
  // needs them later reports a failure.
  if (session.get()) void Promise.allSettled([loadStoredResults(currentDb()), import("./SignedIn")]);
  watchForCrashes();
  // React tells the window only of errors that no boundary has caught.
  const onCaughtError = (error: unknown) => {
    console.error(error);
    reportCrash(error);
  };
  createRoot(document.getElementById("root")!, { onCaughtError }).render(<App />);
  followSession();
  followLessons();
  prefetch(async () => (await import("./data/reminders/reminders")).cancelRemindersWhenSignedOut());
});
