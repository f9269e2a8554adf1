import { useSyncExternalStore } from "react";

/** A value outside the database that screens follow. */
export interface Signal<T> {
  get: () => T;
  set: (value: T) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createSignal<T>(value: T): Signal<T> {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Survives restarts, and is the same in every tab. Null removes the key. */
export function createStoredSignal<T>(key: string): Signal<T | null> {
  const read = () => JSON.parse(localStorage.getItem(key) ?? "null") as T | null;
  const signal = createSignal(read());
  addEventListener("storage", (event) => {
    if (event.key === key || event.key === null) signal.set(read());
  });
  return {
    ...signal,
    set(value) {
      if (value === null) localStorage.removeItem(key);
      else localStorage.setItem(key, JSON.stringify(value));
      signal.set(value);
    },
  };
}

export const useSignal = <T>(signal: Signal<T>) => useSyncExternalStore(signal.subscribe, signal.get);
