import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { inProject } from "../testing/serverProcess";
import { allowsCleartext, HELP, readSettings } from "./settings";

const deployed = {
  DATABASE_URL: "postgres://app:secret@db.example.org/diary",
  SMTP_URL: "smtps://app:secret@mail.example.org",
  SUPPORT_EMAIL: "help@example.org",
};

test("without settings, or with empty ones, the server is a trial on loopback with its data outside the package", () => {
  const settings = readSettings({ PORT: "", DATABASE_URL: " ", DATA_DIR: "" });
  expect(settings).toMatchObject({
    deployment: null,
    host: "127.0.0.1",
    port: 3000,
    supportEmail: "support@example.org",
  });
  expect(settings.dataDir).toContain("migraine-nutrition-therapy");
  expect(settings.dataDir.startsWith(inProject(""))).toBe(false);
});

test("a deployment may listen anywhere, and mails from the support address unless told otherwise", () => {
  expect(readSettings({ ...deployed, HOST: "0.0.0.0", TRUST_PROXY: "10.0.0.0/8, ::1," })).toMatchObject({
    host: "0.0.0.0",
    trustProxy: ["10.0.0.0/8", "::1"],
    deployment: { mailFrom: "help@example.org" },
  });
  expect(readSettings({ ...deployed, MAIL_FROM: "codes@example.org" }).deployment.mailFrom).toBe("codes@example.org");
});

test.each([
  [{ PORT: "http" }, "PORT must be a number from 0 to 65535."],
  [{ PORT: "70000" }, "PORT must be a number from 0 to 65535."],
  [
    { HOST: "0.0.0.0" },
    "not loopback, so this is a deployment, which also needs DATABASE_URL, SMTP_URL and SUPPORT_EMAIL.",
  ],
  [{ HOST: "127.example.org" }, "not loopback"],
  [{ ...deployed, SMTP_URL: "" }, "DATABASE_URL is set, so this is a deployment, which also needs SMTP_URL."],
  [{ ...deployed, DATABASE_URL: "" }, "SMTP_URL is set, so this is a deployment, which also needs DATABASE_URL."],
  [{ ...deployed, SUPPORT_EMAIL: "" }, "also needs SUPPORT_EMAIL."],
  [{ ...deployed, DATABASE_URL: "mysql://app:secret@db.example.org" }, "DATABASE_URL must be a URL"],
  [{ ...deployed, SMTP_URL: "app:secret@mail.example.org" }, "SMTP_URL must be a URL"],
  [{ SUPPORT_EMAIL: "help" }, "SUPPORT_EMAIL must be an e-mail address."],
  [{ INVITATIONS: "yes" }, "INVITATIONS must be off or required."],
  [{ BACKUP_DAYS: "30 days" }, "BACKUP_DAYS must be a number of days"],
  [{ PRIVACY_FILE: "missing.md" }, "PRIVACY_FILE must be a file of text in UTF-8: ENOENT"],
  [{ PRIVACY_FILE: inProject("public/icon-192.png") }, "PRIVACY_FILE must be a file of text in UTF-8"],
  [{ METRICS_TOKEN: "secret" }, "METRICS_TOKEN must be 16 or more"],
  [{ METRICS_TOKEN: "secret".repeat(3), OPERATOR_TOKEN: "secret".repeat(3) }, "must differ from OPERATOR_TOKEN"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY must list IP addresses"],
  [{ TRUST_PROXY: "0.0.0.0/0" }, "TRUST_PROXY must list IP addresses"],
  [{ CORS_ORIGINS: "*" }, "CORS_ORIGINS must list origins"],
  [{ CORS_ORIGINS: "https://app.example.org/" }, "without a path"],
  [{ PORT: "-1", LOG_LEVEL: "loud" }, "65535. LOG_LEVEL must be one of"],
])("%j is refused with its cause, and no password is quoted", (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
  expect(() => readSettings(environment)).not.toThrow("secret");
});

test("the manual lists the same settings as the help", () => {
  const manual = readFileSync(inProject("docs/deployment.md"), "utf8");
  expect(manual.match(/(?<=^\| `)[A-Z_]+/gm)).toEqual(HELP.match(/(?<=^ {2})[A-Z_]+(?= +\w)/gm));
});

test("crash reports need a key, and go where the operator says", () => {
  const [apiKey, endpoint] = ["0123456789abcdef0123456789abcdef", "http://127.0.0.1:9000/events"];
  expect(readSettings({ BUGSNAG_ENDPOINT: endpoint }).crashCollector).toBeUndefined();
  expect(readSettings({ BUGSNAG_API_KEY: apiKey, BUGSNAG_ENDPOINT: endpoint }).crashCollector).toEqual({
    apiKey,
    endpoint,
  });
  expect(() => readSettings({ BUGSNAG_API_KEY: "secret" })).toThrow("BUGSNAG_API_KEY must be");
  expect(() => readSettings({ BUGSNAG_API_KEY: apiKey, BUGSNAG_ENDPOINT: "collector" })).toThrow(
    "BUGSNAG_ENDPOINT must be",
  );
});

test.each([
  ["smtp://mail.example.org", true],
  ["smtp://mail.example.org?requireTLS=true", false],
  ["smtps://mail.example.org", false],
  ["smtp://[::1]:25", false],
])("%s may carry mail unencrypted: %s", (url, allows) => expect(allowsCleartext(url)).toBe(allows));
