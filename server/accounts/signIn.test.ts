import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { mailer } from "../config/mail";
import { clientOf, newAddress, signIn, times } from "../testing/client";
import { startMailbox } from "../testing/mailbox";
import { logInto, shareServer } from "../testing/sharedServer";
import { TEST_CODE } from "../testing/testServer";
import { randomCode } from "./codes";
import { mailSender, terminalSender } from "./codeSenders";

const server = await shareServer();
const mailbox = await startMailbox();
afterAll(mailbox.close);
beforeEach(() => server.restore({}));

const WRONG = "111111";
const email = "patient@example.org";
const { askForCode, verify } = clientOf(server.url);
const byMail = mailSender(mailer(mailbox.url, "codes@example.org"));

const countOf = (replies, code) => replies.filter(({ status, body }) => (body?.code ?? status) === code).length;

async function guessWrongly(count) {
  await askForCode(email);
  for (let guess = 0; guess < count; guess++) await verify(email, WRONG);
}

describe("a code", () => {
  test("is six random digits, leading zeros included", () => {
    const codes = times(2000, () => randomCode(6));
    expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
    expect(new Set(codes.map((code) => code[0])).size).toBe(10);
  });

  test("is mailed in the language that the request prefers", async () => {
    const { url } = await server.another({ sender: byMail });
    const headers = { "content-type": "application/json", "accept-language": "de" };
    await fetch(`${url}/api/auth/otp`, { method: "POST", headers, body: JSON.stringify({ email }) });
    expect(mailbox.lastTo(email).source).toContain("Subject: Ihr Anmeldecode");
  });

  test("signs in once, even when it is sent several times at once", async () => {
    await askForCode(email);
    const replies = await Promise.all(times(6, () => verify(email, TEST_CODE)));
    expect([countOf(replies, 200), countOf(replies, "code_expired")]).toEqual([1, 5]);
    const { token, user } = replies.find(({ status }) => status === 200).body;
    expect(Buffer.from(token, "base64url")).toHaveLength(32);
    expect(user).toEqual({ id: expect.any(String), email, createdAt: expect.stringMatching(/^\d{4}-.*Z$/) });
  });

  test.each([
    ["9 minutes", 200],
    ["10 minutes", 400],
  ])("is answered after %s with %i", async (interval, status) => {
    await askForCode(email);
    await server.passTime(interval);
    expect((await verify(email, TEST_CODE)).status).toBe(status);
  });

  test("works only for its own address, and only until the next is sent", async () => {
    await askForCode(email);
    expect((await verify(newAddress(), TEST_CODE)).status).toBe(400);
    await clientOf((await server.another({ sender: { makeCode: () => "222222" } })).url).askForCode(email);
    expect(await verify(email, TEST_CODE)).toMatchObject({ status: 400, body: { code: "wrong_code" } });
    expect((await verify(email, " 222 222")).status).toBe(200);
  });

  test("is not stored readably, and nor is a token", async () => {
    const { token } = await signIn(server);
    await askForCode(email);
    const stored = JSON.stringify(await server.backup());
    expect(stored).not.toContain(token);
    expect(stored).not.toMatch(new RegExp(`"${TEST_CODE}\\W`));
  });
});

describe("an address", () => {
  test("is the same account whatever its case and outer spaces", async () => {
    expect((await signIn(server, " Patient@Example.ORG ")).userId).toBe((await signIn(server, email)).userId);
  });

  test("gets the same answers whether it has an account or not", async () => {
    await signIn(server, email);
    const answersTo = async (address) =>
      [await verify(address, WRONG), await askForCode(address), await verify(address, WRONG)].map(
        ({ status, body }) => ({ status, body }),
      );
    expect(await answersTo(newAddress())).toEqual(await answersTo(email));
  });

  test.each([
    "",
    "no address",
    "a@example.org, b@example.org",
    "a@example.org\r\nBcc: b@example.org",
    "a\0@example.org",
  ])("such as %j is refused with advice", async (address) => {
    expect(await askForCode(address)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining("Enter an e-mail address") },
    });
  });
});

describe("guessing", () => {
  test.each([
    [4, 200],
    [5, 400],
  ])("wrongly %i times leaves the right code answered with %i", async (guesses, status) => {
    await guessWrongly(guesses);
    expect((await verify(email, TEST_CODE)).status).toBe(status);
  });

  test("gets nine tries in a day, however many codes and servers it uses and however often the patient signs in", async () => {
    const clients = [clientOf(server.url), clientOf((await server.another()).url)];
    await guessWrongly(4);
    await signIn(server, email);
    const replies = [];
    for (let round = 0; round < 3; round++) {
      await askForCode(email);
      replies.push(...(await Promise.all(times(20, (index) => clients[index % 2].verify(email, WRONG)))));
    }
    expect([countOf(replies, "wrong_code"), countOf(replies, "code_expired")]).toEqual([5, 55]);
    expect((await verify(email, TEST_CODE)).status).toBe(400);

    await server.passTime("24 hours");
    expect((await signIn(server, email)).email).toBe(email);
  });
});

describe("a stranger cannot keep the patient out", () => {
  let patient, stranger;
  beforeEach(async () => {
    const { url } = await server.another({ sender: byMail });
    [patient, stranger] = ["192.0.2.1", "192.0.2.2"].map((ip) => clientOf(url, { "x-forwarded-for": ip }));
  });
  const guess = (count) =>
    Promise.all(times(count, () => [WRONG, WRONG.padEnd(16, "1")].map((code) => stranger.verify(email, code))).flat());
  const enterNewestCode = async () => (await patient.verify(email, mailbox.codeFor(email))).status;

  test("by guessing when no code was asked for", async () => {
    await guess(10);
    await patient.askForCode(email);
    expect(mailbox.codeFor(email)).toMatch(/^\d{6}$/);
    expect(await enterNewestCode()).toBe(200);
  });

  test("by using up each code's tries, or by having it replaced", async () => {
    await patient.askForCode(email);
    await guess(10);
    expect(await enterNewestCode()).toBe(400);

    await patient.askForCode(email);
    const code = mailbox.codeFor(email);
    expect(code).toMatch(/^(\d{4}-){3}\d{4}$/);
    await guess(20);
    await stranger.askForCode(email);
    expect((await patient.verify(email, code)).status).toBe(200);
    expect(await enterNewestCode()).toBe(400);
  });

  test("by using up the address's codes, on any of the patient's phones", async () => {
    for (let phone = 0; phone < 2; phone++) {
      for (let round = 0; round < 8; round++) await stranger.askForCode(email);
      await guess(10);
      await server.passTime("59 minutes");
      expect(await patient.askForCode(email)).toMatchObject({
        status: 429,
        body: { code: "too_many_codes", message: expect.stringContaining("Enter the newest one") },
      });
      expect(await enterNewestCode()).toBe(200);
    }
  });
});

describe("sending", () => {
  const from = (url, ip) => clientOf(url, { "x-forwarded-for": ip });

  test("to one address stops at six codes an hour, even from many clients on two servers at once", async () => {
    const urls = [(await server.another({ sender: byMail })).url, (await server.another({ sender: byMail })).url];
    const replies = await Promise.all(times(20, (i) => from(urls[i % 2], `192.0.2.${i}`).askForCode(email)));
    expect([countOf(replies, 204), countOf(replies, "too_many_codes")]).toEqual([6, 14]);
    await server.passTime("1 hour");
    expect((await clientOf(urls[0]).askForCode(email)).status).toBe(204);
  });

  test("is throttled for each client behind the proxy, with an IPv6 network as one client", async () => {
    const { url } = await server.another({ sender: { perClientPerHour: 3 } });
    const replies = await Promise.all(times(12, (i) => from(url, `2001:db8::${i + 1}`).askForCode(newAddress())));
    expect([countOf(replies, 204), countOf(replies, "too_many_codes")]).toEqual([3, 9]);
    expect((await from(url, "192.0.2.1").askForCode(email)).status).toBe(204);
  });

  test("does not believe a forwarded address from an untrusted peer, and tells the operator", async () => {
    const lines = [];
    const options = { trial: false, sender: { perClientPerHour: 1 }, log: logInto(lines) };
    await from((await server.another(options)).url, "192.0.2.1").askForCode(email);
    expect(lines.join()).not.toContain("TRUST_PROXY");

    const { url } = await server.another({ ...options, trustProxy: ["198.51.100.1"] });
    expect((await from(url, "192.0.2.2").askForCode(email)).status).toBe(204);
    expect((await from(url, "192.0.2.3").askForCode(email)).status).toBe(429);
    expect(lines.join()).toContain("TRUST_PROXY");
  });

  test("lets a trial's user sign in twenty times in a row", async () => {
    const { perAddressPerHour, perClientPerHour } = terminalSender;
    const trial = await server.another({ sender: { perAddressPerHour, perClientPerHour } });
    const tokens = new Set();
    for (let round = 0; round < 20; round++) tokens.add((await signIn(trial, email)).token);
    expect(tokens.size).toBe(20);
  });
});

describe("mail", () => {
  test("carries a working code to that one address, and says nothing of health", async () => {
    const { url } = await server.another({ sender: byMail });
    const { email: address } = await signIn({ url, codeFor: mailbox.codeFor }, "o'neil+diary@example.org");
    const message = mailbox.lastTo(address);
    expect(message).toMatchObject({ from: "codes@example.org", to: [address] });
    expect(message.source).not.toMatch(/migraine|glucose|therapy/i);
  });

  test("that fails leaves the delivered code working, and uses up no limit", async () => {
    const limits = { perAddressPerHour: 3, perClientPerHour: 2 };
    const refusing = mailSender(mailer(mailbox.url.replace("app:", "other:"), "codes@example.org"));
    const working = clientOf((await server.another({ sender: { ...byMail, ...limits } })).url);
    const broken = clientOf((await server.another({ sender: { ...refusing, ...limits }, log: logInto([]) })).url);

    await working.askForCode(email);
    for (let round = 0; round < 4; round++) expect((await broken.askForCode(email)).body.code).toBe("mail_failed");
    expect((await working.verify(email, mailbox.codeFor(email))).status).toBe(200);
    expect((await working.askForCode(email)).status).toBe(204);
  });

  test("that is refused gives a 503, and logs the cause without the address", async () => {
    const lines = [];
    const client = clientOf((await server.another({ sender: byMail, log: logInto(lines) })).url);
    expect((await client.askForCode("refused@example.org")).status).toBe(503);
    expect(lines.join()).toContain("EENVELOPE");
    expect(lines.join()).not.toContain("refused@");
  });
});
