import { expect, test } from "@playwright/test";
import { exec, spawnSync } from "node:child_process";
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { meal } from "../server/testing/changes";
import { signIn } from "../server/testing/client";
import { runDocumentedCommands } from "../server/testing/guide";
import { startMailbox } from "../server/testing/mailbox";
import { inProject } from "../server/testing/serverProcess";
import { newAddress, Phone } from "./support/Phone";

const scratch = process.env.CONTAINER_TEST_DIR;
const url = "https://localhost";

test.skip(!scratch, "scripts/check-container.sh runs this.");
// Node checks the certificate. Chromium cannot be told of the test's authority.
test.use({ baseURL: url, ignoreHTTPSErrors: true });

/** A copy of the project's deployment files, with the stand-in for `docker` on the PATH. */
function prepareMachine() {
  const folder = join(scratch, `machine-${test.info().retry}`);
  mkdirSync(folder);
  for (const name of ["compose.yaml", "Caddyfile"]) copyFileSync(inProject(name), join(folder, name));
  const settings = ["CONTAINER_TEST_DIR", "CONTAINERS_STORAGE_CONF", "BUILDAH_ISOLATION", "NODE_EXTRA_CA_CERTS"];
  const standIn = [
    ...settings.map((name) => `${name}=${process.env[name]}`),
    ...[inProject("node_modules/.bin/tsx"), inProject("server/testing/docker.ts")],
  ];
  writeFileSync(join(folder, "docker"), `#!/bin/sh\nexec env ${standIn.join(" ")} "$@"\n`, { mode: 0o755 });
  process.env.PATH = `${folder}:${process.env.PATH}`;
  return folder;
}

test("the guide leads from an empty machine to a signed-in patient, a backup and a restore", async ({
  page,
  timezoneId,
}) => {
  test.setTimeout(400_000);
  const [folder, mailbox] = [prepareMachine(), await startMailbox()];
  const follow = (heading) => runDocumentedCommands(heading, folder);
  const server = { url, codeFor: mailbox.codeFor };
  const answers = {
    DOMAIN: "localhost",
    SMTP_URL: mailbox.url,
    SUPPORT_EMAIL: "help@example.org",
    OPERATOR_NAME: "Head & Heart <Clinic>",
    OPERATOR_ADDRESS: "1 Example Street, Exampleton",
  };

  const form = readFileSync(inProject(".env.example"), "utf8");
  writeFileSync(join(folder, ".env"), form);
  expect(() => follow("Deploy with Docker")).toThrow(/required variable \w+ is missing a value: .* in \.env/);
  writeFileSync(
    join(folder, ".env"),
    form.replace(/^(\w+)=$/gm, (line, name) => line + (answers[name] ?? "")),
  );
  follow("Deploy with Docker");

  const container = spawnSync("buildah", ["containers", "--quiet"], { encoding: "utf8" }).stdout.trim();
  expect(spawnSync("buildah", ["run", container, "id", "-u"], { encoding: "utf8" }).stdout).toBe("1000\n");
  const plain = await fetch("http://localhost/diary", { redirect: "manual" });
  expect(plain.headers.get("location")).toBe(`${url}/diary`);

  expect(await (await fetch(`${url}/imprint`)).text()).toContain("Head &amp; Heart &lt;Clinic&gt;");
  const checked = await promisify(exec)("docker compose run --rm app check", { cwd: folder });
  expect(checked.stdout).toMatch(/^ok +PostgreSQL/);

  const [phone, email] = [await Phone.switchOn(page, timezoneId), newAddress()];
  await phone.fill("E-mail address", email);
  await phone.tap("Send me a code");
  await expect(page.getByLabel("Sign-in code")).toBeVisible();
  await phone.fill("Sign-in code", mailbox.codeFor(email));
  await phone.tap("Sign in");
  await expect(phone.text(`I agree that ${answers.OPERATOR_NAME} stores`)).toBeVisible();
  await phone.consent();
  await phone.giveHistory();
  await phone.logMeal(["Porridge"]);
  await phone.syncNow();
  expect(phone.uncaughtErrors).toEqual([]);
  await page.close();

  const [otherPhone, leaver] = [await signIn(server, email), await signIn(server)];
  const { changes: diary } = await otherPhone.pull();
  expect(JSON.stringify(diary)).toContain("Porridge");
  follow("Back up with Docker");
  await otherPhone.push([meal("after the backup")]);
  await leaver.send("DELETE", "/account");

  const backup = readFileSync(join(folder, "backup.dump"));
  writeFileSync(join(folder, "backup.dump"), backup.subarray(0, 2000));
  expect(() => follow("Restore with Docker")).toThrow("pg_restore");
  writeFileSync(join(folder, "backup.dump"), backup);
  expect(follow("Restore with Docker")).toContain("Accounts deleted again: 1.");

  await expect(otherPhone.sync()).rejects.toThrow("signed_out");
  await expect(leaver.sync()).rejects.toThrow("account_deleted");
  expect((await (await signIn(server, email)).pull()).changes).toEqual(diary);
  expect(readFileSync(join(folder, "deletions.txt"), "utf8")).not.toContain("TRUST_PROXY");
  await mailbox.close();
});
