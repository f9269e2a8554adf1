import type { Page } from "@playwright/test";

/**
 * Makes the web build take itself for the Android or iOS app. It stands at Capacitor's bridge, and answers as the
 * plugins' Kotlin, Swift and Objective-C sources do. A plugin that is not listed falls back to its web part. Tests set
 * and read the state of the system as `window.system`.
 */
export const pretendNative = (page: Page, platform: "android" | "ios") =>
  page.addInitScript((name) => {
    const system = {
      // As from Android 14 on. The plugin has neither call on iOS.
      exactAlarms: "denied",
      settingsOpened: 0,
      alarms: [],
      planned: [],
      picked: null,
      // The keyboard plugin hides it when it loads.
      hasDoneBar: false,
    };
    const only = (where, call) => (options) => {
      if (name !== where) throw Object.assign(new Error("not implemented"), { code: "UNIMPLEMENTED" });
      return call(options);
    };
    const plugins = {
      Camera: { chooseFromGallery: () => ({ results: [system.picked] }) },
      Keyboard: {
        getResizeMode: only("ios", () => ({ mode: "native" })),
        setAccessoryBarVisible: only("ios", ({ isVisible }) => void (system.hasDoneBar = isVisible)),
      },
      SystemBars: { setStyle: () => undefined },
      LocalNotifications: {
        checkPermissions: () => ({ display: "granted" }),
        requestPermissions: () => ({ display: "granted" }),
        cancelAll: () => void (system.alarms = []),
        checkExactNotificationSetting: only("android", () => ({ exact_alarm: system.exactAlarms })),
        changeExactNotificationSetting: only("android", () => {
          system.settingsOpened += 1;
          return { exact_alarm: (system.exactAlarms = "granted") };
        }),
        removeListener: () => undefined,
        schedule({ notifications }) {
          system.planned = notifications;
          for (const { isExactNotification = true } of notifications) {
            if (isExactNotification && name === "android" && system.exactAlarms !== "granted")
              system.settingsOpened += 1;
            system.alarms.push(isExactNotification && system.exactAlarms === "granted" ? "exact" : "inexact");
          }
        },
      },
    };
    const listeners = {};
    Object.assign(window, {
      system,
      tapNotification: (notification) => listeners.localNotificationActionPerformed({ actionId: "tap", notification }),
      CapacitorCustomPlatform: { name },
      Capacitor: {
        PluginHeaders: Object.entries(plugins).map(([plugin, methods]) => ({
          name: plugin,
          methods: [
            ...Object.keys(methods).map((method) => ({ name: method, rtype: "promise" })),
            { name: "addListener" },
          ],
        })),
        nativeCallback: (_plugin, _method, { eventName }, listener) => void (listeners[eventName] = listener),
        nativePromise: async (plugin, method, options) => plugins[plugin][method](options),
      },
    });
  }, platform);
