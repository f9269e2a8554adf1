import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { reasonOf, StartError } from "../config/StartError";
import type { Database, OpenDatabase } from "./database";
import { migrationsFolder } from "./migrationsFolder";

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;

/** A server that vanishes mid-transaction must not keep a user's row locked against the other servers. */
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 30_000;

/** A lost connection also fails its query, which is where it is handled. Unheard, the event would end the process. */
const ignoreLostConnection = () => undefined;

async function withClient<Result>(pool: pg.Pool, work: (client: pg.PoolClient) => Promise<Result>) {
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

/** Drizzle's migrator takes no lock, and several servers may start at once. */
async function migrateInTurn(client: pg.PoolClient) {
  await client.query("select pg_advisory_lock(hashtext('migrations'))");
  await migrate(drizzle(client), { migrationsFolder });
  await client.query("select pg_advisory_unlock(hashtext('migrations'))");
}

async function requireTables(client: pg.PoolClient) {
  const { rowCount } = await client.query("select where to_regclass('drizzle.__drizzle_migrations') is not null");
  if (!rowCount) throw new Error("this server has never run on it");
}

export async function openPostgres(url: string, mayCreate = true): Promise<OpenDatabase> {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
    // A query to a host that has vanished would otherwise hold its connection for ever.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
  });
  pool.on("error", ignoreLostConnection);
  pool.on("connect", (client) => client.on("error", ignoreLostConnection));

  try {
    if (!mayCreate) await withClient(pool, requireTables);
    await withClient(pool, migrateInTurn);
  } catch (error) {
    await pool.end();
    throw new StartError(`The database at DATABASE_URL cannot be used: ${reasonOf(error)}.`);
  }

  const db: Database = drizzle(pool);
  // Drizzle's own version never returns the client to the pool when BEGIN fails, as it does in a database restart.
  db.transaction = (work, config) => withClient(pool, (client) => drizzle(client).transaction(work, config));
  return { db, close: () => pool.end() };
}
