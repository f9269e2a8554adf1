import { Capacitor } from "@capacitor/core";

/** Whether this is a browser's tab on a phone or tablet, and not the web app opened by its own icon. */
export const isOffHomeScreen = () =>
  !Capacitor.isNativePlatform() && matchMedia("(pointer: coarse) and (display-mode: browser)").matches;

/** Only Apple's browsers have this property. Their web app on the home screen has reminders, and storage of its own. */
export const IS_APPLE_BROWSER = "standalone" in navigator;
