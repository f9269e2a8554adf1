import type { CapacitorConfig } from "@capacitor/cli";

const config: CapacitorConfig = {
  appId: "app.migrainenutritiontherapy",
  appName: "Migraine Nutrition Therapy",
  webDir: "dist/phone",
  // A debug build would otherwise write every plugin call to the system log, with the shared report in it.
  loggingBehavior: "none",
  // The oldest that the build targets. Without a page to show, Capacitor would only log that a web view is older.
  android: { minWebViewVersion: 111 },
  server: { errorPath: "cannot-start.html" },
  plugins: {
    SystemBars: { initialViewportFitValueHint: "cover" },
    LocalNotifications: { smallIcon: "ic_reminder" },
    // On iOS the window behind the keyboard would be black.
    Keyboard: { autoBackdropColor: "dom" },
  },
};

export default config;
