import { getLocale, toLocale, type Locale } from "#language";
import * as m from "#messages";
import { preferredOf, setLanguage } from "../format/locale";
import { createStoredSignal } from "../store/signal";

/** Null while the app follows the phone. It belongs to the phone and not to the diary, as Welcome needs it too. */
const chosenLanguage = createStoredSignal<string>("language");

/** Before anything is worded. The language then stands for as long as the page does. */
export function startInLanguage() {
  const phone = preferredOf(navigator.languages);
  setLanguage(toLocale(chosenLanguage.get()) ?? phone.language, phone.region);
  document.documentElement.lang = getLocale();
  document.title = m.app_name();
}

/** Starts the app again, so that nothing that was worded before stays. Forms come back from their drafts. */
export function switchLanguage(language: Locale) {
  chosenLanguage.set(language === preferredOf(navigator.languages).language ? null : language);
  location.reload();
}
