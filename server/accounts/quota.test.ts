import { eq, sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { records, users } from "../database/tables";
import { meal, readings, report, stamp } from "../testing/changes";
import { signIn } from "../testing/client";
import { shareServer } from "../testing/sharedServer";
import { QUOTA_BYTES, ROW_BYTES } from "./quota";

const server = await shareServer();

const storedBytesOf = async ({ userId }) =>
  (await server.db.select().from(users).where(eq(users.id, userId)))[0].storedBytes;
const deleted = (change) => ({ ...change, updatedAt: stamp(9), deleted: true, data: null });

test("an account's count follows its records through edits, losers and deletions", async () => {
  const phone = await signIn(server);
  await phone.sync([meal("a"), meal("b"), meal("b", "rye bread with żurek", stamp(1)), ...readings(3)]);
  await phone.sync([meal("b", "a loser"), deleted(meal("a")), deleted(meal("never sent"))]);
  await phone.postReport(report("r"));
  const [{ total }] = await server.db
    .select({ total: sql`sum(${records.sizeBytes} + ${ROW_BYTES})`.mapWith(Number) })
    .from(records)
    .where(eq(records.userId, phone.userId));
  expect(await storedBytesOf(phone)).toBe(total);
});

test("five years of sensor readings take less than a fortieth of the quota", async () => {
  const phone = await signIn(server);
  await phone.sync(readings(1000));
  expect(525 * (await storedBytesOf(phone))).toBeLessThan(QUOTA_BYTES / 40);
});

test("a full account refuses what would add to it, says why, and still deletes", async () => {
  const phone = await signIn(server);
  const imported = readings(10);
  await phone.sync([meal("kept", "porridge"), ...imported]);
  await server.db.update(users).set({ storedBytes: QUOTA_BYTES }).where(eq(users.id, phone.userId));

  const { applied, rejected } = await phone.sync([meal("new"), meal("kept", "egg", stamp(1)), deleted(meal("unsent"))]);
  expect(applied.map(({ id }) => id)).toEqual(["kept", "unsent"]);
  expect(rejected).toEqual([
    {
      kind: "meal",
      id: "new",
      code: "account_full",
      values: { limit: 10 },
      message: expect.stringContaining("Your account is full (10 GB)"),
    },
  ]);
  expect(await phone.send("POST", "/reports", report("r"))).toMatchObject({
    status: 413,
    body: { code: "account_full" },
  });

  expect((await phone.sync(imported.map(deleted))).rejected).toEqual([]);
  expect((await phone.sync([meal("new")])).rejected).toEqual([]);
  expect((await phone.send("DELETE", "/account")).status).toBe(204);
});
