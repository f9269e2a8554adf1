import { PGlite } from "@electric-sql/pglite";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { ROW_BYTES } from "./accounts/quota";
import { openPglite } from "./database/embedded";
import { openPostgres } from "./database/postgres";
import { users } from "./database/tables";
import { stamp } from "./testing/changes";
import { clientOf, signIn } from "./testing/client";
import phones from "./testing/release-0.1.0/phones.json";
import { createPostgresDatabase, postgresUrl, queryPostgres } from "./testing/testDatabase";
import { startTestServer } from "./testing/testServer";

/** As if the upgrade came a moment after the dump. */
const dump = `${readFileSync(new URL("testing/release-0.1.0/database.sql", import.meta.url), "utf8")}
  update sessions set expires_at = now() + interval '30 days';
  update sign_in_codes set expires_at = now() + interval '10 minutes';`;

async function upgradePostgres() {
  const { url, drop } = await createPostgresDatabase();
  await queryPostgres(url, dump);
  return { ...(await openPostgres(url)), remove: drop };
}

async function upgradePglite() {
  const folder = mkdtempSync(join(tmpdir(), "upgrade-"));
  const old = await PGlite.create(folder);
  await old.exec(dump);
  await old.close();
  return { ...(await openPglite(folder)), remove: () => rmSync(folder, { recursive: true }) };
}

const database = await (postgresUrl ? upgradePostgres() : upgradePglite());
const server = await startTestServer({ db: database.db });
afterAll(() => server.close().then(database.close).then(database.remove));

const withToken = (token) => clientOf(server.url, { authorization: `Bearer ${token}` });
const ofKind = (kind) => phones.changes.filter((change) => change.kind === kind);

test("a database that 0.1.0 wrote opens whole, with its tokens, cursors and mailed codes", async () => {
  const phone = withToken(phones.token);
  expect((await phone.pull()).changes).toEqual(phones.changes);
  expect(await phone.sync([], phones.cursor)).toMatchObject({ serverChanges: [], more: false });
  expect((await phone.verify(phones.email, phones.mailedCode)).body.user.id).toBe(phones.userId);
  const dataBytes = phones.changes.reduce((sum, { data }) => sum + Buffer.byteLength(JSON.stringify(data)), 0);
  expect(await server.db.select().from(users)).toMatchObject([
    { storedBytes: dataBytes + phones.changes.length * ROW_BYTES },
  ]);
  expect((await withToken(phones.deletedToken).send("GET", "/reports")).body.code).toBe("account_deleted");
});

test("every request of 0.1.0's API still works, with each kind of record as 0.1.0 sent it", async () => {
  const phone = await signIn(server);
  const changes = phones.changes.filter(({ kind }) => kind !== "history" && kind !== "report");
  const { applied, rejected, now } = await phone.sync(changes);
  expect([applied.length, rejected]).toEqual([changes.length, []]);

  for (const [method, path, kind] of [
    ["PUT", "/anamnesis", "history"],
    ["POST", "/reports", "report"],
  ]) {
    const [{ id, updatedAt, data }] = ofKind(kind);
    const { body } = await phone.send(method, path, { id, updatedAt, data, since: now });
    expect(body.applied).toEqual([{ kind, id, updatedAt }]);
    expect((await phone.send("GET", path)).body).toEqual(ofKind(kind));
  }

  const [day] = ofKind("migraineDay");
  const [later, stale] = [2, 1].map((minute) => ({
    ...day,
    updatedAt: stamp(minute),
    data: { ...day.data, intensity: minute },
  }));
  const { now: caughtUp } = await phone.sync([later]);
  expect((await phone.sync([stale], caughtUp)).serverChanges).toEqual([later]);
  expect((await phone.send("DELETE", "/account")).status).toBe(204);
  expect((await phone.send("POST", "/auth/logout")).status).toBe(204);
});
