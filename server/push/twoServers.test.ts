import { isNotNull } from "drizzle-orm";
import { setTimeout } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { pushReminders } from "../database/tables";
import { times } from "../testing/client";
import { gatherCrowd } from "../testing/pushCrowd";
import { bringRemindersNearer } from "../testing/pushService";
import { postgresUrl } from "../testing/testDatabase";
import { MAX_UNDER_WAY } from "./dispatch";

const [PATIENTS, EACH] = [100, 8];

test.runIf(postgresUrl)("two servers send no reminder twice, though one is killed as they do", async () => {
  const crowd = await gatherCrowd(
    PATIENTS,
    times(EACH, (index) => 60 + index),
  );
  onTestFinished(crowd.close);
  const { db, service } = crowd;
  const [killed] = await Promise.all([crowd.startServer(), crowd.startServer()]);
  const patiently = { timeout: 30_000 };

  // While nothing is answered, more pushes arrive than one server has under way. So both are in the midst of sending.
  let answerAll;
  const held = new Promise((resolve) => (answerAll = resolve));
  service.answer = () => held.then(() => [201]);
  await bringRemindersNearer(db, 60 + EACH - 1);
  await vi.waitFor(() => expect(service.received.length).toBeGreaterThan(MAX_UNDER_WAY), patiently);
  await killed.stop("SIGKILL");
  answerAll();
  await crowd.startServer();

  await vi.waitFor(
    async () => expect(await db.$count(pushReminders, isNotNull(pushReminders.dueAt))).toBe(0),
    patiently,
  );
  await vi.waitFor(
    () => expect(service.received.length).toBeGreaterThanOrEqual(PATIENTS * EACH - MAX_UNDER_WAY),
    patiently,
  );
  await setTimeout(2000);
  const sent = service.received.map(({ endpoint, message }) => `${endpoint} ${message.id}`);
  expect(new Set(sent).size).toBe(sent.length);
});
