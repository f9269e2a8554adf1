import { getTableName, is, sql } from "drizzle-orm";
import { PgTable } from "drizzle-orm/pg-core";
import { randomUUID } from "node:crypto";
import pg from "pg";
import type { Database, OpenDatabase } from "../database/database";
import { openPostgres } from "../database/postgres";
import * as schema from "../database/tables";

/** Set by scripts/with-postgres.sh. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function queryPostgres(url: string, query: string) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(query).finally(() => client.end());
}

/** An empty database in the cluster at TEST_DATABASE_URL. */
export async function createPostgresDatabase() {
  if (!postgresUrl) throw new Error("TEST_DATABASE_URL is not set. Run this under scripts/with-postgres.sh.");
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await queryPostgres(postgresUrl, `create database ${name}`);
  const url = Object.assign(new URL(postgresUrl), { pathname: name }).href;
  return { url, drop: () => queryPostgres(postgresUrl, `drop database ${name} with (force)`) };
}

export async function openTestDatabase(): Promise<OpenDatabase> {
  if (!postgresUrl) return (await import("../database/embedded")).openPglite();
  const { url, drop } = await createPostgresDatabase();
  const { db, close } = await openPostgres(url);
  return { db, close: () => close().finally(drop) };
}

/** Every table's rows as JSON text, by the table's name. */
export type Backup = Record<string, string>;

/** Users first, because the others refer to them. */
const tables = [...new Set([schema.users, ...Object.values(schema).filter((value) => is(value, PgTable))])];

export const backUp = (db: Database) =>
  db.transaction(
    async (tx) => {
      const backup: Backup = {};
      for (const table of tables) {
        const [rows] = await tx.select({ json: sql<string>`coalesce(json_agg(${table}), '[]')::text` }).from(table);
        backup[getTableName(table)] = rows!.json;
      }
      return backup;
    },
    { isolationLevel: "repeatable read" },
  );

export const restore = (db: Database, backup: Backup) =>
  db.transaction(async (tx) => {
    for (const table of tables) await tx.delete(table);
    for (const table of tables) {
      const rows = backup[getTableName(table)] ?? "[]";
      await tx.execute(
        sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${rows}::text::json)`,
      );
    }
  });
