import * as m from "#messages";
import { chooseTheme, useThemeChoice } from "../../data/account/theme";
import { Choices } from "../parts/controls/Choices";

export const ThemeChoice = () => (
  <Choices
    label={m.theme_label()}
    hint={m.theme_hint()}
    options={{ light: m.theme_light(), dark: m.theme_dark(), phone: m.theme_phone() }}
    value={useThemeChoice()}
    onChange={chooseTheme}
  />
);
