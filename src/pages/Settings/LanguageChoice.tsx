import { getLocale } from "#language";
import * as m from "#messages";
import { switchLanguage } from "../../data/account/language";
import { Choices } from "../parts/controls/Choices";

/** Each language has its own name, for someone who cannot read the screen. */
export const LanguageChoice = () => (
  <Choices
    label={m.language_label()}
    options={{ en: m.language_name({}, { locale: "en" }), de: m.language_name({}, { locale: "de" }) }}
    value={getLocale()}
    onChange={switchLanguage}
  />
);
