import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { LEGAL_PATHS } from "../../src/data/schema/legalPaths";
import { readSettings } from "../config/settings";
import { shareServer } from "../testing/sharedServer";

const shared = await shareServer();

const DEPLOYED = { DATABASE_URL: "postgres://db/diary", SMTP_URL: "smtps://mail", SUPPORT_EMAIL: "help@example.org" };

async function pagesWith(environment) {
  const { deployment, legal, supportEmail, crashCollector, operatorToken: token } = readSettings(environment);
  const operator = token ? { token, notify: () => undefined } : null;
  const { url } = await shared.another({ trial: !deployment, legal, supportEmail, crashCollector, operator });
  const pages = {};
  for (const [name, path] of Object.entries(LEGAL_PATHS)) {
    const response = await fetch(url + path);
    expect([response.status, response.headers.get("content-type")]).toEqual([200, "text/html; charset=utf-8"]);
    pages[name] = await response.text();
  }
  return pages;
}

test("every page names the operator, whose words stay text", async () => {
  const names = "OPERATOR_NAME OPERATOR_ADDRESS OPERATOR_PHONE OPERATOR_DETAILS PRIVACY_OFFICER PROCESSORS".split(" ");
  const given = Object.fromEntries(names.map((name) => [name, `<script>${name} & {x} *y* $&</script>`]));
  const pages = await pagesWith({ ...DEPLOYED, ...given });
  const shownOn = (page) =>
    names.filter((name) => page.includes(`&lt;script&gt;${name} &amp; {x} *y* $&amp;&lt;/script&gt;`));

  const contact = names.slice(0, 3);
  expect(shownOn(pages.imprint)).toEqual([...contact, "OPERATOR_DETAILS"]);
  expect(shownOn(pages.privacy)).toEqual([...contact, "PRIVACY_OFFICER", "PROCESSORS"]);
  expect(shownOn(pages.deleteAccount)).toEqual(contact);
  for (const page of Object.values(pages)) expect(page).not.toMatch(/<script|undefined/);
});

test.each([
  [
    "Bugsnag at crashes.example.org",
    { BUGSNAG_API_KEY: "a".repeat(32), BUGSNAG_ENDPOINT: "https://crashes.example.org" },
  ],
  ["messages to support", { OPERATOR_TOKEN: "a".repeat(16) }],
  ["up to 7 days longer", { BACKUP_DAYS: "7" }],
  ["No backups", { BACKUP_DAYS: "0" }],
])("the notice says “%s” only with %j", async (words, settings) => {
  expect((await pagesWith(DEPLOYED)).privacy).not.toContain(words);
  expect((await pagesWith({ ...DEPLOYED, ...settings })).privacy).toContain(words);
});

test("a deployment of 0.2.0 says that its operator is not named, and a trial that it is one", async () => {
  const [deployed, trial] = [await pagesWith(DEPLOYED), await pagesWith({})];
  for (const page of Object.values(deployed)) expect(page).toMatch(/has not given its name[^]*help@example\.org/);
  for (const page of Object.values(trial)) expect(page).toContain("This is a trial");
  expect(deployed.privacy).toMatch(/A mail server[^]*push service[^]*up to 30 days longer/);
  expect(trial.privacy).not.toMatch(/A mail server|providers|days longer/);
});

test.each([
  ["Markdown from Windows", "\ufeff# Datenschutz\r\n\r\nFür **Sie**\r\n"],
  ["HTML", "<h1>Datenschutz</h1>\n\n    <p>Für <strong>Sie</strong></p>"],
])("an operator's own notice in %s takes the place of ours", async (_, text) => {
  const folder = mkdtempSync(join(tmpdir(), "notice-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, "privacy.md"), text);
  const { privacy } = await pagesWith({ ...DEPLOYED, PRIVACY_FILE: join(folder, "privacy.md") });
  expect(privacy).toMatch(/<main><h1>Datenschutz<\/h1>\s*<p>Für <strong>Sie<\/strong><\/p>\s*<\/main>/);
});

test.each([
  ["", "*", "en"],
  ["", "fr-CH, de;q=0.8, en;q=0.7", "de"],
  ["?language=en", "de-DE", "en"],
  ["?language=de", "en-GB", "de"],
  ["?language=fr&language=de", "fr", "en"],
])("/privacy%s for a browser that asks for %s is in %s, and so are its links", async (query, asked, language) => {
  const response = await fetch(`${shared.url}/privacy${query}`, { headers: { "accept-language": asked } });
  const page = await response.text();
  expect(page).toContain(`<html lang="${language}">`);
  expect(page).toContain(`/imprint?language=${language}`);
  expect(page.includes("hat ein Sprachmodell übersetzt")).toBe(language === "de");
  expect(response.headers.get("vary")).toContain("accept-language");
});
