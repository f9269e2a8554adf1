import * as m from "#messages";
import {
  bookOutline,
  documentTextOutline,
  homeOutline,
  nutritionOutline,
  optionsOutline,
  waterOutline,
} from "ionicons/icons";
import { createElement, type ComponentType } from "react";
import { HomePage } from "./pages/Home/HomePage";
import { deferred } from "./pages/parts/controls/deferred";

/** The middle one is what the patient needs daily: her readings during a test, and her diet after it. */
export const tabsFor = (isTesting: boolean) => [
  { tab: "home", label: m.tab_home, icon: homeOutline },
  { tab: "diary", label: m.tab_diary, icon: bookOutline },
  isTesting
    ? { tab: "glucose", label: m.tab_glucose, icon: waterOutline }
    : { tab: "diet", label: m.tab_diet, icon: nutritionOutline },
  { tab: "report", label: m.tab_report, icon: documentTextOutline },
  { tab: "settings", label: m.tab_settings, icon: optionsOutline },
];

const screen = <File, Name extends keyof File>(importFile: () => Promise<File>, name: Name, props?: object) =>
  createElement(deferred(importFile, name) as ComponentType, props);

/** A path starts with its tab's, which is how Android's Back finds the way up. */
export const ROUTES = {
  "/home": <HomePage />,
  "/diary": screen(() => import("./pages/Diary/DiaryPage"), "DiaryPage"),
  "/diet": screen(() => import("./pages/Diet/DietPage"), "DietPage"),
  "/glucose": screen(() => import("./pages/Glucose/GlucosePage"), "GlucosePage"),
  "/report": screen(() => import("./pages/Report/ReportPage"), "ReportPage"),
  "/settings": screen(() => import("./pages/Settings/SettingsPage"), "SettingsPage"),
  "/home/test": screen(() => import("./pages/Test/TestPage"), "TestPage"),
  "/home/week": screen(() => import("./pages/Week/WeekPage"), "WeekPage"),
  "/home/progress": screen(() => import("./pages/ProgressPage"), "ProgressPage"),
  "/home/lessons/:id": screen(() => import("./pages/Lessons/LessonPage"), "LessonPage"),
  "/home/lessons": screen(() => import("./pages/Lessons/LessonsPage"), "LessonsPage"),
  "/home/glucose": screen(() => import("./pages/Glucose/GlucosePage"), "GlucosePage", { backTo: "/home" }),
  "/home/tips/:slug": screen(() => import("./pages/Diet/EvidencePage"), "EvidencePage"),
  "/diet/dishes/:place": screen(() => import("./pages/Diet/DishPage"), "DishPage"),
  "/diet/shopping/:from": screen(() => import("./pages/Diet/ShoppingPage"), "ShoppingPage"),
  "/diet/eating-out": screen(() => import("./pages/Diet/EatingOutPage"), "EatingOutPage"),
  "/diet/check": screen(() => import("./pages/Diet/CheckPage"), "CheckPage"),
  "/diet/recipes/:id": screen(() => import("./pages/Diet/RecipePage"), "RecipePage"),
  "/diet/tips/:slug": screen(() => import("./pages/Diet/EvidencePage"), "EvidencePage"),
  "/diary/calendar": screen(() => import("./pages/Calendar/CalendarPage"), "CalendarPage"),
  "/report/meals/:reportId": screen(() => import("./pages/Report/RankedMealsPage"), "RankedMealsPage"),
  "/report/earlier/:reportId": screen(() => import("./pages/Report/EarlierReportPage"), "EarlierReportPage"),
  "/settings/reminders": screen(() => import("./pages/Settings/RemindersPage"), "RemindersPage"),
  "/settings/support": screen(() => import("./pages/SupportPage"), "SupportPage"),
};
