import type { ReactNode } from "react";
import { usePhase } from "../../data/glucose/currentTest";
import { deferred } from "../parts/controls/deferred";

export const MealForecast = deferred(() => import("./MealForecast"), "MealForecast");
export const PlannedDishes = deferred(() => import("./PlannedDishes"), "PlannedDishes");

/** These two have nothing to say during a test, so the form does not load the advice and the recipes for them. */
export const Advised = ({ children }: { children: ReactNode }) => usePhase().report && children;
