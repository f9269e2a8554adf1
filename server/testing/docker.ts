// Stands in for `docker compose` where no Docker engine can run. Compose itself reads compose.yaml and .env, and buildah
// runs the app's image. PostgreSQL and Caddy are plain programs, started as their images would start them.
import { spawn, spawnSync } from "node:child_process";
import { existsSync, mkdirSync, openSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { parseArgs } from "node:util";

const scratch = process.env.CONTAINER_TEST_DIR!;
const state = join(process.cwd(), ".docker");

function run([program, ...args]: string[], stdio: "pipe" | "inherit" = "pipe") {
  const { status, stdout, stderr } = spawnSync(program, args, { stdio, encoding: "utf8" });
  if (status === 0) return stdout?.trim();
  console.error(stderr ?? "");
  process.exit(1);
}

const { services } = JSON.parse(run(["docker-compose", "config", "--format=json"]));
const { app, db, proxy } = services;

const settingsOf = ({ environment }) => Object.entries(environment).map(([name, value]) => `${name}=${value}`);

function sourceOf({ volumes }, path: string) {
  const { type, source } = volumes.find(({ target }) => target === path);
  if (type === "bind") return source;
  mkdirSync(join(state, source), { recursive: true });
  return join(state, source);
}

const containerOfApp = () => run(["buildah", "containers", "--quiet"]) || run(["buildah", "from", "app"]);

const imageConfig = () => JSON.parse(run(["buildah", "inspect", "--type=image", "app"])).Docker.config;

const inApp = (...command: string[]) => [
  ...["buildah", "run", "--cap-drop=ALL", ...settingsOf(app).map((setting) => `--env=${setting}`)],
  ...app.volumes.map(({ target }) => `--volume=${sourceOf(app, target)}:${target}`),
  ...[containerOfApp(), "--", ...command],
];

const [PGDATA, PGHOST] = [sourceOf(db, "/var/lib/postgresql/data"), sourceOf(db, "/var/run/postgresql")];

const inDb = (...command: string[]) => [
  ...["setpriv", "--reuid=nobody", "--regid=nogroup", "--clear-groups"],
  ...["env", `PGDATA=${PGDATA}`, `PGHOST=${PGHOST}`, ...settingsOf(db), ...command],
];

const pidFile = (name: string) => join(state, `${name}.pid`);
const logFile = (name: string) => join(state, `${name}.log`);
const succeeds = ([program, ...args]: string[]) => spawnSync(program, args).status === 0;

async function start(name: string, [program, ...args]: string[], healthCheck: string[]) {
  if (existsSync(pidFile(name))) return;
  const log = openSync(logFile(name), "a");
  const service = spawn(program, args, { detached: true, stdio: ["ignore", log, log] });
  writeFileSync(pidFile(name), String(service.pid));
  while (!succeeds(healthCheck)) {
    await setTimeout(300);
    if (service.exitCode !== null) throw new Error(`${name} has ended:\n${readFileSync(logFile(name), "utf8")}`);
  }
  service.unref();
}

async function startDb() {
  const { POSTGRES_USER, POSTGRES_DB, POSTGRES_INITDB_ARGS, POSTGRES_HOST_AUTH_METHOD } = db.environment;
  const isNew = !existsSync(join(PGDATA, "PG_VERSION"));
  if (isNew) {
    run(["chown", "nobody", PGDATA, PGHOST]);
    const options = [`--username=${POSTGRES_USER}`, `--auth-host=${POSTGRES_HOST_AUTH_METHOD}`, "--no-sync"];
    run(inDb("initdb", ...options, ...POSTGRES_INITDB_ARGS.split(" ")));
  }
  await start("db", inDb(...db.command, "-k", PGHOST), inDb(...db.healthcheck.test.slice(1)));
  if (isNew) run(inDb("createdb", POSTGRES_DB));
}

async function up() {
  await startDb();
  const { Entrypoint, Healthcheck } = imageConfig();
  await start("app", inApp(...Entrypoint), inApp(...Healthcheck.Test.slice(1)));

  const config = join(state, "Caddyfile");
  const authority = `root {\ncert ${scratch}/authority.pem\nkey ${scratch}/authority.key\n}`;
  const options = `skip_install_trust\npki {\nca local {\n${authority}\n}\n}`;
  writeFileSync(config, `{\n${options}\n}\nimport ${sourceOf(proxy, "/etc/caddy/Caddyfile")}\n`);
  const places = [`XDG_DATA_HOME=${sourceOf(proxy, "/data")}`, `XDG_CONFIG_HOME=${state}`];
  const answers = ["node", "-e", `fetch("https://${proxy.environment.DOMAIN}")`];
  await start("proxy", ["env", ...places, ...settingsOf(proxy), "caddy", "run", "--config", config], answers);
}

async function stopApp() {
  if (!existsSync(pidFile("app"))) return;
  process.kill(Number(readFileSync(pidFile("app"), "utf8")), "SIGTERM");
  while (succeeds(inApp(...imageConfig().Healthcheck.Test.slice(1)))) await setTimeout(300);
  rmSync(pidFile("app"));
}

/** The image is built beforehand, and nothing here has a terminal or outlives its command. */
const flag = { type: "boolean" } as const;
const options = { build: flag, detach: flag, wait: flag, rm: flag, T: flag };

const words = process.argv.slice(2);
const serviceAt = words.findIndex((word) => word in services);
const [ownWords, command] = serviceAt < 0 ? [words, []] : [words.slice(0, serviceAt + 1), words.slice(serviceAt + 1)];
const action = parseArgs({ args: ownWords, options, allowPositionals: true }).positionals.join(" ");

if (action === "compose up") await up();
else if (action === "compose stop app") await stopApp();
else if (action === "compose logs app") run(["cat", logFile("app")], "inherit");
else if (action === "compose exec db") run(inDb(...command), "inherit");
else if (action === "compose run app") run(inApp(...imageConfig().Entrypoint, ...command), "inherit");
else throw new Error(`The stand-in does not know: docker ${action}`);
