import { beforeEach, expect, test, vi } from "vitest";

const [preferences, webStorage] = [new Map(), new Map()];

/** The plugin's own JavaScript runs against this bridge, which answers as its Java and Swift parts do. */
const native = {
  get: ({ key }) => ({ value: preferences.get(key) ?? null }),
  set: ({ key, value }) => void preferences.set(key, value),
  remove: ({ key }) => void preferences.delete(key),
};
vi.stubGlobal("Capacitor", {
  PluginHeaders: [{ name: "Preferences", methods: Object.keys(native).map((name) => ({ name, rtype: "promise" })) }],
  nativePromise: async (_plugin, method, options) => native[method](options),
});
vi.stubGlobal("addEventListener", () => undefined);
vi.stubGlobal("localStorage", {
  getItem: (key) => webStorage.get(key) ?? null,
  setItem: (key, value) => webStorage.set(key, value),
  removeItem: (key) => webStorage.delete(key),
});

beforeEach(() => [preferences, webStorage].forEach((store) => store.clear()));

async function startApp({ isPhone }) {
  await vi.dynamicImportSettled();
  vi.stubGlobal("androidBridge", isPhone ? {} : undefined);
  vi.resetModules();
  const [{ session }, { cleanups }] = [await import("./session"), await import("../sync/leaving")];
  await (await import("./persistentSignal")).persistentSignalsLoaded();
  return { session, cleanups };
}

const SESSION = { email: "patient@example.org", userId: "user", token: "token" };
const DELETION = [{ id: "1", database: null, request: { action: "deleteAccount", token: "old", userId: "gone" } }];

test("on a phone, the session and a pending deletion outlast the loss of web storage", async () => {
  const before = await startApp({ isPhone: true });
  before.session.set(SESSION);
  before.cleanups.set(DELETION);
  webStorage.clear();
  const after = await startApp({ isPhone: true });
  expect([after.session.get(), after.cleanups.get()]).toEqual([SESSION, DELETION]);
});

test("on a phone, what 0.1.0 stored carries over once, and does not come back after a sign-out", async () => {
  webStorage.set("session", JSON.stringify(SESSION)).set("errands", JSON.stringify(DELETION));
  const upgraded = await startApp({ isPhone: true });
  expect([upgraded.session.get(), upgraded.cleanups.get(), webStorage.size]).toEqual([SESSION, DELETION, 0]);
  upgraded.session.set(null);
  const restarted = await startApp({ isPhone: true });
  expect([restarted.session.get(), restarted.cleanups.get()]).toEqual([null, DELETION]);
});

test("in a browser, they stay in web storage under the same keys", async () => {
  (await startApp({ isPhone: false })).session.set(SESSION);
  expect((await startApp({ isPhone: false })).session.get()).toEqual(SESSION);
  expect([[...webStorage.keys()], preferences.size]).toEqual([["session"], 0]);
});
