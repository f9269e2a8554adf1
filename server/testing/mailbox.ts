import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** A certificate for 127.0.0.1. A process trusts it if NODE_EXTRA_CA_CERTS is its `path`. */
export function makeCertificate(folder: string) {
  const [keyPath, path] = [join(folder, "key.pem"), join(folder, "certificate.pem")];
  const request = "req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=mailbox -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", [...request.split(" "), "-keyout", keyPath, "-out", path], { stdio: "pipe" });
  return { path, key: readFileSync(keyPath), cert: readFileSync(path) };
}

/**
 * A local SMTP server that keeps what it receives. It refuses recipients whose address begins with "refused". With a
 * certificate it offers STARTTLS, or with `secure` speaks TLS from the start.
 */
export async function startMailbox(tls?: { key: Buffer; cert: Buffer; secure: boolean }) {
  const messages: { from: string; to: string[]; source: string; isEncrypted: boolean }[] = [];
  const [user, password] = ["app", "p@ss/word"];

  const smtp = new SMTPServer({
    ...(tls ?? { disabledCommands: ["STARTTLS"] }),
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: (auth, _session, done) =>
      auth.username === user && auth.password === password ? done(null, { user }) : done(new Error("Wrong password")),
    onRcptTo: ({ address }, _session, done) => done(address.startsWith("refused") ? new Error(`No ${address}`) : null),
    async onData(stream, { envelope, secure }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      messages.push({ from: envelope.mailFrom.address, to, source: await text(stream), isEncrypted: secure });
      done();
    },
  });
  // A server under test may be killed in the middle of a conversation.
  smtp.on("error", () => undefined);
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  const lastTo = (email: string) => messages.findLast(({ to }) => to.includes(email))!;
  return {
    url: `${tls?.secure ? "smtps" : "smtp"}://${user}:${encodeURIComponent(password)}@127.0.0.1:${smtp.server.address().port}`,
    messages,
    lastTo,
    codeFor: (email: string) => /code is ([\d-]+)/.exec(lastTo(email).source)![1]!,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
