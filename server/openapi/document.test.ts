import addFormats from "ajv-formats";
import Ajv from "ajv/dist/2020";
import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { toInstant } from "../../src/data/time/calendar";
import { history, meal, readings, report, stamp } from "../testing/changes";
import { newAddress } from "../testing/client";
import { reminderIn, startPushService } from "../testing/pushService";
import { shareServer } from "../testing/sharedServer";
import { TEST_CODE, TEST_OPERATOR_TOKEN } from "../testing/testServer";

const server = await shareServer();
const metricsToken = "the-metrics-of-the-tests";

/** The document as a client gets it, but closed to the fields that it does not name. */
async function readDocument(url: string) {
  const text = await (await fetch(`${url}/api/openapi.json`)).text();
  const close = (_key, value) =>
    value?.type === "object" && value.properties ? { additionalProperties: false, ...value } : value;
  const document = JSON.parse(text, close);
  const ajv = addFormats(new Ajv({ strictSchema: false })).addFormat("base64url", /^[\w-]*$/);
  ajv.addSchema({ components: document.components }, "api");
  const faultsOf = (schema, value) => {
    const validate = ajv.compile(JSON.parse(JSON.stringify(schema).replaceAll('"#/', '"api#/')));
    return validate(value) ? [] : validate.errors;
  };
  return { ...document, faultsOf };
}

/** From Fastify's own tree, in which a line's path continues that of the line that it is indented under. */
function routesOf(app) {
  const parents = [];
  return [...app.printRoutes({ commonPrefix: false }).matchAll(/^(.*)[├└]── (\S*)(?: \((.*)\))?$/gm)].flatMap(
    ([, indent, part, methods = ""]) => {
      parents.length = indent.length / 4;
      parents.push(part);
      const path = parents.join("").replace(/:(\w+)/g, "{$1}");
      const named = methods.split(", ").filter((method) => method && method !== "HEAD");
      return /^\/api\/\w/.test(path) ? named.map((method) => `${method} ${path}`) : [];
    },
  );
}

test("every route is in the document, and its real requests and replies are as it says", async () => {
  const pushService = await startPushService();
  onTestFinished(pushService.close);
  const crashCollector = { apiKey: "key", endpoint: "http://127.0.0.1/crashes" };
  const { url, app } = await server.another({ pushServices: pushService.asOnlyService, metricsToken, crashCollector });
  const { paths, faultsOf } = await readDocument(url);
  const tokens = { session: "", OPERATOR_TOKEN: TEST_OPERATOR_TOKEN, METRICS_TOKEN: metricsToken };
  const succeeded = new Set();

  async function call(route: string, { body, params = {}, query = "", failsWith }: Record<string, unknown> = {}) {
    const [method, path] = route.split(" ");
    const { summary, security, requestBody, responses } = paths[path][method.toLowerCase()];
    const [bodyType, bodyContent] = Object.entries(requestBody?.content ?? {})[0] ?? [];
    const isJson = bodyType === "application/json";
    expect(summary, route).toBeTruthy();
    expect(bodyType !== undefined, route).toBe(body !== undefined);
    if (isJson && !failsWith) expect(faultsOf(bodyContent.schema, body), route).toEqual([]);

    const response = await fetch(url + path.replace(/{(\w+)}/, (_, name) => params[name]) + query, {
      method,
      headers: {
        ...(bodyType && { "content-type": bodyType }),
        ...(security && { authorization: `Bearer ${tokens[Object.keys(security[0])[0]]}` }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    expect(response.ok ? "ok" : response.status, route).toBe(failsWith ?? "ok");
    if (response.ok) succeeded.add(route);
    const { content = {} } = responses[response.ok ? response.status : "default"];
    const type = response.headers.get("content-type")?.split(";")[0];
    expect(Object.keys(content), route).toEqual(type ? [type] : []);
    if (type !== "application/json") return;
    const reply = await response.json();
    expect(faultsOf(content[type].schema, reply), route).toEqual([]);
    return reply;
  }

  for (const path of ["openapi.json", "health", "lessons", "metrics"]) await call(`GET /api/${path}`);
  const email = newAddress();
  await call("POST /api/auth/otp", { body: { email } });
  await call("POST /api/auth/verify", { body: { email, code: "111111" }, failsWith: 400 });
  await call("GET /api/reports", { failsWith: 401 });
  const { token, user } = await call("POST /api/auth/verify", { body: { email, code: TEST_CODE } });
  tokens.session = token;

  const id = randomUUID();
  const lineage = [{ by: "phone", stampMs: Date.parse(stamp(0)), atMs: 0, parts: ["type"] }];
  const withPhoto = { ...meal("a"), lineage, data: { ...meal("a").data, photoId: id } };
  const deletion = { kind: "meal", id: "b", updatedAt: stamp(0), deleted: true };
  await call("POST /api/sync", { body: { changes: [withPhoto, deletion, ...readings(2)], since: null } });
  const asDocument = ({ id, updatedAt, data }) => ({ body: { id, updatedAt, data } });
  await call("PUT /api/anamnesis", asDocument(history()));
  await call("POST /api/reports", asDocument(report("r")));
  expect(await call("POST /api/sync", { body: { changes: [history()], since: null } })).toMatchObject({
    rejected: { length: 1 },
    serverChanges: { length: 6 },
  });
  await call("POST /api/sync", { body: { changes: [], since: null, limit: 1, lacksBefore: "all" } });
  for (const path of ["anamnesis", "reports"]) expect(await call(`GET /api/${path}`)).toHaveLength(1);

  expect(await call("GET /api/photos/missing")).toEqual({ ids: [id] });
  await call("PUT /api/photos/{id}", { params: { id }, body: Buffer.from([0xff, 0xd8, 0xff, 0]) });
  await call("GET /api/photos/{id}", { params: { id } });
  await call("GET /api/photos/{id}", { params: { id: randomUUID() }, failsWith: 404 });

  const subscription = pushService.subscribe((await call("GET /api/push/key")).publicKey);
  await call("PUT /api/push/schedule", {
    body: { subscription, now: toInstant(Date.now()), reminders: [reminderIn(60)] },
  });
  await call("DELETE /api/push/schedule");

  await call("POST /api/support/messages", { body: { id, text: "Hello" } });
  await call("POST /api/operator/threads/{userId}/messages", { params: { userId: user.id }, body: { text: "Hi" } });
  expect(await call("GET /api/operator/threads", { query: `?userId=${user.id}` })).toHaveLength(1);
  expect(await call("GET /api/support/messages")).toHaveLength(2);

  await call("DELETE /api/account");
  await call("POST /api/auth/deleted", { body: { email, userId: user.id } });
  await call("POST /api/auth/logout");

  expect([...succeeded].sort()).toEqual(routesOf(app).sort());
});

test("the document describes records down to their lists' elements, and so refuses what the server does", async () => {
  const { components, faultsOf } = await readDocument(server.url);
  const isValid = (change) => faultsOf({ $ref: "#/components/schemas/Change" }, change).length === 0;
  const withItems = (items) => ({ ...meal("a"), data: { ...meal("a").data, items } });
  const withCurve = report("r");
  withCurve.data.meals[0].curve = [[0, 90, 1]];

  expect([meal("a"), report("r")].map(isValid)).toEqual([true, true]);
  const tooMany = Array(201).fill({ name: "rye", portion: null });
  expect([withItems([{ name: 5, portion: null }]), withItems(tooMany), withCurve].map(isValid)).not.toContain(true);
  expect(JSON.stringify(components)).not.toContain(":{}");
});
