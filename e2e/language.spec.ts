import { expect, test } from "./support/fixtures";
import { exportedText, withFirstReport } from "./support/weeks";

test.describe("on a German phone", () => {
  test.use({ locale: "de-DE" });

  test("the app starts in German, and makes the report in either language", async ({ phone, page }) => {
    await expect(page.locator("html")).toHaveAttribute("lang", "de");
    await phone.tap("Mit Beispieldaten umsehen");
    await phone.goTo("Report");
    const german = await exportedText(phone, "PDF exportieren");
    for (const part of [
      "Kopfschmerzkalender und Glukosetest",
      "Migränetage",
      "Größe",
      /„.+“/,
      "keine validierte Fassung",
    ])
      expect(german).toMatch(part);
    expect(german).not.toMatch(/\b(the|rise|meals|days)\b/);
    const english = await exportedText(phone, "PDF auf Englisch");
    expect(english).toContain("not a validated version");
    expect(english).not.toMatch(/\b(der|Tage|Anstieg)\b/);

    await phone.goTo("Diet");
    expect(await exportedText(phone, "Plan und Rezepte drucken")).toContain("Einkaufsliste");
  });

  test("Welcome switches to English for good, and asks for the code in it", async ({ phone, page }) => {
    await phone.tap("Switch to English");
    await phone.fill("E-mail address", "english@example.org");
    const [request] = await Promise.all([page.waitForRequest("**/auth/otp"), phone.tap("Send me a code")]);
    expect(await request.headerValue("accept-language")).toBe("en");
    await phone.restart();
    await expect(page.locator("html")).toHaveAttribute("lang", "en");
  });
});

test("a switch in Settings rewords what is stored, and outdates no report", async ({ phone, page, server }) => {
  await withFirstReport(phone, server);
  expect(await exportedText(phone)).not.toContain("validated version");
  await phone.switchLanguage("de");
  await phone.expectScreen("Einstellungen");
  await expect(phone.text("hat ein Sprachmodell übersetzt")).toBeVisible();

  await phone.goTo("Report");
  expect(await exportedText(phone, "PDF exportieren")).toContain("Starker Anstieg");
  await page.goto("/home/lessons");
  await expect(phone.text("Essen wie immer")).toBeAttached();

  await page.goto("/glucose");
  await phone.pickFile("\n", "Datei importieren");
  await expect(phone.text("Datei ist leer")).toBeVisible();
  await page.goto("/glucose");
  await phone.openSheet("Wert eintragen");
  await phone.sheet.getByRole("radio", { name: "mmol/L" }).click();
  await phone.sheet.getByRole("textbox", { name: "Blutzucker" }).fill("5,6");
  await phone.closeSheet("Speichern");
  await phone.goTo("Settings");
  const csv = String(await phone.download("Als Tabelle exportieren (CSV)"));
  expect(csv).toContain("Zeit;Eintrag;Blutzucker (mg/dL);Angaben;Notiz");
  expect(csv).toContain(";100,9;");

  await phone.switchLanguage("en");
  await phone.expectScreen("Settings");
});
