import { useSyncExternalStore } from "react";
import { applyTheme, followTheme, shownTheme } from "../device/theme";
import { createStoredSignal, useSignal } from "../store/signal";

// Both are in web storage, as `public/theme.js` must read them before the first frame.
const chosen = createStoredSignal<"light" | "dark">("theme");
const dimmedUntilMs = createStoredSignal<number>("dimmedUntilMs");

export type ThemeChoice = "phone" | "light" | "dark";

export const useThemeChoice = (): ThemeChoice => useSignal(chosen) ?? "phone";

export function chooseTheme(choice: ThemeChoice) {
  chosen.set(choice === "phone" ? null : choice);
  applyTheme();
}

export function dimUntil(untilMs: number | null) {
  dimmedUntilMs.set(untilMs);
  applyTheme();
}

/** The theme that is showing, whatever it follows from. */
export const useShownTheme = () => useSyncExternalStore(followTheme, shownTheme);
