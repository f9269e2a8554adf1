import envPaths from "env-paths";
import { isIPv6 } from "node:net";
import { resolve } from "node:path";
import * as z from "zod";
import { emailAddress } from "../../src/data/schema/fields";
import { StartError } from "./StartError";

const TRIAL_SUPPORT_EMAIL = "support@example.org";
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
  OPERATOR_TOKEN: secret.optional()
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
  "  support list                 List the support threads, unanswered first.",
  "  support show USER_ID         Print one thread.",
  "  support reply USER_ID TEXT   Answer it. With - as the text, read standard input.",
  "  deletions                    Print the list of deleted accounts. It holds no address.",
  "  after-restore FILE...        End all sessions, and repeat the deletions in those lists or logs. - is standard input.",
  "",
  "Settings are environment variables:",
  ...Object.entries(environmentSchema.shape).map(([name, { description }]) => `  ${name.padEnd(17)}${description}`),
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
