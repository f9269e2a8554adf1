import { afterEach, expect, test, vi } from "vitest";
import { setUpShell } from "./shell";

const plugins = vi.hoisted(() => ({ platform: "web", setStyle: vi.fn(), minimizeApp: vi.fn() }));

vi.mock("@capacitor/app", () => ({ App: { minimizeApp: plugins.minimizeApp } }));
vi.mock("@capacitor/keyboard", () => ({ Keyboard: { setAccessoryBarVisible: vi.fn() } }));
vi.mock("@capacitor/core", async (original) => ({
  ...(await original()),
  Capacitor: { getPlatform: () => plugins.platform, isNativePlatform: () => plugins.platform !== "web" },
  SystemBars: { setStyle: plugins.setStyle },
}));

function start(platform, { dark = false } = {}) {
  const documentElement = { dataset: { theme: dark ? "dark" : "light" } };
  const retraceHistory = vi.fn();
  plugins.platform = platform;
  vi.stubGlobal("document", Object.assign(new EventTarget(), { documentElement }));
  setUpShell();

  return {
    retraceHistory,
    turn(theme) {
      documentElement.dataset.theme = theme;
      document.dispatchEvent(new Event("themechange"));
    },
    /** As Ionic does it: handlers run from the highest priority down, for as long as each passes the press on. */
    async pressBack({ overlay = false } = {}) {
      const handlers = [];
      const register = (priority, handler) => handlers.push({ priority, handler });
      const next = () => handlers.shift()?.handler(next);
      if (overlay) register(100, () => undefined);
      register(0, (passOn) => {
        retraceHistory();
        return passOn();
      });
      document.dispatchEvent(new CustomEvent("ionBackButton", { detail: { register } }));
      handlers.sort((a, b) => b.priority - a.priority);
      await next();
    },
  };
}

afterEach(() => {
  vi.clearAllMocks();
  vi.unstubAllGlobals();
});

test.each(["android", "ios"])("on %s the system bars follow the theme, also when it changes", (platform) => {
  const phone = start(platform, { dark: true });
  phone.turn("light");
  phone.turn("dim");
  expect(plugins.setStyle.mock.calls.map(([{ style }]) => style)).toEqual(["DARK", "LIGHT", "DARK"]);
});

test("a back press that no screen takes leaves the app, and does not retrace the history", async () => {
  const phone = start("android");
  await phone.pressBack();
  expect(plugins.minimizeApp).toHaveBeenCalledOnce();
  expect(phone.retraceHistory).not.toHaveBeenCalled();
});

test("back closes an overlay on the first page and stays in the app", async () => {
  await start("android").pressBack({ overlay: true });
  expect(plugins.minimizeApp).not.toHaveBeenCalled();
});

test("in a browser no plugin is called", async () => {
  const browser = start("web");
  browser.turn("dark");
  await browser.pressBack();
  expect(plugins.setStyle).not.toHaveBeenCalled();
  expect(plugins.minimizeApp).not.toHaveBeenCalled();
});
