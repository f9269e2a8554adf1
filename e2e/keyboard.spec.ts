import { expect, test } from "./support/fixtures";
import { byKeyboard } from "./support/keyboard";
import { expectScreen } from "./support/lessons";
import { startOfWeek, withFirstReport } from "./support/weeks";

test("My diet, the weeks, a lesson, the calendar, reminders and support work by keyboard alone", async ({
  phone,
  page,
  server,
}) => {
  const { type, press } = byKeyboard(page);
  async function open(name, title, role = "link") {
    await press(role, name);
    await expectScreen(phone, title);
  }
  const backTo = (title) => open(/^Back$/, title, "button");
  await page.context().grantPermissions(["notifications"]);
  await withFirstReport(phone, server);

  await open("Diet", "My diet", "tab");
  await open(/^Dinner/, "Dinner · Today");
  await press("button", "I ate this");
  await backTo("My diet");
  await open("Shopping list", "Shopping list");
  await backTo("My diet");
  await open(/^White rice/, "Foods to limit");
  await press("button", "Mark as tried");
  await backTo("My diet");
  await expect(phone.text("✓ Tried")).toBeVisible();
  await open("Home", "Home", "tab");

  await open("Read and plan", "Week 1 of 12");
  await press("button", /^If I wonder/);
  await press("button", /I pick one dish/);
  await expect(phone.text("Your change for this week")).toBeVisible();
  await startOfWeek(phone, 2);
  await press("button", "On most days");
  await expect(phone.text("Week 1 noted.")).toBeVisible();
  await backTo("Home");

  await open(/^Lesson 3/, "Lesson 3");
  await press("radio", /./, "Space");
  await press("button", "Mark as done");
  await expect(phone.text("This lesson is done.")).toBeVisible();
  await backTo("Home");

  await open("Progress", "Progress");
  await open(/^Fill in days/, "Calendar");
  await press("button", /^Tue 2 Mar/);
  await press("button", /^6$/);
  await press("button", "Log a medicine");
  await type("Medicine", "Ibuprofen\n");
  await press("button", "Done");
  await expect(page.getByRole("button", { name: /^Tue 2 Mar.*intensity 6.*Medicine/ })).toBeVisible();

  await open("Settings", "Settings", "tab");
  await open("Reminders", "Reminders");
  await press("checkbox", "The day's lesson", "Space");
  await expect(page.getByLabel("Time for the lesson")).toBeAttached();
  await backTo("Settings");
  await open(/^Support/, "Support");
  await type(/message/i, "Is my sensor right?");
  await press("button", "Send");
  await expect(page.getByRole("list", { name: "Messages" })).toContainText("Is my sensor right?");
});
