import type { Locale } from "#language";
import * as m from "#messages";
import { CODE_DIGITS } from "../../src/data/schema/api";
import type { SendMail } from "../config/mail";
import { randomCode, type CodeSender } from "./codes";

/** A long code is read in groups of four. */
const readable = (code: string) => (code.length > CODE_DIGITS.short ? code.replace(/\d{4}(?=\d)/g, "$&-") : code);

/** Nobody is sent anything in a trial, so the throttles only have to stop a runaway script. */
export const terminalSender: CodeSender = {
  makeCode: randomCode,
  deliver: (email, code) => console.log(`Sign-in code for ${email}: ${readable(code)}`),
  perAddressPerHour: 1000,
  perClientPerHour: 1000,
};

/** Whoever sees the inbox learns nothing of the patient's health, so the message does not even name the app. */
const messageWith = (code: string, lifetimeMin: number, locale: Locale) => ({
  subject: m.mail_code_subject({}, { locale }),
  text: [
    m.mail_code({ code: readable(code) }, { locale }),
    m.mail_code_lifetime({ minutes: lifetimeMin }, { locale }),
    m.mail_code_not_asked_for({}, { locale }),
  ].join("\n\n"),
});

export const mailSender = (sendMail: SendMail): CodeSender => ({
  makeCode: randomCode,
  deliver: (address, code, lifetimeMin, locale) => sendMail(address, messageWith(code, lifetimeMin, locale)),
  perAddressPerHour: 6,
  // A clinic's or a mobile network's patients share one IP address.
  perClientPerHour: 60,
});
