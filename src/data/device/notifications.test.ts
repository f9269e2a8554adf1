import { afterEach, describe, expect, test, vi } from "vitest";

const phone = vi.hoisted(() => ({
  platform: "",
  display: "",
  answer: "",
  asked: 0,
  exactAlarms: "",
  settingsOpened: 0,
  pending: new Map(),
  shown: [],
}));

vi.mock("@capacitor/core", () => ({
  Capacitor: { isNativePlatform: () => phone.platform !== "web", getPlatform: () => phone.platform },
}));

// What the plugin's Kotlin and Swift sources do with these calls.
vi.mock("@capacitor/local-notifications", () => {
  const LocalNotifications = {
    checkPermissions: async () => ({ display: phone.display }),
    async requestPermissions() {
      if (phone.display.startsWith("prompt")) [phone.display, phone.asked] = [phone.answer, phone.asked + 1];
      return { display: phone.display };
    },
    async checkExactNotificationSetting() {
      if (phone.platform === "ios") throw new Error("UNIMPLEMENTED");
      return { exact_alarm: phone.exactAlarms };
    },
    cancelAll: async () => phone.pending.clear(),
    async schedule({ notifications }) {
      if ((await LocalNotifications.requestPermissions()).display !== "granted") throw new Error("OS-PLUG-LNOT-0005");
      const isAndroid = phone.platform === "android";
      const wantsExact = notifications.some((one) => one.isExactNotification !== false);
      if (isAndroid && wantsExact && phone.exactAlarms !== "granted") phone.settingsOpened += 1;
      phone.isExact = wantsExact && phone.exactAlarms === "granted";
      for (const { id, title, schedule, sound } of notifications) {
        if (id !== (id | 0)) throw new Error("The identifier must be a 32-bit int");
        const reaches = isAndroid ? schedule.allowWhileIdle : Boolean(sound);
        if (schedule.at < new Date()) phone.shown.push(title);
        else phone.pending.set(id, { title, atMs: schedule.at.getTime(), isHeardWhenLocked: reaches });
      }
    },
  };
  return { LocalNotifications };
});

async function start(platform, display = "granted", answer = "granted") {
  Object.assign(phone, {
    platform,
    display,
    answer,
    exactAlarms: "denied",
    asked: 0,
    settingsOpened: 0,
    pending: new Map(),
    shown: [],
  });
  vi.resetModules();
  return (await import("./notifications")).notifier;
}

const inMinutes = (minutes) => ({
  id: minutes,
  atMs: Date.now() + minutes * 60_000,
  validForMin: 5,
  title: `In ${minutes}`,
  body: "",
  kind: "lesson",
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

describe.each(["android", "ios"])("on %s", (platform) => {
  test("a new plan replaces the old one, is heard on a locked phone, and opens no system screen", async () => {
    const notifier = await start(platform);
    const moved = inMinutes(50);
    await notifier.plan([inMinutes(20), inMinutes(45)]);
    await notifier.plan([moved]);
    expect([...phone.pending.values()]).toEqual([{ title: "In 50", atMs: moved.atMs, isHeardWhenLocked: true }]);
    expect([phone.shown, phone.settingsOpened]).toEqual([[], 0]);
  });

  test("cancelling everything asks the patient nothing", async () => {
    const notifier = await start(platform, "prompt");
    phone.pending.set(1, {});
    await notifier.plan([]);
    expect([phone.pending.size, phone.asked, await notifier.permission()]).toEqual([0, 0, "unasked"]);
  });

  test.each(["granted", "denied"])("the answer %s is remembered", async (answer) => {
    const notifier = await start(platform, "prompt-with-rationale", answer);
    expect([await notifier.permission(), await notifier.ask(), await notifier.permission()]).toEqual([
      "unasked",
      answer,
      answer,
    ]);
  });
});

test("where Android needs no permission for them, as below version 12, alarms are exact", async () => {
  const notifier = await start("android");
  phone.exactAlarms = "granted";
  await notifier.plan([inMinutes(20)]);
  expect([phone.isExact, phone.settingsOpened]).toEqual([true, 0]);
});

describe("in a browser", () => {
  async function startBrowser() {
    vi.useFakeTimers();
    const showNotification = async (title) => phone.shown.push(title);
    vi.stubGlobal("navigator", { serviceWorker: { ready: Promise.resolve({ showNotification }) } });
    return start("web");
  }

  test("only the latest plan is shown, each at its time", async () => {
    const notifier = await startBrowser();
    await notifier.plan([inMinutes(20)]);
    await notifier.plan([inMinutes(30), inMinutes(45)]);
    await vi.advanceTimersByTimeAsync(44 * 60_000);
    expect(phone.shown).toEqual(["In 30"]);
  });

  test("what fell due while the computer slept is left out", async () => {
    const notifier = await startBrowser();
    await notifier.plan([inMinutes(20)]);
    vi.setSystemTime(Date.now() + 60 * 60_000);
    await vi.runAllTimersAsync();
    expect(phone.shown).toEqual([]);
  });

  test("without notifications, the permission counts as denied", async () => {
    expect(await (await startBrowser()).permission()).toBe("denied");
  });
});
