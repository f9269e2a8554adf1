import { createTransport } from "nodemailer";
import { mailFailures } from "../metrics/counters";

/** A silent mail server must fail the request before the server gives up on that. */
const SMTP_TIMEOUT_MS = 6000;

export class MailError extends Error {}

export type SendMail = (address: string, message: { subject: string; text: string }) => Promise<void>;

const transportTo = (url: string) =>
  createTransport({
    url,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

/** Connects and signs in, and sends nothing. */
export const verifyMailServer = (smtpUrl: string) => transportTo(smtpUrl).verify();

export function mailer(smtpUrl: string, from: string): SendMail {
  const transport = transportTo(smtpUrl);
  return async (address, message) => {
    await transport.sendMail({ from, to: { name: "", address }, ...message }).catch((cause: unknown) => {
      mailFailures.inc();
      throw new MailError("The message was not sent.", { cause });
    });
  };
}
