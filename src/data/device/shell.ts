import { Capacitor, SystemBars, SystemBarsStyle } from "@capacitor/core";
import type { BackButtonEvent } from "@ionic/react";
import { followTheme, shownTheme } from "./theme";

/** Ionic runs the highest only. Overlays have 100 and the tabs 2. The router's, at 0, would retrace every tab tap. */
const LEAVE_PRIORITY = 1;

/** Capacitor's default style reads Android's theme once, at start, and knows nothing of the app's own. */
function followColourScheme() {
  const apply = () =>
    void SystemBars.setStyle({ style: shownTheme() === "light" ? SystemBarsStyle.Light : SystemBarsStyle.Dark });
  followTheme(apply);
  apply();
}

/** Into the background, as Android's own apps go, so that nothing typed is lost and a sync under way can finish. */
async function leaveApp() {
  const { App } = await import("@capacitor/app");
  await App.minimizeApp();
}

function leaveOnLastBackPress() {
  document.addEventListener("ionBackButton", (event) =>
    (event as BackButtonEvent).detail.register(LEAVE_PRIORITY, leaveApp),
  );
}

/**
 * The keyboard plugin shrinks iOS's web view, which ignores `interactive-widget`, so that Save stays in sight. It also
 * takes away the Done bar, and a number pad has no Return.
 */
async function showDoneBar() {
  const { Keyboard } = await import("@capacitor/keyboard");
  await Keyboard.setAccessoryBarVisible({ isVisible: true });
}

/**
 * Fits the app into the phone around it. Safe areas and text size need no code: Ionic's core.css reads the insets that
 * Capacitor injects, Android's web view scales text itself, and theme.css does so on iOS.
 */
export function setUpShell(): void {
  if (!Capacitor.isNativePlatform()) return;
  followColourScheme();
  if (Capacitor.getPlatform() === "android") leaveOnLastBackPress();
  else void showDoneBar();
}
