import { createTransport } from "nodemailer";
import { CODE_LIFETIME_MIN, randomCode, type CodeSender } from "./signIn";

/** A silent mail server must fail the request before the phone's own 15 seconds are up. */
const SMTP_TIMEOUT_MS = 6000;

export class MailError extends Error {}

/** Nobody is sent anything in a trial, so the throttles only have to stop a runaway script. */
export const terminalSender: CodeSender = {
  makeCode: randomCode,
  deliver: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  perAddressPerHour: 1000,
  perClientPerHour: 1000,
};

/** Whoever sees the inbox learns nothing of the patient's health, so the message does not even name the app. */
const messageWith = (code: string) => ({
  subject: "Your sign-in code",
  text: [
    `Your sign-in code is ${code}.`,
    `It works once, within ${CODE_LIFETIME_MIN} minutes.`,
    "If you did not ask for it, you can ignore this message.",
  ].join("\n\n"),
});

export function mailSender(smtpUrl: string, from: string): CodeSender {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    makeCode: randomCode,
    async deliver(address, code) {
      await transport.sendMail({ from, to: { name: "", address }, ...messageWith(code) }).catch((cause: unknown) => {
        throw new MailError("The code was not sent.", { cause });
      });
    },
    perAddressPerHour: 6,
    // A clinic's or a mobile network's patients share one IP address.
    perClientPerHour: 60,
  };
}
