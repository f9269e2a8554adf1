import { text as readAll } from "node:stream/consumers";
import type { ErrorReply } from "../../src/data/schema/errors";
import { THREADS_PER_PAGE, type SupportThread } from "../../src/data/schema/support";
import type { Settings } from "../config/settings";
import { reasonOf, StartError } from "../config/StartError";
import { readTrialAccess, type OperatorAccess } from "../support/operators";

const USAGE = "Use: support list, support show USER_ID, or support reply USER_ID TEXT.";
const TIMEOUT_MS = 15_000;
const PREVIEW_LENGTH = 60;

/** Whatever could steer a terminal, or reorder or break a line, is shown as its code. */
const harmless = (line: string) =>
  line.replace(
    /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu,
    (sign) => `\\u${sign.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );

/** Every line is marked, so that a patient's text cannot pass for a heading or for support's own reply. */
const quoted = (text: string) => text.split(/\r?\n/).map((line) => `  | ${harmless(line)}`);

const inUtc = (instant: string) => `${instant.slice(0, 16).replace("T", " ")} UTC`;

async function accessOf({ operatorToken, serverUrl, deployment, dataDir }: Settings): Promise<OperatorAccess> {
  if (operatorToken) return { url: serverUrl, token: operatorToken };
  if (deployment) throw new StartError("Set OPERATOR_TOKEN, for the server and for this command.");
  return readTrialAccess(dataDir).catch(() => {
    throw new StartError(
      `No trial has run in ${dataDir}. Start it, or for a deployment set OPERATOR_TOKEN and SERVER_URL.`,
    );
  });
}

async function call({ url, token }: OperatorAccess, path: string, body?: object) {
  const response = await fetch(new URL(`/api/operator/threads${path}`, url), {
    method: body ? "POST" : "GET",
    headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((error: unknown) => {
    throw new StartError(`The server at ${url} does not answer: ${reasonOf(error)}.`);
  });
  if (response.ok) return response;
  const { message = "" } = (await response.json().catch(() => ({}))) as Partial<ErrorReply>;
  throw new StartError(`The server at ${url} answered ${response.status}. ${harmless(message)}`);
}

const fetchThreads = async (access: OperatorAccess, query: Record<string, string>) =>
  (await (await call(access, `?${new URLSearchParams(query).toString()}`)).json()) as SupportThread[];

async function list(access: OperatorAccess) {
  for (let offset = 0; ; offset += THREADS_PER_PAGE) {
    const threads = await fetchThreads(access, { offset: String(offset) });
    for (const { userId, isAnswered, lastMessage } of threads) {
      const preview = harmless([...lastMessage.text.replace(/\s+/g, " ")].slice(0, PREVIEW_LENGTH).join(""));
      console.log([userId, isAnswered ? "answered  " : "UNANSWERED", inUtc(lastMessage.sentAt), preview].join("  "));
    }
    if (offset + threads.length === 0) console.log("Nobody has written yet.");
    if (threads.length < THREADS_PER_PAGE) return;
  }
}

async function show(access: OperatorAccess, userId: string) {
  const [thread] = await fetchThreads(access, { userId });
  if (!thread?.messages) throw new StartError("There is no thread for this user.");
  for (const { fromSupport, sentAt, text } of thread.messages) {
    console.log([`${fromSupport ? "Support" : "Patient"}, ${inUtc(sentAt)}`, ...quoted(text), ""].join("\n"));
  }
}

async function reply(access: OperatorAccess, userId: string, words: string[]) {
  const text = words.join(" ") === "-" ? (await readAll(process.stdin)).trim() : words.join(" ");
  await call(access, `/${encodeURIComponent(userId)}/messages`, { text });
  console.log("Sent. The patient sees it in the app.");
}

export async function support(settings: Settings, [action, userId, ...words]: string[]) {
  if (action === "list" && !userId) return list(await accessOf(settings));
  if (action === "show" && userId && words.length === 0) return show(await accessOf(settings), userId);
  if (action === "reply" && userId && words.length > 0) return reply(await accessOf(settings), userId, words);
  throw new StartError(USAGE);
}
