import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import { emailAddress } from "../../src/data/schema/fields";
import { openInvitations } from "../accounts/invitations";
import { mailer, verifyMailServer } from "../config/mail";
import { allowsCleartext, namesOperator, NO_OPERATOR, type Settings } from "../config/settings";
import { reasonOf, StartError } from "../config/StartError";
import { describeDatabase } from "../database/open";

const DATABASE_TIMEOUT_MS = 10_000;
const OLDEST_POSTGRESQL = 15;

type Deployment = NonNullable<Settings["deployment"]>;

/** A note names what is off by choice. Only a problem fails the command. */
type Finding = ["ok" | "note" | "PROBLEM", string];

interface DatabaseFacts {
  version: number;
  encoding: string;
  mayWrite: boolean;
  hasTables: boolean;
}

const FACTS = `select
  current_setting('server_version_num')::int / 10000 as version,
  current_setting('server_encoding') as encoding,
  has_database_privilege(current_database(), 'create') and has_schema_privilege('public', 'create')
    and current_setting('transaction_read_only') = 'off' as "mayWrite",
  to_regclass('invitations') is not null as "hasTables"`;

/** It only reads, so it neither creates nor migrates a database. */
async function checkDatabase({ databaseUrl }: Deployment, needsInvitation: boolean): Promise<Finding[]> {
  const name = describeDatabase({ databaseUrl, dataDir: "" });
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  try {
    // A lost connection also fails its query.
    await client.on("error", () => undefined).connect();
    const { version, encoding, mayWrite, hasTables } = (await client.query<DatabaseFacts>(FACTS)).rows[0]!;
    if (version < OLDEST_POSTGRESQL) throw new Error(`it is version ${version}, not ${OLDEST_POSTGRESQL} or later`);
    if (encoding !== "UTF8") throw new Error(`its encoding is ${encoding}, not UTF8`);
    if (!mayWrite) throw new Error("this role cannot create tables in it");
    const findings: Finding[] = [["ok", `${name} can be used.`]];
    if (needsInvitation && !(hasTables && (await openInvitations(drizzle(client))).length > 0)) {
      findings.push(["note", "No invitation is open, so no new patient can join. Run: invitations new"]);
    }
    return findings;
  } catch (error) {
    return [["PROBLEM", `DATABASE_URL: ${name} cannot be used: ${reasonOf(error)}.`]];
  } finally {
    await client.end();
  }
}

async function checkMail({ smtpUrl, mailFrom }: Deployment, address?: string): Promise<Finding[]> {
  const { host } = new URL(smtpUrl);
  const findings: Finding[] = [];
  try {
    if (address) await mailer(smtpUrl, mailFrom)(address, { subject: "Test", text: "This server can send mail." });
    else await verifyMailServer(smtpUrl);
    const outcome = address ? `took a message for ${address}` : "answers. To try a message too, run: check ADDRESS";
    findings.push(["ok", `The mail server at ${host} ${outcome}.`]);
  } catch (error) {
    findings.push(["PROBLEM", `SMTP_URL: the mail server at ${host} cannot be used: ${reasonOf(error)}.`]);
  }
  if (allowsCleartext(smtpUrl)) {
    findings.push(["PROBLEM", "SMTP_URL lets sign-in codes travel unencrypted. Use smtps://, or add ?requireTLS=true"]);
  }
  return findings;
}

function checkSettings({ legal, operatorToken, metricsToken }: Settings): Finding[] {
  const findings: (Finding | false)[] = [
    namesOperator(legal) ? ["ok", `The imprint and the consent name ${legal.name}.`] : ["PROBLEM", NO_OPERATOR],
    !legal.processors &&
      !legal.ownPrivacyNotice && ["note", "Without PROCESSORS, the privacy notice cannot say who hosts this server."],
    !operatorToken && ["note", "Without OPERATOR_TOKEN, patients reach support by e-mail alone."],
    !metricsToken && ["note", "Without METRICS_TOKEN, there are no metrics."],
    ["note", "Push needs no setting, but outgoing HTTPS, which is not tried here. See push_failures_total."],
  ];
  return findings.filter((finding) => finding !== false);
}

/** Settings that would keep the server from starting have been refused by now, with their causes. */
export async function check(settings: Settings, [address, ...rest]: string[]) {
  if (rest.length > 0 || (address && !emailAddress.safeParse(address).success)) {
    throw new StartError("Use: check, or check ADDRESS to send that e-mail address a test message.");
  }
  const { deployment, needsInvitation } = settings;
  if (!deployment) throw new StartError("These are a trial's settings. Give this command those of the deployment.");

  const tried = await Promise.all([checkDatabase(deployment, needsInvitation), checkMail(deployment, address)]);
  const findings = [...tried.flat(), ...checkSettings(settings)];
  for (const [level, text] of findings) console.log(`${level.padEnd(9)}${text}`);
  if (findings.some(([level]) => level === "PROBLEM")) process.exitCode = 1;
}
