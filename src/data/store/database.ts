import { Dexie, type Table } from "dexie";
import type { Refusal } from "../schema/errors";
import type { SingleKind } from "../schema/kinds";
import type { Lesson } from "../schema/lesson";
import type { StoredPhoto } from "../schema/photo";
import type { DataOf, Kind, StoredRecord } from "../schema/records";
import type { SupportMessage } from "../schema/support";
import { requireArrivedSince } from "./arrival";
import { ReadingTable } from "./readingTable";
import { declareVersions } from "./versions";

// Dexie takes any page on localhost for a developer's, and records a stack for each request. Android serves the app there.
Dexie.debug = false;

/**
 * Marks a record that the server has not acknowledged. The record itself is what gets sent. A refused record is not sent
 * again until it changes.
 */
export interface OutboxEntry extends Partial<Refusal> {
  key: string;
}

/** `unsent` is set until the server has the message, and holds its reason if it refused or put the message off. */
export type StoredMessage = SupportMessage & { unsent?: Partial<Refusal> & { isOverLimit?: true } };

export const outboxKey = (kind: Kind, id: string) => `${kind}/${id}`;

export function parseOutboxKey(key: string) {
  const slash = key.indexOf("/");
  return { kind: key.slice(0, slash) as Kind, id: key.slice(slash + 1) };
}

/** A record as screens see it. */
export type Entry<K extends Kind> = DataOf<K> & { id: string };

export const toEntries = <K extends Kind>(records: (StoredRecord<K> | undefined)[]): Entry<K>[] =>
  records.flatMap((record) => (record && !record.deleted ? [{ ...record.data, id: record.id }] : []));

/** What can be done with the records of every kind. */
interface RecordTable<K extends Kind> {
  bulkGet: (ids: string[]) => Promise<(StoredRecord<K> | undefined)[]>;
  bulkPut: (records: StoredRecord<K>[]) => Promise<unknown>;
  toArray: () => Promise<StoredRecord<K>[]>;
}

/** One user's records. Tombstones have no data, so the indexes hold live records only. */
export class Database extends Dexie {
  declare outbox: Table<OutboxEntry, string>;
  /**
   * "cursor" is where the next pull starts, and "pulledKinds" the kinds that were known on the way there. "caughtUp"
   * exists once a pull has brought all but older meals and readings. "owner" is the id of the account that the diary was
   * last synced with.
   */
  declare syncState: Table<string, "cursor" | "pulledKinds" | "caughtUp" | "phoneId" | "owner">;
  /** Half-filled forms. They stay on this phone. */
  declare drafts: Table<unknown, string>;
  /** A copy of the server's texts. */
  declare lessons: Table<Lesson & { fetchedOn: string; language?: string }, number>;
  declare supportMessages: Table<StoredMessage, string>;
  /** Of meals: those taken on this phone, and those that it has shown. */
  declare photos: Table<StoredPhoto, string>;
  /** The answers that `storedResult` keeps. */
  declare remembered: Table<{ topic: string; question: string; answer: unknown }, string>;

  constructor(name: string) {
    // The cache would copy every query result, and would show a write before it has committed.
    super(name, { cache: "disabled", chromeTransactionDurability: "strict" });
    declareVersions(this);
  }

  /** Fails unless this phone has all meals and readings from that instant on. */
  requireSince(from: string) {
    return requireArrivedSince(this.table("syncState"), from);
  }

  get readings() {
    return new ReadingTable(this, (from) => this.requireSince(from));
  }

  /** A kind's table with its indexes. */
  indexed<K extends Exclude<Kind, "reading">>(kind: K) {
    return this.table<StoredRecord<K>, string>(kind);
  }

  records<K extends Kind>(kind: K) {
    return (kind === "reading" ? this.readings : this.table(kind)) as RecordTable<K>;
  }

  async single<K extends SingleKind>(kind: K): Promise<DataOf<K> | null> {
    const record = await this.indexed(kind).get(kind);
    return record && !record.deleted ? record.data : null;
  }

  /** Everything that `work` reads is of one moment. */
  consistently<T>(work: () => Promise<T>) {
    return this.transaction("r", this.tables, work);
  }

  /** Everything that `work` writes is saved whole or not at all. It must make no network call. */
  atomically<T>(work: () => Promise<T>) {
    return this.transaction("rw", this.tables, work);
  }
}
