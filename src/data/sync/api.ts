import { getLocale } from "#language";
import * as m from "#messages";
import type { AxiosError, AxiosRequestConfig } from "axios";
import { errorReply, wordError, type ErrorReply } from "../schema/errors";
import type { Lesson } from "../schema/lesson";
import { isJpeg, PHOTO_TYPE } from "../schema/photo";
import type { PushSchedule } from "../schema/push";
import type { HealthReply, MissingPhotosReply, SyncReply, VerifyReply } from "../schema/replies";
import { ownRouteOf } from "../schema/routes";
import type { SupportMessage } from "../schema/support";
import { ApiError, TIMED_OUT } from "./apiError";
import type { Exchange } from "./round";
import type { ThreadCalls } from "./thread";

const TIMEOUT_MS = 15_000;
/** The largest photo takes 25 seconds at 96 kbit/s. */
const PHOTO_TIMEOUT_MS = 60_000;

/** Below this, a body fits into one packet anyway. */
const COMPRESS_FROM_BYTES = 1400;

/** Readings shrink to about a twentieth. The browser inflates replies by itself. */
async function encode(body: unknown) {
  if (body === undefined) return {};
  if (body instanceof ArrayBuffer) return { data: body, headers: { "Content-Type": PHOTO_TYPE } };
  const json = new Blob([JSON.stringify(body)]);
  if (json.size < COMPRESS_FROM_BYTES) return { data: body };
  const data = await new Response(json.stream().pipeThrough(new CompressionStream("gzip"))).arrayBuffer();
  return { data, headers: { "Content-Type": "application/json", "Content-Encoding": "gzip" } };
}

const unreachable = (code: string | null = null) => new ApiError(m.error_unreachable(), null, code);

function toApiError({ response, code }: AxiosError<Partial<ErrorReply> | null>) {
  if (!response) return unreachable(code === "ETIMEDOUT" ? TIMED_OUT : null);
  const { status, data } = response;
  const reply = data?.message ? { ...data, message: data.message } : errorReply("unexplained", { status });
  return new ApiError(wordError(reply), status, reply.code ?? null, reply.values);
}

/**
 * Each call names its token. With a shared interceptor, a request that outlives its user, such as a deletion asked for
 * offline, would go out under the next user's token.
 */
export function createApi(origin: string) {
  /** `field` is one that the reply must have. Without it, the reply must be an empty 204. */
  async function call<T = void>(
    request: AxiosRequestConfig,
    { token, field }: { token?: string; field?: keyof T } = {},
  ) {
    const body = await encode(request.data);
    const config = {
      timeout: TIMEOUT_MS,
      ...request,
      data: body.data,
      // eslint-disable-next-line lingui/no-unlocalized-strings -- A header, which no patient reads.
      headers: { ...body.headers, "Accept-Language": getLocale(), ...(token && { Authorization: `Bearer ${token}` }) },
      baseURL: `${origin}/api`,
      transitional: { clarifyTimeoutError: true },
    };
    // Not in the first load: no screen of a signed-in patient waits for the network.
    const { status, data } = await import("axios")
      .then(({ default: axios }) => axios<T>(config))
      .catch((error: AxiosError<Partial<ErrorReply> | null>) => {
        throw toApiError(error);
      });
    // A hotel's sign-in page answers 200 to everything. That must not count as the server's word.
    if (field ? data?.[field] === undefined : status !== 204) throw unreachable();
    return data;
  }

  return {
    origin,
    /** Welcome asks this as it opens, and axios would be a tenth of its load. */
    async health() {
      const response = await fetch(`${origin}/api/health`, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      const reply = (await response.json()) as Partial<HealthReply> | null;
      if (reply?.trial === undefined) throw unreachable();
      return reply as HealthReply;
    },
    lessons: () => call<Lesson[]>({ url: "/lessons", params: { language: getLocale() } }, { field: "map" }),
    sendCode: (email: string) => call({ method: "POST", url: "/auth/otp", data: { email } }),
    verify: (email: string, code: string, formerUserId?: string, invitation?: string) =>
      call<VerifyReply>(
        { method: "POST", url: "/auth/verify", data: { email, code, formerUserId, invitation } },
        { field: "token" },
      ),
    logout: (token: string) => call({ method: "POST", url: "/auth/logout", data: {} }, { token }),
    deleteAccount: (token: string) => call({ method: "DELETE", url: "/account" }, { token }),
    async isDeleted(data: { email: string; userId: string }) {
      const request = { method: "POST", url: "/auth/deleted", data };
      return (await call<{ isDeleted: boolean }>(request, { field: "isDeleted" })).isDeleted;
    },
    threadFor: (token: string): ThreadCalls => ({
      fetch: () => call<SupportMessage[]>({ url: "/support/messages" }, { token, field: "map" }),
      send: ({ id, text }) => call({ method: "POST", url: "/support/messages", data: { id, text } }, { token }),
    }),
    pushFor: (token: string) => ({
      serverKey: async () =>
        (await call<{ publicKey: string }>({ url: "/push/key" }, { token, field: "publicKey" })).publicKey,
      schedule: (data: PushSchedule) => call({ method: "PUT", url: "/push/schedule", data }, { token }),
      end: () => call({ method: "DELETE", url: "/push/schedule" }, { token }),
    }),
    photosFor: (token: string) => ({
      missing: async () => (await call<MissingPhotosReply>({ url: "/photos/missing" }, { token, field: "ids" })).ids,
      upload: (id: string, data: ArrayBuffer) =>
        call({ method: "PUT", url: `/photos/${id}`, data, timeout: PHOTO_TIMEOUT_MS }, { token }),
      async download(id: string) {
        const request = { url: `/photos/${id}`, responseType: "arraybuffer", timeout: PHOTO_TIMEOUT_MS } as const;
        const bytes = await call<ArrayBuffer>(request, { token, field: "byteLength" });
        if (!isJpeg(new Uint8Array(bytes))) throw unreachable();
        return bytes;
      },
    }),
    exchangeFor:
      (token: string): Exchange =>
      (changes, since, wishes) => {
        const [first] = changes;
        const route = first && ownRouteOf(first);
        const request = route
          ? { ...route, data: { ...first, since, ...wishes } }
          : { method: "POST", url: "/sync", data: { changes, since, ...wishes } };
        return call<SyncReply>(request, { token, field: "now" });
      },
  };
}

export type PhotoApi = ReturnType<ReturnType<typeof createApi>["photosFor"]>;

/** The web app is served by its API. The phone apps are built with the server's address. */
export const api = createApi((import.meta.env?.VITE_API_ORIGIN as string | undefined) ?? "");
