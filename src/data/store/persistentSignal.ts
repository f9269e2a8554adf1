import { Capacitor } from "@capacitor/core";
import { createSignal, createStoredSignal, type Signal } from "./signal";

const plugin = () => import("@capacitor/preferences");

const loading: Promise<void>[] = [];

/** On a phone, every persistent signal reads null until this has resolved. */
export const persistentSignalsLoaded = () => Promise.all(loading);

async function readPreference(key: string) {
  const { Preferences } = await plugin();
  // Release 0.1.0 kept the value in web storage. It is removed there only once it is safe here.
  const earlier = localStorage.getItem(key);
  if (earlier !== null) await Preferences.set({ key, value: earlier });
  localStorage.removeItem(key);
  return (await Preferences.get({ key })).value;
}

function createPreferenceSignal<T>(key: string): Signal<T | null> {
  const signal = createSignal<T | null>(null);
  loading.push(readPreference(key).then((json) => signal.set(JSON.parse(json ?? "null") as T | null)));
  return {
    ...signal,
    set(value) {
      void plugin().then(({ Preferences }) =>
        value === null ? Preferences.remove({ key }) : Preferences.set({ key, value: JSON.stringify(value) }),
      );
      signal.set(value);
    },
  };
}

/** A stored signal that also outlasts a phone's clearing of web storage, which it may do when it is short of space. */
export const createPersistentSignal = <T>(key: string) =>
  Capacitor.isNativePlatform() ? createPreferenceSignal<T>(key) : createStoredSignal<T>(key);
