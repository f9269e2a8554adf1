// Sets the theme before the first frame, and keeps it up to date. It is a file, as the content security policy allows no
// inline script. The app's side is `src/data/device/theme.ts`.
{
  const root = document.documentElement;
  const darkPhone = matchMedia("(prefers-color-scheme: dark)");
  const stored = (key) => JSON.parse(localStorage.getItem(key));

  const apply = () => {
    const usual = stored("theme") ?? (darkPhone.matches ? "dark" : "light");
    const theme = stored("dimmedUntilMs") > Date.now() ? "dim" : usual;
    if (theme === root.dataset.theme) return;
    root.dataset.theme = theme;
    document.querySelector("meta[name=theme-color]").content = getComputedStyle(root).backgroundColor;
    document.dispatchEvent(new Event("themechange"));
  };

  darkPhone.addEventListener("change", apply);
  document.addEventListener("themechoice", apply);
  addEventListener("storage", apply);
  apply();
}
