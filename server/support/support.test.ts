import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { mailer } from "../config/mail";
import { meal } from "../testing/changes";
import { clientOf, signIn, times } from "../testing/client";
import { startMailbox } from "../testing/mailbox";
import { logInto, shareServer } from "../testing/sharedServer";
import { TEST_OPERATOR_TOKEN } from "../testing/testServer";
import { mailedOperator } from "./operators";

const server = await shareServer();
beforeEach(() => server.restore({}));

const operator = clientOf(server.url, { authorization: `Bearer ${TEST_OPERATOR_TOKEN}` });
const write = (phone, text, id = randomUUID()) => phone.send("POST", "/support/messages", { id, text });
const threadOf = async (phone) => (await phone.send("GET", "/support/messages")).body;
const answer = ({ userId }, text, as = operator) => as.send("POST", `/operator/threads/${userId}/messages`, { text });

describe("a patient's thread", () => {
  test("holds each message once, oldest first, and nobody else's", async () => {
    const [phone, neighbour, id] = [await signIn(server), await signIn(server), randomUUID()];
    const repeats = await Promise.all(times(4, () => write(phone, "Which meter?", id)));
    expect(repeats.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
    await answer(phone, "Any will do.");
    await write(neighbour, "Hello", id);

    const sentAt = expect.stringMatching(/^\d{4}-.*Z$/);
    expect(await threadOf(phone)).toEqual([
      { id, fromSupport: false, text: "Which meter?", sentAt },
      { id: expect.any(String), fromSupport: true, text: "Any will do.", sentAt },
    ]);
    expect(await threadOf(neighbour)).toMatchObject([{ text: "Hello" }]);
    expect((await neighbour.send("GET", `/support/messages?userId=${phone.userId}`)).body).toHaveLength(1);
  });

  test("cannot have a reply written or altered by the phone", async () => {
    const phone = await signIn(server);
    await phone.send("POST", "/support/messages", { id: randomUUID(), text: "Mine", fromSupport: true });
    await answer(phone, "Theirs");
    const thread = await threadOf(phone);
    await write(phone, "Altered", thread[1].id);
    expect((await answer(phone, "Forged", phone)).status).toBe(401);
    expect(thread.map(({ fromSupport }) => fromSupport)).toEqual([false, true]);
    expect(await threadOf(phone)).toEqual(thread);
  });

  test.each([
    ["2,000 characters", "\u0001".repeat(2000), 204],
    ["2,001 characters", "x".repeat(2001), 400],
    ["a megabyte", "x".repeat(1e6), 413],
    ["only spaces", " \n", 400],
    ["a NUL", "a\0", 400],
  ])("answers %s with the same status on both sides", async (_, text, status) => {
    const phone = await signIn(server);
    await write(phone, "Hello");
    expect([(await write(phone, text)).status, (await answer(phone, text)).status]).toEqual([status, status]);
  });

  test("takes 30 messages a day, and repeats beyond that", async () => {
    const [phone, id] = [await signIn(server), randomUUID()];
    await write(phone, "First", id);
    const statuses = (await Promise.all(times(35, () => write(phone, "More")))).map(({ status }) => status);
    expect(statuses.filter((status) => status === 429)).toHaveLength(6);
    expect((await write(phone, "First", id)).status).toBe(204);
    await server.db.execute(sql`update support_messages set sent_at = sent_at - interval '1 day'`);
    expect((await write(phone, "Next day")).status).toBe(204);
  });
});

describe("the operator", () => {
  test("sees unanswered threads first, the longest wait on top, with no address and no diary", async () => {
    const [answered, first, second, silent] = await Promise.all(times(4, () => signIn(server)));
    for (const phone of [answered, first, second]) await write(phone, "Help");
    await answer(answered, "Done");
    await first.sync([meal("a", "żurek")]);

    const { body } = await operator.send("GET", "/operator/threads");
    expect(body).toMatchObject([
      { userId: first.userId, isAnswered: false, messageCount: 1, lastMessage: { text: "Help" } },
      { userId: second.userId, isAnswered: false },
      { userId: answered.userId, isAnswered: true, messageCount: 2 },
    ]);
    const { body: one } = await operator.send("GET", `/operator/threads?userId=${first.userId}`);
    expect(one).toEqual([{ ...body[0], messages: await threadOf(first) }]);
    expect(JSON.stringify([body, one])).not.toMatch(/żurek|@/);
    expect((await answer(silent, "Unasked")).status).toBe(404);
  });

  test("needs the token, which opens no diary", async () => {
    for (const client of [clientOf(server.url), await signIn(server)]) {
      expect((await client.send("GET", "/operator/threads")).body.code).toBe("not_operator");
    }
    expect((await operator.send("GET", "/reports")).status).toBe(401);
  });

  test("is mailed once for each message, without its text, and a failure there loses nothing", async () => {
    const [mailbox, lines, id] = [await startMailbox(), [], randomUUID()];
    const mailed = mailedOperator("token", mailer(mailbox.url, "app@example.org"), "help@example.org");
    const phone = await signIn(await server.another({ operator: mailed, log: logInto(lines) }));
    for (let repeat = 0; repeat < 3; repeat++) await write(phone, "I take topiramate", id);
    await vi.waitUntil(() => mailbox.messages.length > 0, 10_000);
    await mailbox.close();
    expect(mailbox.messages).toMatchObject([
      { to: ["help@example.org"], source: expect.stringContaining(phone.userId) },
    ]);
    expect(mailbox.messages[0].source).not.toMatch(/topiramate|patient-/);

    expect((await write(phone, "Again")).status).toBe(204);
    await vi.waitUntil(() => lines.join().includes("was not told"), 10_000);
    expect(await threadOf(phone)).toHaveLength(2);
  });

  test("is optional: without one the app is told so, and no message is taken", async () => {
    const phone = await signIn(await server.another({ operator: null }));
    expect((await phone.send("GET", "/health")).body.takesMessages).toBe(false);
    expect([(await write(phone, "Hello")).status, (await phone.send("GET", "/operator/threads")).status]).toEqual([
      404, 404,
    ]);
  });
});
