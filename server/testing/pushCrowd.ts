import { toInstant } from "../../src/data/time/calendar";
import { openPostgres } from "../database/postgres";
import { signIn } from "./client";
import { startMailbox } from "./mailbox";
import { reminderIn, startPushService } from "./pushService";
import { startFromSource } from "./serverProcess";
import { createPostgresDatabase } from "./testDatabase";
import { startTestServer } from "./testServer";

/** A PostgreSQL database in which each of many patients has uploaded a schedule, and servers to start on it. */
export async function gatherCrowd(patientCount: number, minutesAhead: number[]) {
  const [service, database, mailbox] = await Promise.all([
    startPushService(),
    createPostgresDatabase(),
    startMailbox(),
  ]);
  const { db, close } = await openPostgres(database.url);
  const taking = await startTestServer({ db, pushServices: service.asOnlyService });
  const fromMs = Date.now();
  const reminders = minutesAhead.map((minutes) => ({ ...reminderIn(minutes, minutes, fromMs), validForMin: 120 }));
  let left = patientCount;
  async function subscribeSome() {
    while (left-- > 0) {
      const phone = await signIn(taking);
      const subscription = service.subscribe((await phone.send("GET", "/push/key")).body.publicKey);
      const { status } = await phone.send("PUT", "/push/schedule", {
        subscription,
        now: toInstant(Date.now()),
        reminders,
      });
      if (status !== 204) throw new Error(`The schedule was answered with ${status}.`);
    }
  }
  await Promise.all(Array.from({ length: 8 }, subscribeSome));
  await taking.close();

  const servers = [];
  const settings = { DATABASE_URL: database.url, SMTP_URL: mailbox.url, SUPPORT_EMAIL: "help@example.org" };
  return {
    db,
    service,
    async startServer() {
      const env = { ...settings, NODE_EXTRA_CA_CERTS: service.certificatePath };
      const server = startFromSource(import.meta.resolve("./pushingServer.ts"), env, service.origin);
      servers.push(server);
      await server.printed(/(running) at/);
      return server;
    },
    async close() {
      await Promise.all(servers.map((server) => server.stop("SIGKILL")));
      service.close();
      await mailbox.close();
      await close().finally(database.drop);
    },
  };
}
