import { randomBytes } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { SendMail } from "../config/mail";
import type { Operator } from "./routes";

const howToRead = (userId: string) => `migraine-nutrition-therapy support show ${userId}`;

export const mailedOperator = (token: string, sendMail: SendMail, address: string): Operator => ({
  token,
  notify: (userId) =>
    sendMail(address, {
      subject: "New support message",
      text: `A user has written. To read it:\n\n${howToRead(userId)}`,
    }),
});

export const trialOperator = (token = randomBytes(32).toString("base64url")): Operator => ({
  token,
  notify: (userId) => console.log(`New support message. To read it: ${howToRead(userId)}`),
});

export interface OperatorAccess {
  url: string;
  token: string;
}

/** A trial's database admits one process, so the command calls the server. This file tells it how. */
const accessFile = (dataDir: string) => join(dataDir, "operator.json");

export const leaveTrialAccess = (dataDir: string, access: OperatorAccess) =>
  writeFile(accessFile(dataDir), JSON.stringify(access), { mode: 0o600 });

export const readTrialAccess = async (dataDir: string) =>
  JSON.parse(await readFile(accessFile(dataDir), "utf8")) as OperatorAccess;
