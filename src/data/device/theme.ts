// The app's side of `public/theme.js`, which decides on the theme and sets it.

export const shownTheme = () => document.documentElement.dataset.theme as "light" | "dark" | "dim";

export function followTheme(listener: () => void) {
  document.addEventListener("themechange", listener);
  return () => document.removeEventListener("themechange", listener);
}

/** For after a change of what that script reads. */
export const applyTheme = () => void document.dispatchEvent(new Event("themechoice"));
