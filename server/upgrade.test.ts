import { PGlite } from "@electric-sql/pglite";
import "fake-indexeddb/auto";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { Database } from "../src/data/store/database";
import { allEntries } from "../src/data/store/queries";
import { allRecords } from "../src/data/store/testing/diary";
import { putDatabase } from "../src/data/store/testing/version1";
import { VERSION_3 } from "../src/data/store/testing/version3";
import { save, saveSingle } from "../src/data/store/write";
import { createApi } from "../src/data/sync/api";
import { syncRound } from "../src/data/sync/round";
import { newPhone } from "../src/data/sync/testing/phone";
import { lineageIn020 } from "../src/data/sync/testing/releases";
import { ROW_BYTES } from "./accounts/quota";
import { openPglite } from "./database/embedded";
import { openPostgres } from "./database/postgres";
import { users } from "./database/tables";
import { stamp } from "./testing/changes";
import { clientOf, signIn } from "./testing/client";
import phones from "./testing/release-0.1.0/phones.json";
import phonesOf020 from "./testing/release-0.2.0/phones.json";
import { createPostgresDatabase, postgresUrl, queryPostgres } from "./testing/testDatabase";
import { startTestServer } from "./testing/testServer";

async function upgradePostgres(dump) {
  const { url, drop } = await createPostgresDatabase();
  await queryPostgres(url, dump);
  return { ...(await openPostgres(url)), remove: drop };
}

async function upgradePglite(dump) {
  const folder = mkdtempSync(join(tmpdir(), "upgrade-"));
  const old = await PGlite.create(folder);
  await old.exec(dump);
  await old.close();
  return { ...(await openPglite(folder)), remove: () => rmSync(folder, { recursive: true }) };
}

/** Today's server on what a release wrote, as if the upgrade came a moment after the dump. */
async function upgradeFrom(release) {
  const dump = `${readFileSync(new URL(`testing/release-${release}/database.sql`, import.meta.url), "utf8")}
    update sessions set expires_at = now() + interval '30 days';
    update sign_in_codes set expires_at = now() + interval '10 minutes';`;
  const database = await (postgresUrl ? upgradePostgres(dump) : upgradePglite(dump));
  const server = await startTestServer({ db: database.db });
  return { ...server, close: () => server.close().then(database.close).then(database.remove) };
}

const server = await upgradeFrom("0.1.0");
afterAll(server.close);

const withToken = (token, { url } = server) => clientOf(url, { authorization: `Bearer ${token}` });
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

test("a database that 0.2.0 wrote opens whole, and what its phone had not sent merges with today's edits", async () => {
  const upgraded = await upgradeFrom("0.2.0");
  onTestFinished(upgraded.close);
  const { token, email, cursor, changes, messages, deleted } = phonesOf020;
  const client = withToken(token, upgraded);
  expect((await client.pull()).changes).toEqual(changes);
  expect(await client.sync([], cursor)).toMatchObject({ serverChanges: [], more: false });
  expect((await client.send("GET", "/support/messages")).body).toEqual(messages);
  expect((await withToken(deleted.token, upgraded).send("GET", "/reports")).body.code).toBe("account_deleted");
  expect((await client.send("POST", "/auth/deleted", deleted)).body).toEqual({ isDeleted: true });

  const api = createApi(upgraded.url);
  const today = await newPhone(upgraded.url, email);
  await today.sync();
  const { id, photoId, items } = (await allEntries(today.db, "meal")).find((meal) => meal.photoId);
  const jpeg = Buffer.from(await api.photosFor(token).download(photoId));
  expect(VERSION_3.exported.photos).toContainEqual({
    id: photoId,
    dataUrl: `data:image/jpeg;base64,${jpeg.toString("base64")}`,
  });

  // The phone of 0.2.0 has changed the soup's portion and the dose.
  await save(today.db, "meal", id, { items: items.with(0, { name: "Minestrone", portion: null }) });
  await saveSingle(today.db, "history", { preventiveMeds: ["Magnesium", "Topiramate 100 mg"], weightKg: 70 });
  await today.sync();
  await putDatabase(VERSION_3.database);
  const old = new Database(VERSION_3.database.name);
  await syncRound(old, api.exchangeFor(token));
  await today.sync();

  expect(await allRecords(old)).toEqual(await allRecords(today.db));
  expect((await old.records("meal").get(id)).data.items).toEqual([
    { name: "Minestrone", portion: "2 bowls" },
    items[1],
  ]);
  expect(await old.single("history")).toMatchObject({
    preventiveMeds: ["Magnesium", expect.stringMatching(/^Topiramate (50|100) mg$/)],
    weightKg: 70,
  });
  expect(await allEntries(today.db, "migraineDay")).toMatchObject([{ intensity: 7, note: "Slept badly" }]);
});

test("the tests' stand-in for 0.2.0 writes the lineage that the release wrote", () => {
  for (const kind of ["history", "meal"]) {
    const isEarlierVersionOf = (record) => (change) => change.id === record.id && change.updatedAt < record.updatedAt;
    const edited = VERSION_3.database.stores[kind].rows.find((row) =>
      phonesOf020.changes.some(isEarlierVersionOf(row)),
    );
    const earlier = phonesOf020.changes.find(isEarlierVersionOf(edited));
    expect(lineageIn020(earlier, edited, edited.lineage.at(-1))).toEqual(edited.lineage);
  }
});
