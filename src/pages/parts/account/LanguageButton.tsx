import * as m from "#messages";
import { languageOutline } from "ionicons/icons";
import { switchLanguage } from "../../../data/account/language";
import { otherLanguage } from "../../../data/format/locale";
import { Button } from "../controls/Button";

/** It is in the language that it offers, for someone who cannot read the screen. */
export function LanguageButton() {
  const locale = otherLanguage();
  return (
    <Button kind="quiet" icon={languageOutline} lang={locale} onClick={() => switchLanguage(locale)}>
      {m.language_switch_to_this({}, { locale })}
    </Button>
  );
}
