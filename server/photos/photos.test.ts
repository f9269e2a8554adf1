import { eq, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { MAX_PHOTO_BYTES } from "../../src/data/schema/photo";
import { deleteExpired } from "../accounts/erasure";
import { QUOTA_BYTES } from "../accounts/quota";
import { photos, users } from "../database/tables";
import { meal, stamp } from "../testing/changes";
import { signIn, times } from "../testing/client";
import { shareServer } from "../testing/sharedServer";

const server = await shareServer();

const jpeg = (size = 1000, filler = 7) => Buffer.alloc(size, filler).fill(Buffer.from([0xff, 0xd8, 0xff]), 0, 3);

const ask = ({ token }, id, init: RequestInit = {}, url = server.url) =>
  fetch(`${url}/api/photos/${id}`, { ...init, headers: { authorization: `Bearer ${token}`, ...init.headers } });
const put = async (phone, id, body = jpeg(), type = "image/jpeg", url = server.url) =>
  (await ask(phone, id, { method: "PUT", body, headers: { "content-type": type } }, url)).status;
const bytesOf = async (phone, id) => Buffer.from(await (await ask(phone, id)).arrayBuffer());
const missing = async (phone) => (await phone.send("GET", "/photos/missing")).body.ids;

function mealWith(photoId, minute = 0) {
  const change = meal("lunch", "", stamp(minute));
  return { ...change, data: { ...change.data, items: [], photoId } };
}

async function phoneWithMeal() {
  const [phone, id] = [await signIn(server), randomUUID()];
  expect((await phone.sync([mealWith(id)])).rejected).toEqual([]);
  return { phone, id };
}

const heldFor = ({ userId }) => server.db.$count(photos, eq(photos.userId, userId));
const storedBytesOf = async ({ userId }) =>
  (await server.db.select().from(users).where(eq(users.id, userId)))[0].storedBytes;

test("a photo is missed until it is sent, comes back as it was, and a repeat changes nothing", async () => {
  const { phone, id } = await phoneWithMeal();
  expect(await missing(phone)).toEqual([id]);
  expect((await ask(phone, id)).status).toBe(404);
  expect(await put(phone, id, jpeg(MAX_PHOTO_BYTES))).toBe(204);
  const charged = await storedBytesOf(phone);
  expect(await put(phone, id, jpeg(50, 1))).toBe(204);
  expect((await bytesOf(phone, id)).equals(jpeg(MAX_PHOTO_BYTES))).toBe(true);
  expect((await ask(phone, id)).headers.get("content-type")).toBe("image/jpeg");
  expect([await missing(phone), await storedBytesOf(phone)]).toEqual([[], charged]);
});

test("nobody fetches or replaces another's photo, even with a meal that names it", async () => {
  const { phone, id } = await phoneWithMeal();
  await put(phone, id);
  const other = await signIn(server);
  await other.sync([mealWith(id)]);
  expect((await ask(other, id)).status).toBe(404);
  expect((await ask({ token: "none" }, id)).status).toBe(401);
  expect(await put(other, id, jpeg(50, 1))).toBe(204);
  expect(await bytesOf(phone, id)).toEqual(jpeg());
});

test("what is too large, no JPEG, or named by no meal is refused", async () => {
  const { phone, id } = await phoneWithMeal();
  expect(await put(phone, id, jpeg(MAX_PHOTO_BYTES + 1))).toBe(413);
  expect(await put(phone, id, Buffer.from("<svg></svg>"))).toBe(400);
  expect(await put(phone, id, Buffer.alloc(0))).toBe(400);
  expect(await put(phone, id, jpeg(), "text/html")).toBe(415);
  expect(await put(phone, "lunch")).toBe(400);
  expect(await put(phone, randomUUID())).toBe(409);
  expect(await heldFor(phone)).toBe(0);
});

test("a meal needs a food or a photo", async () => {
  const { rejected } = await (await signIn(server)).sync([mealWith(null)]);
  expect(rejected).toMatchObject([{ message: expect.stringContaining("at least one food") }]);
});

const deletion = (minute) => ({ ...mealWith(null, minute), deleted: true, data: null });

test("a photo is out of reach and frees its room once it is replaced or its meal deleted, and returns with it", async () => {
  const { phone, id } = await phoneWithMeal();
  const withoutPhoto = await storedBytesOf(phone);
  await put(phone, id);
  const withPhoto = await storedBytesOf(phone);
  expect(withPhoto).toBeGreaterThan(withoutPhoto + 1000);

  await phone.sync([mealWith(randomUUID(), 1)]);
  expect([(await ask(phone, id)).status, await storedBytesOf(phone)]).toEqual([404, withoutPhoto]);
  await phone.sync([mealWith(id, 2)]);
  await phone.sync([deletion(3)]);
  expect([(await ask(phone, id)).status, await put(phone, id)]).toEqual([404, 409]);

  await phone.sync([mealWith(id, 4)]);
  expect([await bytesOf(phone, id), await missing(phone), await storedBytesOf(phone)]).toEqual([jpeg(), [], withPhoto]);
});

test("a deleted meal's photo is erased after 30 days, and at once with the account", async () => {
  const [waiting, leaving, keeping] = [await phoneWithMeal(), await phoneWithMeal(), await phoneWithMeal()];
  for (const { phone, id } of [waiting, leaving, keeping]) await put(phone, id);
  for (const { phone } of [waiting, leaving]) await phone.sync([deletion(1)]);
  await leaving.phone.send("DELETE", "/account");
  expect(await heldFor(leaving.phone)).toBe(0);

  const heldAfter = async (days) => {
    await server.db.update(photos).set({ expiresAt: sql`expires_at - make_interval(days => ${days})` });
    await deleteExpired(server.db);
    return [await heldFor(waiting.phone), await heldFor(keeping.phone)];
  };
  expect([await heldAfter(29), await heldAfter(1)]).toEqual([
    [1, 1],
    [0, 1],
  ]);
});

test("deleted photos give way to a new one rather than outgrow the quota", async () => {
  const { phone, id } = await phoneWithMeal();
  await put(phone, id);
  const next = randomUUID();
  await phone.sync([mealWith(next, 1)]);
  await server.db
    .update(users)
    .set({ storedBytes: QUOTA_BYTES - 2000 })
    .where(eq(users.id, phone.userId));
  expect([await put(phone, next), await heldFor(phone)]).toEqual([204, 1]);
});

test("a full account takes no photo", async () => {
  const { phone, id } = await phoneWithMeal();
  await server.db.update(users).set({ storedBytes: QUOTA_BYTES }).where(eq(users.id, phone.userId));
  expect(await put(phone, id)).toBe(413);
  expect(await missing(phone)).toEqual([id]);
});

test("a client sends at most 120 photos a minute, and can still sync", async () => {
  const { phone, id } = await phoneWithMeal();
  const { url } = await server.another();
  const statuses = await Promise.all(times(121, () => put(phone, id, jpeg(), "image/jpeg", url)));
  expect(statuses.filter((status) => status !== 204)).toEqual([429]);
  expect((await phone.at(url).sync([meal("dinner")])).applied).toHaveLength(1);
});
