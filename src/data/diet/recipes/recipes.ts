// Model-written, and untested in a kitchen. Their names and steps are messages.
import americanMains from "./book/americanMains";
import britishMains from "./book/britishMains";
import eastAsianMains from "./book/eastAsianMains";
import eggBreakfasts from "./book/eggBreakfasts";
import germanMains from "./book/germanMains";
import mediterraneanMains from "./book/mediterraneanMains";
import pastaMains from "./book/pastaMains";
import salads from "./book/salads";
import sandwiches from "./book/sandwiches";
import savouryBreakfasts from "./book/savouryBreakfasts";
import snacks from "./book/snacks";
import southAsianMains from "./book/southAsianMains";
import sweetBreakfasts from "./book/sweetBreakfasts";
import type { Recipe } from "./types";

export const RECIPES: readonly Recipe[] = [
  sweetBreakfasts,
  eggBreakfasts,
  savouryBreakfasts,
  snacks,
  britishMains,
  salads,
  sandwiches,
  americanMains,
  germanMains,
  pastaMains,
  mediterraneanMains,
  southAsianMains,
  eastAsianMains,
].flat();

const byId = new Map(RECIPES.map((recipe) => [recipe.id, recipe]));

export const recipeById = (id: string) => byId.get(id);
