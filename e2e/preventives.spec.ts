import { readFile } from "node:fs/promises";
import { extractText } from "unpdf";
import { expect, test } from "./support/fixtures";
import { DIARIES, numbers, record } from "./support/headaches";
import { day } from "./support/Phone";
import { startOfWeek, updateReport, withFirstReport } from "./support/weeks";

test("a switch of preventive stands beside its period in Progress and on page 1, which carries her name", async ({
  phone,
  page,
  server,
}) => {
  const change = { id: "regular", sentence: "Eat regularly", foods: [] };
  const weeks = numbers(1, 10).map((number) =>
    record("week", `${number}`, { number, change, kept: number < 8 ? "most" : "some" }),
  );
  const diary = DIARIES.answersDaily.filter(({ data }) => data.date < day(92));
  await withFirstReport(phone, server, [...diary, ...weeks], { preventiveMeds: ["Topiramate 50 mg"], name: null });
  await startOfWeek(phone, 12);

  await phone.goTo("Settings");
  await phone.openSheet("Topiramate 50 mg Start not known.");
  await phone.tap("Note a new dose or a switch");
  await phone.fill("Medicine and dose", "Erenumab 70 mg, monthly");
  await phone.fill("Changed on", day(45));
  await phone.restart();
  await expect(page.getByLabel("Changed on")).toHaveValue(day(45));
  await phone.closeSheet("Save");
  await phone.openSheet(/^Erenumab/);
  await phone.closeSheet("Delete entry");
  await page.getByRole("button", { name: "Undo" }).click();
  await phone.openSheet("Edit history");
  for (const button of ["Next", "Next", "Next"]) await phone.tap(button);
  await phone.closeSheet("Submit");

  const beside = "14 Apr: preventive changed from Topiramate 50 mg to Erenumab 70 mg, monthly.";
  await page.goto("/home/progress");
  await expect(page.getByRole("listitem").filter({ hasText: "12 Apr to 9 May" })).toContainText(beside);
  await expect(phone.text("That alone can change your migraine days.")).toBeVisible();

  await phone.goTo("Report");
  await updateReport(phone);
  await phone.tap("Export PDF");
  await expect(page.getByRole("button", { name: "Export with this name" })).toBeInViewport();
  await phone.fill("Your full name", "Ada Example");
  const [download] = await Promise.all([page.waitForEvent("download"), phone.tap("Export with this name")]);
  const { text } = await extractText(new Uint8Array(await readFile(await download.path())));
  const summary = text[0].replace(/\s+/g, " ");
  for (const part of [
    "Ada Example",
    `${beside} Weeks 9 to`,
    "Preventive Erenumab 70 mg, monthly. Started 14 Apr 2027. Stopped Topiramate 50 mg. Start not known. Stopped 14 Apr 2027.",
    "Kept on most days in 7 of 11 weeks, on some days in 3, and not at all in 0. No answer for 1 week.",
  ]) {
    expect(summary).toContain(part);
  }
  expect(summary).not.toContain("Changes tried");
  await Promise.all([page.waitForEvent("download"), phone.tap("Export PDF")]);

  expect((await phone.exportedData()).history.preventiveMeds).toEqual(["Erenumab 70 mg, monthly"]);
  expect(String(await phone.download("Export for a spreadsheet (CSV)"))).toContain(
    ",Preventive,,Topiramate 50 mg,Start not known. Stopped 14 Apr 2027.",
  );
});
