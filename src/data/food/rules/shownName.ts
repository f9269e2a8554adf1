import { getLocale } from "#language";
import type { Food } from "./types";

export type NamedFood = Pick<Food, "name" | "germanName">;

/** In the app's language, as it stands inside a sentence. */
export const shownName = ({ name, germanName }: NamedFood) => (getLocale() === "de" ? germanName : name);
