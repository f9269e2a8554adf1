import * as z from "zod";
import { calendarDate } from "../../src/data/schema/fields";
import { createInvitation, openInvitations, readable, revokeInvitation } from "../accounts/invitations";
import type { DatabasePlace } from "../config/settings";
import { StartError } from "../config/StartError";
import type { invitations as table } from "../database/tables";
import { withDatabase } from "./withDatabase";

const USAGE = "Use: invitations new ACCOUNTS LAST_DAY, invitations list, or invitations revoke CODE.";
const MAX_ACCOUNTS = 1_000_000;

const termsSchema = z.tuple([
  z
    .string()
    .refine((digits) => /^[1-9]\d*$/.test(digits) && Number(digits) <= MAX_ACCOUNTS, {
      error: `ACCOUNTS must be a whole number from 1 to ${MAX_ACCOUNTS}.`,
    })
    .transform(Number),
  z
    .string()
    .refine((day) => calendarDate.safeParse(day).success, "LAST_DAY must be a date in the form YYYY-MM-DD.")
    .transform((day) => new Date(`${day}T23:59:59.999Z`))
    .refine((end) => end.getTime() > Date.now(), "LAST_DAY has passed."),
]);

const describe = ({ code, accountsLeft, expiresAt }: typeof table.$inferSelect) =>
  `${readable(code)}  last day (UTC): ${expiresAt.toISOString().slice(0, 10)}  accounts left: ${accountsLeft}`;

async function create(place: DatabasePlace, terms: string[]) {
  const { data, error } = termsSchema.safeParse(terms);
  if (error) throw new StartError(error.issues.map(({ message }) => message).join(" "));
  console.log(describe(await withDatabase(place, (db) => createInvitation(db, ...data))));
}

async function list(place: DatabasePlace) {
  console.log((await withDatabase(place, openInvitations)).map(describe).join("\n") || "No invitation is open.");
}

async function revoke(place: DatabasePlace, code: string) {
  if (!(await withDatabase(place, (db) => revokeInvitation(db, code)))) throw new StartError("There is no such code.");
  console.log("Revoked. The accounts that it opened stay.");
}

export function invitations(place: DatabasePlace, [action, ...rest]: string[]) {
  if (action === "new" && rest.length === 2) return create(place, rest);
  if (action === "list" && rest.length === 0) return list(place);
  if (action === "revoke" && rest.length > 0) return revoke(place, rest.join(""));
  throw new StartError(USAGE);
}
