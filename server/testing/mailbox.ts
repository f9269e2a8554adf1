import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** A local SMTP server that keeps what it receives. It refuses recipients whose address begins with "refused". */
export async function startMailbox() {
  const messages: { from: string; to: string[]; source: string }[] = [];
  const [user, password] = ["app", "p@ss/word"];

  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: (auth, _session, done) =>
      auth.username === user && auth.password === password ? done(null, { user }) : done(new Error("Wrong password")),
    onRcptTo: ({ address }, _session, done) => done(address.startsWith("refused") ? new Error(`No ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      messages.push({ from: envelope.mailFrom.address, to, source: await text(stream) });
      done();
    },
  });
  // A server under test may be killed in the middle of a conversation.
  smtp.on("error", () => undefined);
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  const lastTo = (email: string) => messages.findLast(({ to }) => to.includes(email))!;
  return {
    url: `smtp://${user}:${encodeURIComponent(password)}@127.0.0.1:${smtp.server.address().port}`,
    lastTo,
    codeFor: (email: string) => /code is (\d{6})/.exec(lastTo(email).source)![1]!,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
