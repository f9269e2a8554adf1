import { expect, test } from "./support/fixtures";
import { DIARIES, openOn, record } from "./support/headaches";
import { day } from "./support/Phone";
import { exportedText, measuredDays, nextStep, startOfWeek, updateReport, withFirstReport } from "./support/weeks";

const IF_THEN = "If I wonder what to eat for dinner, I pick one dish from my plan to try";

const nextCard = ({ page }) => page.getByRole("region", { name: "Next step" });
const offered = (page, group) => page.getByRole("region", { name: group }).getByRole("button");

test("twelve weeks: picks, a check-in, missed weeks, reviews, and the diary alone", async ({
  phone,
  page,
  server,
  anotherPhone,
}) => {
  const email = await withFirstReport(phone, server, DIARIES.answersDaily);
  await phone.goTo("Home");
  await expect(phone.text("Week 1 of 12")).toBeVisible();
  await phone.tap("Read and plan");
  await expect(page.getByRole("region", { name: "In your diet" }).getByRole("link")).toHaveCount(3);
  await phone.doubleTap("If I wonder what to eat for dinner …");
  await phone.tap("… I pick one dish from my plan to try.");
  await expect(phone.text("On Mon 22 Mar you can say how it went")).toBeVisible();
  await phone.tap("Back");
  await expect(nextCard(phone)).toContainText(IF_THEN);

  await startOfWeek(phone, 2);
  await expect(nextStep(phone)).toHaveText("How did week 1 go?");
  await phone.tap("Check in");
  await phone.tap("On most days");
  await offered(page, "Or the same as last week").click();
  await expect(page.getByRole("region", { name: "1 habit that you have kept" })).toContainText(
    "Week 1: kept on most days.",
  );
  await phone.tap("Back");
  await expect(page.getByRole("region", { name: "Progress" })).toHaveText("Week 2 of 12 · 1 habit keptBreakfast");

  await startOfWeek(phone, 5);
  await expect(page.getByRole("region", { name: "Progress" })).toContainText("Week 5 of 12");
  await phone.tap("See your review");
  await expect(page.getByRole("heading", { name: "6 migraine days", exact: true })).toBeVisible();
  await expect(phone.text("no clear change from the 6 a month")).toBeVisible();
  await phone.tap("What got in the way?");
  await phone.choose("What got in the way?", "Too many bad days");
  await expect(phone.text("keep a cooked portion in the freezer")).toBeVisible();
  await phone.tap(/^Talk to your doctor about prevention/);
  await expect(phone.text("Lead with three numbers")).toBeVisible();
  await phone.tap("Back");
  await phone.tap("Go on with another change");
  await phone.tap("Back");
  await expect(nextStep(phone)).toHaveText("Make this week’s plan");

  await startOfWeek(phone, 12);
  await phone.tap("Read and plan");
  await expect(page.getByRole("link", { name: "Lesson: Seeing your doctor" })).toBeVisible();
  await phone.tap("Your report and its PDF");
  await expect(phone.text("This report can be updated")).toBeVisible();
  await phone.goTo("Home", "Week 12 of 12");
  await phone.tap("Back");

  await startOfWeek(phone, 13);
  await expect(phone.text("Your twelve weeks are done")).toBeVisible();
  await phone.tap("See your review");
  await expect(phone.text("is fewer than the 6 a month")).toBeVisible();
  await expect(phone.text("What got in the way?")).toHaveCount(0);
  await phone.choose(/overall status/, "Minimally improved");
  await phone.tap("Continue");
  await phone.tap(/^Keep the diary alone/);
  await expect(nextStep(phone)).toHaveText("Keep your diary");

  await phone.goTo("Report");
  await updateReport(phone);
  const text = await exportedText(phone);
  expect(text).toContain("Own view on 7 Jun 2027: Minimally improved (PGIC 3 of 7");
  expect(text).toContain(`${IF_THEN}. Week 1: kept on most days. Week 2: no check-in.`);

  await phone.syncNow();
  const other = await anotherPhone();
  await openOn(other, email, 100);
  await expect(nextStep(other)).toHaveText("Keep your diary");
});

test("a picked change is withdrawn everywhere once an allergy rules it out", async ({ phone, page, server }) => {
  await withFirstReport(phone, server);
  await phone.goTo("Home");
  await phone.tap("Read and plan");
  await phone.tap("Or pick a change from your diet");
  await page.getByRole("region", { name: "From My diet" }).getByText("More to choose from").click();
  await page.getByRole("button", { name: /^Have scrambled eggs for/ }).click();
  await phone.tap("Back");
  await expect(nextCard(phone)).toContainText("scrambled eggs");
  await phone.goTo("Report");
  await updateReport(phone);

  await phone.goTo("Settings");
  await phone.openSheet("Edit history");
  await phone.giveHistory({ migraineDays: "6", allergies: "egg" });
  await phone.goTo("Report");
  await expect(phone.text("is behind on your history")).toBeVisible();
  const [advice] = (await exportedText(phone, "Export it as it is")).split("All meals, smallest");
  expect(advice).toContain("A change that no longer suits");
  expect(advice).not.toMatch(/egg/i);
  await phone.goTo("Home");
  await expect(nextStep(phone)).toHaveText("Pick another change");

  await startOfWeek(phone, 2);
  await phone.tap("Check in");
  await phone.tap("On some days");
  await phone.tap("Or pick a change from your diet");
  await expect(offered(page, "From My diet").first()).toBeVisible();
  await expect(phone.text(/\beggs?\b|The same as last week/i)).toHaveCount(0);
});

test("a change to have a food less often leaves Home and the PDF once that food is an allergen", async ({
  phone,
  page,
  server,
}) => {
  const asStoredBy020 = { id: "limit:french stick", sentence: "Have French stick less often", foods: [] };
  await withFirstReport(phone, server, [record("week", "1", { number: 1, change: asStoredBy020 })]);
  await phone.goTo("Home");
  await expect(nextCard(phone)).toContainText("Have baguette less often");

  await phone.goTo("Settings");
  await phone.openSheet("Edit history");
  await phone.giveHistory({ migraineDays: "6", allergies: "gluten" });
  await phone.goTo("Home");
  await expect(nextStep(phone)).toHaveText("Pick another change");
  await expect(page.getByText(/baguette/)).toHaveCount(0);
  await phone.goTo("Report");
  const text = await exportedText(phone, "Export it as it is");
  expect(text.slice(0, text.indexOf("All meals, smallest"))).not.toMatch(
    /baguette|french stick|cornflakes|toast|pizza/i,
  );
});

test("a new test after week 12 is compared with the first, and does not restart the weeks", async ({
  phone,
  server,
}) => {
  await withFirstReport(phone, server, measuredDays(99, 112));
  await phone.goTo("Home");
  await startOfWeek(phone, 13);
  await phone.tap("See your review");
  await phone.tap("Continue");
  await phone.tap(/^Start a new test/);
  await expect(phone.text("day 1 of 14")).toBeVisible();

  await phone.setClock(`${day(113)}T10:00`);
  await phone.makeReport();
  await expect(phone.text(/^A large rise followed \d+ of (\d+) meals, and \d+ of \1 in the first test/)).toBeVisible();
  expect(await exportedText(phone)).toMatch(/A difference can be chance.*Dates 1 Mar to 14 Mar 2027 7 Jun to 20 Jun/);
  await phone.goTo("Home");
  await expect(phone.text("Your twelve weeks are done")).toBeVisible();
  await expect(nextStep(phone)).toHaveText("Keep your diary");
});
