import envPaths from "env-paths";
import { readFileSync } from "node:fs";
import { isIPv6 } from "node:net";
import { resolve } from "node:path";
import * as z from "zod";
import { emailAddress } from "../../src/data/schema/fields";
import { reasonOf, StartError } from "./StartError";

const TRIAL_SUPPORT_EMAIL = "support@example.org";
const DEFAULT_BACKUP_DAYS = 30;
const LOG_LEVELS = ["error", "warn", "info", "silent"] as const;

const listOf = (isItem: (item: string) => boolean, expected: string) =>
  z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((items) => items.every(isItem), `must list ${expected}, separated by commas`);

const accepts = (schema: z.ZodType) => (value: string) => schema.safeParse(value).success;

const urlOf = (protocol: RegExp, example: string) =>
  z.string().refine((url) => URL.canParse(url) && protocol.test(url), `must be a URL such as ${example}`);

const port = z
  .string()
  .refine((digits) => /^\d+$/.test(digits) && Number(digits) <= 65535, "must be a number from 0 to 65535")
  .transform(Number);

const secret = z
  .string()
  .regex(/^[!-~]{16,}$/, "must be 16 or more ASCII characters without spaces, such as from `openssl rand -hex 32`");

const freeText = (description: string) => z.string().optional().describe(description);

const mailbox = z.string().refine(accepts(emailAddress), "must be an e-mail address");

const isOrigin = (origin: string) => /^[a-z][a-z\d+.-]*:\/\/[a-z\d.:[\]-]+$/.test(origin);

/** A range of length zero would let every client name its own address. */
const isProxy = (proxy: string) =>
  !proxy.endsWith("/0") &&
  accepts(z.union([z.enum(["loopback", "linklocal", "uniquelocal"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))(
    proxy,
  );

const isLoopback = (host: string) =>
  host === "localhost" || host === "::1" || (host.startsWith("127.") && accepts(z.ipv4())(host));

/** Whether mail could leave this machine unencrypted. */
export function allowsCleartext(smtpUrl: string) {
  const { protocol, hostname, searchParams } = new URL(smtpUrl);
  return (
    protocol === "smtp:" && searchParams.get("requireTLS") !== "true" && !isLoopback(hostname.replace(/[[\]]/g, ""))
  );
}

export const httpUrl = (host: string, port: number) => `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

const environmentSchema = z.object({
  PORT: port.prefault("3000").describe("Port to listen on, or 0 for any free one. Default: 3000."),
  HOST: z
    .string()
    .default("127.0.0.1")
    .describe("Address to listen on. A trial takes loopback only. Default: 127.0.0.1."),
  DATA_DIR: z
    .string()
    .default(envPaths("migraine-nutrition-therapy", { suffix: "" }).data)
    .describe("Folder of a trial's database. Default: migraine-nutrition-therapy in your data folder."),
  DATABASE_URL: urlOf(/^postgres(ql)?:\/\//, "postgres://user:password@host/database")
    .optional()
    .describe("PostgreSQL database. Required to deploy."),
  SMTP_URL: urlOf(/^smtps?:\/\/[^/]/, "smtps://user:password@host")
    .optional()
    .describe("Mail server that sends the sign-in codes. Required to deploy."),
  SUPPORT_EMAIL: mailbox
    .optional()
    .describe(`Address that the app shows for help. Required to deploy. In a trial: ${TRIAL_SUPPORT_EMAIL}.`),
  MAIL_FROM: mailbox.optional().describe("Sender of the sign-in codes. Default: SUPPORT_EMAIL."),
  OPERATOR_NAME: freeText("Your legal name, for the imprint, the privacy notice and the consent."),
  OPERATOR_ADDRESS: freeText("Your street address."),
  OPERATOR_PHONE: freeText("Your phone number."),
  OPERATOR_DETAILS: freeText("Further lines of the imprint, separated by semicolons."),
  PRIVACY_OFFICER: freeText("How to reach your data protection officer."),
  PROCESSORS: freeText("Who hosts the server and carries its mail, and in which countries."),
  BACKUP_DAYS: z
    .string()
    .regex(/^\d{1,4}$/, "must be a number of days, or 0 if you keep no backups")
    .transform(Number)
    .optional()
    .describe(`How long you keep backups. Default: ${DEFAULT_BACKUP_DAYS}, and 0 in a trial.`),
  PRIVACY_FILE: freeText("A file of Markdown or HTML that replaces the privacy notice."),
  INVITATIONS: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["off", "required"], "must be off or required"))
    .prefault("off")
    .describe("off, or required for a new account. Default: off."),
  OPERATOR_TOKEN: secret
    .optional()
    .describe("Secret that opens the support threads. Without it, a deployment's app offers SUPPORT_EMAIL alone."),
  SERVER_URL: urlOf(/^https?:\/\/[^/@]+\/?$/, "https://app.example.org")
    .optional()
    .describe("Where the support command finds the server of OPERATOR_TOKEN. Default: HOST and PORT."),
  METRICS_TOKEN: secret.optional().describe("Secret that opens /api/metrics. Without it, there are no metrics."),
  BUGSNAG_API_KEY: z
    .string()
    .regex(/^[\da-f]{32}$/i, "must be a project's notifier key of 32 hexadecimal digits")
    .optional()
    .describe("Lets patients opt in to crash reports. Without it, none is offered or sent."),
  BUGSNAG_ENDPOINT: urlOf(/^https?:\/\/[\w.:[\]-]+(\/|$)/, "https://bugsnag.example.org")
    .optional()
    .describe("Where crash reports go. Default: Bugsnag's own service."),
  TRUST_PROXY: listOf(isProxy, "IP addresses, CIDR ranges, loopback, linklocal or uniquelocal")
    .prefault("loopback")
    .describe("Proxies whose X-Forwarded-For names the client. Default: loopback."),
  CORS_ORIGINS: listOf(isOrigin, "origins such as https://app.example.org, in lower case and without a path")
    .prefault("capacitor://localhost,https://localhost")
    .describe("Other origins that may call the API. Default: capacitor://localhost,https://localhost."),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`)
    .optional()
    .describe(`One of ${LOG_LEVELS.join(", ")}. Default: info, and warn in a trial.`),
});

export const HELP = [
  "Usage: migraine-nutrition-therapy [COMMAND]",
  "",
  "Serves the app and its API. Without DATABASE_URL and SMTP_URL it runs as a trial, which",
  "keeps its data in DATA_DIR and prints the sign-in codes here.",
  "",
  "Commands, which take the same settings as the server:",
  "  check [ADDRESS]              Try the settings, the database and the mail server. Mail ADDRESS a test.",
  "  invitations new N LAST_DAY   Make a code that opens N accounts until a day, given as YYYY-MM-DD.",
  "  invitations list             List the codes that can still be used.",
  "  invitations revoke CODE      End one.",
  "  support list                 List the support threads, unanswered first.",
  "  support show USER_ID         Print one thread.",
  "  support reply USER_ID TEXT   Answer it. With - as the text, read standard input.",
  "  deletions                    Print the list of deleted accounts. It holds no address.",
  "  after-restore FILE...        End all sessions, and repeat the deletions in those lists or logs. - is standard input.",
  "",
  "Settings are environment variables:",
  ...Object.entries(environmentSchema.shape).map(([name, { description }]) => `  ${name.padEnd(18)}${description}`),
].join("\n");

/** Null for a trial. Half a deployment is refused: it would print real patients' codes, or mail them for a trial. */
function deploymentOf({ DATABASE_URL, SMTP_URL, SUPPORT_EMAIL, MAIL_FROM, HOST }: z.infer<typeof environmentSchema>) {
  if (DATABASE_URL && SMTP_URL && SUPPORT_EMAIL) {
    return { databaseUrl: DATABASE_URL, smtpUrl: SMTP_URL, mailFrom: MAIL_FROM ?? SUPPORT_EMAIL };
  }
  if (!DATABASE_URL && !SMTP_URL && isLoopback(HOST)) return null;

  const cause = DATABASE_URL ? "DATABASE_URL is set" : SMTP_URL ? "SMTP_URL is set" : `HOST is ${HOST}, not loopback`;
  const missing = Object.entries({ DATABASE_URL, SMTP_URL, SUPPORT_EMAIL }).flatMap(([name, value]) =>
    value ? [] : name,
  );
  throw new StartError(
    `${cause}, so this is a deployment, which also needs ${new Intl.ListFormat("en-GB").format(missing)}.`,
  );
}

/** Bugsnag has two services, and its own library tells them apart by the start of the key. */
function crashCollectorOf({ BUGSNAG_API_KEY: apiKey, BUGSNAG_ENDPOINT }: z.infer<typeof environmentSchema>) {
  if (!apiKey) return undefined;
  const service = apiKey.startsWith("00000") ? "https://notify.bugsnag.smartbear.com" : "https://notify.bugsnag.com";
  return { apiKey, endpoint: BUGSNAG_ENDPOINT ?? service };
}

function readNotice(path: string) {
  try {
    const notice = new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(path));
    if (!notice.trim()) throw new Error("it is empty");
    return notice;
  } catch (error) {
    throw new StartError(`PRIVACY_FILE must be a file of text in UTF-8: ${reasonOf(error)}.`);
  }
}

const legalDetailsOf = (data: z.infer<typeof environmentSchema>, isTrial: boolean) => ({
  name: data.OPERATOR_NAME,
  address: data.OPERATOR_ADDRESS,
  phone: data.OPERATOR_PHONE,
  details: data.OPERATOR_DETAILS,
  privacyOfficer: data.PRIVACY_OFFICER,
  processors: data.PROCESSORS,
  backupDays: data.BACKUP_DAYS ?? (isTrial ? 0 : DEFAULT_BACKUP_DAYS),
  ownPrivacyNotice: data.PRIVACY_FILE && readNotice(data.PRIVACY_FILE),
});

export type LegalDetails = ReturnType<typeof legalDetailsOf>;

export const namesOperator = ({ name, address }: LegalDetails) => Boolean(name && address);

/** No reason not to start, since a deployment of 0.2.0 has neither setting. */
export const NO_OPERATOR =
  "Set OPERATOR_NAME and OPERATOR_ADDRESS. Without them, the imprint, the privacy notice and the consent are incomplete.";

/** A message names a wrong setting but never quotes a URL, which may hold a password. */
function readEnvironment(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new StartError(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(" "));
  return data;
}

export interface DatabasePlace {
  databaseUrl: string | undefined;
  dataDir: string;
}

/** All that a command on the database needs. */
export function readDatabasePlace(environment: NodeJS.ProcessEnv): DatabasePlace {
  const { DATABASE_URL } = readEnvironment(environment);
  return { databaseUrl: DATABASE_URL, dataDir: DATABASE_URL ? "" : readSettings(environment).dataDir };
}

export function readSettings(environment: NodeJS.ProcessEnv) {
  const data = readEnvironment(environment);
  const deployment = deploymentOf(data);
  if (data.METRICS_TOKEN && data.METRICS_TOKEN === data.OPERATOR_TOKEN) {
    throw new StartError("METRICS_TOKEN must differ from OPERATOR_TOKEN, which opens patients' messages.");
  }
  return {
    deployment,
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    supportEmail: data.SUPPORT_EMAIL ?? TRIAL_SUPPORT_EMAIL,
    legal: legalDetailsOf(data, !deployment),
    needsInvitation: data.INVITATIONS === "required",
    operatorToken: data.OPERATOR_TOKEN,
    metricsToken: data.METRICS_TOKEN,
    serverUrl: data.SERVER_URL ?? httpUrl(data.HOST, data.PORT),
    crashCollector: crashCollectorOf(data),
    trustProxy: data.TRUST_PROXY,
    corsOrigins: data.CORS_ORIGINS,
    logLevel: data.LOG_LEVEL ?? (deployment ? "info" : "warn"),
  };
}

export type Settings = ReturnType<typeof readSettings>;
