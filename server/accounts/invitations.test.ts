import { expect, test } from "vitest";
import { clientOf, newAddress, signIn, times } from "../testing/client";
import { shareServer } from "../testing/sharedServer";
import { TEST_CODE } from "../testing/testServer";
import { createInvitation, readable } from "./invitations";

const open = await shareServer();
const closed = () => open.another({ needsInvitation: true });

const invite = async (accounts, minutes = 60) =>
  (await createInvitation(open.db, accounts, new Date(Date.now() + minutes * 60_000))).code;

test("a new patient is asked for an invitation, and her sign-in code outlasts any number of wrong ones", async () => {
  const [client, email] = [clientOf((await closed()).url), newAddress()];
  const verify = async (invitation?) => (await client.verify(email, TEST_CODE, undefined, invitation)).body;
  await client.askForCode(email);

  for (const none of [undefined, " "]) expect((await verify(none)).code).toBe("invitation_needed");
  for (const wrong of [...times(6, () => "CCCC-CCCC-CCCC"), "-", await invite(1, -1)]) {
    expect((await verify(wrong)).code).toBe("invitation_invalid");
  }
  const asTyped = ` ${readable(await invite(1)).replace("-", " ")} `.toLowerCase();
  expect((await verify(asTyped)).user.email).toBe(email);
});

test("a code opens as many accounts as it is good for, however many ask at once", async () => {
  const server = { ...(await closed()), invitation: await invite(3) };
  const outcomes = await Promise.allSettled(times(8, () => signIn(server)));
  expect(outcomes.filter(({ status }) => status === "fulfilled")).toHaveLength(3);
});

test("a patient who has an account needs no invitation, and uses none up", async () => {
  const { email, userId } = await signIn(open);
  const [server, invitation] = [await closed(), await invite(1)];
  for (const given of [undefined, "wrong", invitation]) {
    expect((await signIn({ ...server, invitation: given }, email)).userId).toBe(userId);
  }
  await signIn({ ...server, invitation });
});

test("without the mailed code, a patient's address and a stranger's get the same answers", async () => {
  const [client, invitation] = [clientOf((await closed()).url), await invite(1)];
  async function answersFor(email) {
    const replies = [await client.verify(email, "111111"), await client.askForCode(email)];
    for (const given of [undefined, "wrong", invitation]) {
      replies.push(await client.verify(email, "111111", undefined, given));
    }
    return replies.map(({ status, body }) => [status, body]);
  }
  expect(await answersFor((await signIn(open)).email)).toEqual(await answersFor(newAddress()));
  await signIn({ ...(await closed()), invitation });
});
