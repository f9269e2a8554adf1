import { expect } from "@playwright/test";
import { sensorSeries, writeLibreView } from "../../src/data/glucose/import/testing/writers";
import { EIGHT_MEALS, enterMeals } from "./diaries";
import { diet } from "./dietTour";
import { fileQuestions } from "./fileTour";
import { lessonsAndReminders } from "./lessonTour";
import { day, newAddress, type Phone } from "./Phone";
import { cameraJpeg, photoOn, pickPhoto } from "./photos";
import { writeToSupport } from "./supportTour";
import { startOfWeek } from "./weeks";

type Look = (name: string) => Promise<void>;

/** Takes a new patient past every screen, sheet and kind of dialog, and stops at each. */
export async function tour(phone: Phone, look: Look) {
  await onboarding(phone, look);
  await firstDay(phone, look);
  await importing(phone, look);
  await lessonsAndReminders(phone, look);
  await results(phone, look);
  await writeToSupport(phone, look);
  await laterWeeks(phone, look);
}

async function onboarding(phone: Phone, look: Look) {
  await expect(phone.text("sample patient")).toBeVisible();
  await look("welcome");
  await phone.fill("E-mail address", newAddress());
  await phone.tap("Send me a code");
  await phone.fill("Sign-in code", "123456");
  await phone.tap("Sign in");
  await expect(phone.page.getByRole("alert")).toBeVisible();
  await look("code");
  await phone.tap("Change address");
  await phone.page.route("**/api/sync", (route) => route.abort());
  await phone.signIn(newAddress());
  await expect(phone.text("has not arrived")).toBeVisible();
  await look("first-sync");
  await phone.page.unroute("**/api/sync");
  await phone.tap("Agree and continue");
  await look("consent");
  await phone.consent();
  await phone.tap("Next");
  await look("history");
  await phone.giveHistory({ migraineDays: "2", pregnant: "Yes" });
  await look("not-suitable");
  await phone.openSheet("Review my answers");
  for (const step of [2, 3, 4]) {
    await phone.tap("Next");
    await expect(phone.text(`Step ${step} of 4`)).toBeVisible();
    await look(`history-${step}`);
  }
  await phone.tap("Back");
  await phone.fill("Food allergies", "Milk, jordbær");
  await phone.tap("Next");
  await expect(phone.text("What is “jordbær”?")).toBeVisible();
  await look("unclear-allergy");
  for (let step = 3; step > 1; step--) await phone.tap("Back");
  await phone.giveHistory({ diagnosis: "No" });
  await expect(phone.text("How will you measure")).toBeVisible();
}

async function firstDay(phone: Phone, look: Look) {
  await look("home");
  await phone.tap("I have nothing yet");
  await expect(phone.text("Get a sensor or a meter")).toBeVisible();
  await look("home-nothing-yet");
  await phone.openSheet("I have a finger-prick meter");
  await phone.fill("How many unused strips do you have?", "50");
  await look("strips");
  await phone.closeSheet("Save");
  await phone.tap("Your test");
  await expect(phone.text("50 strips left")).toBeVisible();
  await look("test-plan");
  await phone.tap("Back");
  for (const tab of ["Diary", "Glucose", "Report", "Home"]) {
    await phone.goTo(tab);
    if (tab !== "Home") await look(`${tab.toLowerCase()}-empty`);
  }
  await phone.openSheet("Migraine today");
  await look("migraine");
  await phone.tap("6");
  await phone.tap("Nausea");
  await phone.tap(/Emergency signs/);
  await look("migraine-details");
  await phone.tap("Log a medicine");
  await phone.fill("Medicine", "Blue tablet");
  await phone.tap("Add medicine");
  await expect(phone.text("What kind of medicine")).toBeVisible();
  await look("medicine");
  await phone.closeSheet("Done");
  await look("home-attack");
  await phone.tap("It's over");
  await phone.setClock(`${day(1)}T12:30`);
  await phone.fillMeal(["Lentil soup", "Rye bread"]);
  await look("log-meal");
  await pickPhoto(phone, await cameraJpeg(phone));
  await expect(photoOn(phone)).toBeVisible();
  await look("meal-photo");
  await phone.tap("Taken as rye bread. Change");
  await look("correct-food");
  await phone.closeSheet("Save");
  await phone.openSheet("Add reading from before the meal");
  await phone.fill("Glucose", "5,6");
  await phone.tap("Save");
  await look("reading");
  await phone.tap("Close");
  await look("confirmation");
  await phone.answer("Keep editing");
  await phone.fill("Glucose", "42");
  await phone.tap("Save");
  await expect(phone.sheet.getByText("Your glucose is very low")).toBeVisible();
  await look("low");
  await phone.tap("Mistyped?");
  await phone.fill("Glucose", "92");
  await phone.closeSheet("Save");
  await look("home-measuring");
  await phone.setClock(`${day(1)}T12:45`);
  await phone.openSheet("Log meal");
  await expect(phone.text("Or repeat")).toBeVisible();
  await look("add-to-meal");
  await phone.closeSheet("Close");
}

async function importing(phone: Phone, look: Look) {
  await enterMeals(phone, EIGHT_MEALS);
  await phone.pickFile("Shopping list\nmilk");
  await phone.tap("How to get your sensor's file");
  await look("import-refused");
  await phone.pickFile("time,glucose\n03/04/2027 08:00,95\n03/04/2027 08:15,99", "Pick another file");
  await look("import-question");
  await phone.closeSheet("Close");
  await fileQuestions(phone, look);
  const series = sensorSeries(Date.parse(`${day(14)}T00:00Z`), 128);
  await phone.pickFile(`${writeLibreView(series, { zone: phone.zone })}\nLibre,0,yesterday,0,99`);
  await look("import-preview");
  await phone.closeSheet(/^Import \d+ readings$/);
  await phone.tap("Previous day");
  await look("glucose");
  await phone.goTo("Diary");
  await phone.fill("Day", day(1));
  await expect(phone.text("Lentil soup")).toBeVisible();
  await look("diary");
  await phone.goTo("Home");
  await phone.tap("Your test");
  await phone.tap("I wear a sensor");
  await expect(phone.text("Day by day")).toBeVisible();
  await look("test-coverage");
  await phone.tap("Back");
  await phone.goTo("Diary");
  await phone.tap("Calendar");
  await expect(phone.text("Days with a headache")).toBeVisible();
  await look("calendar");
  await phone.tap("Back");
  await phone.goTo("Home");
  await phone.tap("Progress");
  await expect(phone.text("Before the diary")).toBeVisible();
  await look("progress");
  await phone.tap("Back");
}

async function laterWeeks(phone: Phone, look: Look) {
  await phone.goTo("Home");
  await startOfWeek(phone, 2);
  await phone.tap("Check in");
  await look("week-check-in");
  await startOfWeek(phone, 13);
  await expect(phone.text("my overall status")).toBeVisible();
  await phone.tap("What got in the way?");
  await look("week-review");
  await phone.tap("Continue");
  await look("week-what-next");
}

async function results(phone: Phone, look: Look) {
  await phone.goTo("Report");
  await look("report-ready");
  await phone.makeReport();
  await look("report");
  await phone.tap(/^All meals/);
  await expect(phone.text("Cornflakes").first()).toBeVisible();
  await look("ranked-meals");
  await phone.tap("Back");
  await diet(phone, look);
  await phone.setClock(`${day(15)}T11:00`);
  await phone.goTo("Home");
  await phone.tap("Got it");
  await phone.text("free of headache?").waitFor();
  await look("home-week");
  await phone.tap("Read and plan");
  await look("week-theme");
  await phone.tap("Or pick a change from your diet");
  await look("week-pick");
  await phone.tap("Eat regularly, with a snack at hand");
  await look("week");
  await phone.tap("Back");
  await phone.goTo("Report");
  await expect(phone.text("This report can be updated")).toBeVisible();
  for (const part of ["Every four weeks", "Calendar", "Medicines", "Method"]) await phone.tap(part);
  await look("report-behind");
  await phone.tap("Update the report");
  await phone.tap(/Made 15 Mar 2027 at 10:00/);
  await phone.expectScreen("Earlier report");
  await look("earlier-report");
  for (const tab of ["Home", "Diary", "Settings"]) {
    await phone.goTo(tab);
    await look(`${tab.toLowerCase()}-after`);
  }
  await phone.goTo("Diary");
  await phone.fill("Day", day(3));
  await phone.openSheet(/Cornflakes Large rise/);
  await expect(phone.text("What was measured")).toBeVisible();
  await look("rated-meal");
  await phone.closeSheet("Close");
  await phone.goTo("Home");
  await phone.fillMeal(["Cornflakes"]);
  await expect(phone.text(/^Measured before/)).toBeVisible();
  await look("forecast");
  await phone.closeSheet("Save");
}
