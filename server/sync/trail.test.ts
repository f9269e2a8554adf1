import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { records } from "../database/tables";
import { history, meal, stamp } from "../testing/changes";
import { signIn, times } from "../testing/client";
import { shareServer } from "../testing/sharedServer";

const server = await shareServer();

const answered = (minute, answers) => ({ ...history(64, stamp(minute)), data: { ...history().data, ...answers } });
const storedAnswers = async (client) => (await client.send("GET", "/anamnesis")).body[0].data;

/** Two programs. The second has seen an allergy to egg, and not the pregnancy and the allergy that followed. */
async function oneBehind() {
  const ahead = await signIn(server);
  const behind = await signIn(server, ahead.email);
  const { now } = await ahead.putHistory(answered(0, { allergies: ["Egg"] }));
  await ahead.putHistory(answered(1, { allergies: ["Egg", "Kiwi"], pregnant: true }), now);
  return { ahead, behind, since: now };
}

test("a change without lineage removes only what its cursor had seen, and the rest once it has seen that", async () => {
  const { behind, since } = await oneBehind();
  const reply = await behind.putHistory(answered(2, { weightKg: 70 }), since);
  expect(reply.serverChanges).toMatchObject([{ data: { allergies: ["Kiwi"], pregnant: true, weightKg: 70 } }]);
  await behind.putHistory(answered(3, {}), reply.now);
  expect(await storedAnswers(behind)).toEqual(history().data);
});

test("without a cursor it replaces the record, also on a later page of that first sync", async () => {
  const { ahead, behind } = await oneBehind();
  await behind.putHistory(answered(2, {}));
  expect(await storedAnswers(behind)).toEqual(history().data);

  await ahead.putHistory(answered(3, { allergies: ["Kiwi"] }));
  await ahead.sync([meal("a")]);
  await ahead.putHistory(answered(4, { allergies: ["Fish"] }));
  const { body } = await behind.send("POST", "/sync", { changes: [], since: null, limit: 1 });
  await behind.putHistory(answered(5, {}), body.now);
  expect([body.more, await storedAnswers(behind)]).toEqual([true, history().data]);
});

test("a repeat does not bring back what has been removed since", async () => {
  const { ahead, behind, since } = await oneBehind();
  const change = answered(2, { allergies: ["Egg", "Fish"] });
  const { now } = await behind.putHistory(change, since);
  await ahead.putHistory(answered(3, {}), now);
  await behind.putHistory(change, since);
  expect(await storedAnswers(behind)).toEqual(history().data);
});

test("a client has seen its own changes, though their replies were lost", async () => {
  const phone = await signIn(server);
  const { now } = await phone.sync();
  for (const [minute, food] of ["toast", "eggs"].entries()) await phone.sync([meal("a", food, stamp(minute))], now);
  expect((await phone.pull()).changes).toEqual([meal("a", "eggs", stamp(1))]);
  await phone.sync([{ ...meal("a", "", stamp(2)), deleted: true, data: null }], now);
  expect((await phone.pull()).changes).toMatchObject([{ deleted: true }]);
});

test("a cursor that is older than the trail removes nothing", async () => {
  const { ahead, behind, since } = await oneBehind();
  for (const minute of times(30, (index) => index + 2)) {
    await ahead.putHistory(answered(minute, { allergies: ["Egg", "Kiwi"], weightKg: 50 + minute }));
  }
  await behind.putHistory(answered(40, { weightKg: 70 }), since);
  expect(await storedAnswers(behind)).toMatchObject({ allergies: ["Egg", "Kiwi"], weightKg: 70 });
});

test("the server keeps no replaced text, and of a deleted record no hash either", async () => {
  const phone = await signIn(server);
  const row = async () =>
    JSON.stringify(await server.db.select().from(records).where(eq(records.userId, phone.userId)));
  for (const [minute, food] of ["toast", "eggs"].entries()) await phone.sync([meal("a", food, stamp(minute))]);
  expect([(await row()).includes("toast"), (await row()).includes("prints")]).toEqual([false, true]);
  await phone.sync([{ ...meal("a", "", stamp(2)), deleted: true, data: null }]);
  expect(await row()).not.toContain("prints");
});

test("a request that would take long to merge is refused, and its changes are taken a few at a time", async () => {
  const phone = await signIn(server);
  const long = (id, minute) => {
    const items = times(200, (index) => ({ name: `food${minute}x${index}`, portion: null }));
    return { ...meal(id, "", stamp(minute)), data: { ...meal(id).data, items } };
  };
  const [stored, edited] = [0, 1].map((minute) => times(50, (id) => long(`${id}`, minute)));
  await phone.sync(stored);
  await expect(phone.sync(edited)).rejects.toThrow(/413.*too_large/);
  expect((await phone.sync(edited.slice(0, 5))).applied).toHaveLength(5);
});
