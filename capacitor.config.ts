import type { CapacitorConfig } from "@capacitor/cli";

const config: CapacitorConfig = {
  appId: "app.migrainenutritiontherapy",
  appName: "Migraine Nutrition Therapy",
  webDir: "dist/phone",
  // A debug build would otherwise write every plugin call to the system log, with the shared report in it.
  loggingBehavior: "none",
  plugins: { SystemBars: { initialViewportFitValueHint: "cover" } },
};

export default config;
