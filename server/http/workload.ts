import type { FastifyInstance, FastifyReply, FastifyRequest, RequestPayload } from "fastify";
import { Transform } from "node:stream";
import { MAX_SYNC_BODY_BYTES } from "../../src/data/schema/protocol";
import { unavailable } from "./errors";
import { Room } from "./room";

/** Entries, photos and messages each have a loop of their own on a phone. Further requests wait, with their body unread. */
const REQUESTS_PER_ACCOUNT = 3;
const MAX_WAITING_PER_ACCOUNT = 100;

/** Bodies and replies in memory, unpacked. One account alone cannot fill it. */
const MAX_HELD_BYTES = 16 * 1024 * 1024;

/** Parsed and checked, records take up to twenty times their bytes. */
const MAX_PARSED_BYTES = MAX_SYNC_BODY_BYTES;

/** More finish no sooner. They would only take memory, and the database's connections from small requests. */
const MAX_PARSED_REQUESTS = 4;

/** Past both, a request would wait for longer than it takes a phone to try again. */
const FULL_QUEUE = { count: 5, bytes: MAX_PARSED_BYTES };

/** A saved meal is never refused, and waits for nobody else's import. */
const SMALL_BYTES = 32 * 1024;

/** Announces stored records that are about to be read. It throws if there is no room for them yet. */
export type WillRead = (records: { sizeBytes: number }[]) => void;

class NoRoomYet extends Error {}

/** Aborts once a request is over. A reply that waits behind another on its connection never closes by itself. */
function endOf({ raw: { socket } }: FastifyRequest, reply: FastifyReply) {
  const controller = new AbortController();
  function end() {
    socket.off("close", end);
    controller.abort(unavailable());
  }
  socket.once("close", end);
  reply.raw.once("close", end);
  if (socket.destroyed || reply.raw.closed) end();
  return controller.signal;
}

/** Passes a body on, and tells how many bytes have come so far. */
function counted(body: RequestPayload, onBytes: (total: number) => Error | undefined) {
  let total = 0;
  const counter = new Transform({
    transform: (chunk: Buffer, _, done) => done(onBytes((total += chunk.length)), chunk),
  });
  // Fastify stops listening at the body's limit, and compares a packed body's own length with its header.
  counter.on("error", () => undefined);
  Object.defineProperty(counter, "receivedEncodedLength", { get: () => body.receivedEncodedLength });
  return body.on("error", (error) => counter.destroy(error)).pipe(counter);
}

/** Bounds the memory that signed-in requests take together, and the share that one account gets. */
export class Workload {
  #accounts = new Map<string, Room>();
  #parsed = new Room(MAX_PARSED_BYTES, MAX_PARSED_REQUESTS);
  #heldBytes = 0;
  #requests = new WeakMap<FastifyRequest, { heldBytes: number; ended: AbortSignal }>();

  get backlog() {
    const waitingCount = [...this.#accounts.values(), this.#parsed].reduce((sum, room) => sum + room.waitingCount, 0);
    return { waitingCount, heldBytes: this.#heldBytes };
  }

  get #isQueueFull() {
    return this.#parsed.waitingCount >= FULL_QUEUE.count && this.#parsed.waitingSize >= FULL_QUEUE.bytes;
  }

  /** Covers the routes that are added to the scope from now on. */
  guard(scope: FastifyInstance, accountOf: (request: FastifyRequest) => string) {
    scope.addHook("preParsing", (request, reply) => this.#takeTurn(request, reply, accountOf(request)));
    // A route's own hooks come last, and so get the unpacked body.
    scope.addHook("onRoute", (route) => {
      route.preParsing = [route.preParsing ?? []].flat();
      route.preParsing.push((request, _reply, body, done) => {
        // In a rush most bodies are refused, so that is done before they have been unpacked.
        const mayGoOn = (bytes: number) => this.hold(request, bytes) && (bytes <= SMALL_BYTES || !this.#isQueueFull);
        const count = (bytes: number) => (mayGoOn(bytes) ? undefined : unavailable());
        done(null, counted(body, count));
      });
    });
    scope.addHook("onSend", (request, reply, payload, done) => {
      // Fastify hangs up after a body that it stopped reading, but a busy server takes seconds to accept a new connection.
      if (reply.statusCode === 503 && reply.hasHeader("connection") && request.raw.complete)
        reply.header("connection", "keep-alive");
      request.body = undefined;
      if (typeof payload === "string" || payload instanceof Buffer) this.hold(request, payload.length);
      done();
    });
  }

  async #takeTurn(request: FastifyRequest, reply: FastifyReply, account: string) {
    const state = { heldBytes: 0, ended: endOf(request, reply) };
    state.ended.throwIfAborted();
    const room = this.#accounts.get(account) ?? new Room(REQUESTS_PER_ACCOUNT);
    if (room.waitingCount >= MAX_WAITING_PER_ACCOUNT) throw unavailable();
    this.#accounts.set(account, room);
    await room.enter(1, state.ended);

    const leave = () => {
      this.#heldBytes -= state.heldBytes;
      room.leave(1);
      if (room.isEmpty) this.#accounts.delete(account);
    };
    this.#requests.set(request, state);
    if (state.ended.aborted) leave();
    else state.ended.addEventListener("abort", leave);
  }

  /** Notes what a request now holds. Returns whether it may go on. */
  hold(request: FastifyRequest, bytes: number) {
    const state = this.#requests.get(request);
    if (!state || state.ended.aborted) return false;
    this.#heldBytes += bytes - state.heldBytes;
    state.heldBytes = bytes;
    return bytes <= SMALL_BYTES || this.#heldBytes - bytes < MAX_HELD_BYTES;
  }

  /**
   * Runs work that parses the request's body or reads records, once there is room. Inside a transaction it must not wait
   * for more, as those who have the room may be waiting for its locks. So it is undone, waits, and runs again.
   */
  async run<Result>(request: FastifyRequest, work: (willRead: WillRead) => Promise<Result>) {
    const state = this.#requests.get(request)!;
    const bodyBytes = request.body instanceof Buffer ? request.body.length : 0;
    for (let wanted = bodyBytes; ;) {
      let [granted, needed] = [wanted > SMALL_BYTES ? wanted : 0, bodyBytes];
      // A request without a body is a download, which cannot be refused once it has begun.
      if (granted > 0 && bodyBytes > 0 && this.#isQueueFull) throw unavailable();
      if (granted > 0) await this.#parsed.enter(granted, state.ended);
      try {
        return await work((records) => {
          needed += records.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
          if (needed <= Math.max(granted, SMALL_BYTES)) return;
          if (needed > state.heldBytes && this.#heldBytes - state.heldBytes >= MAX_HELD_BYTES) throw unavailable();
          wanted = needed;
          if (!this.#parsed.grow(granted, needed)) throw new NoRoomYet();
          granted = needed;
        });
      } catch (error) {
        if (!(error instanceof NoRoomYet)) throw error;
      } finally {
        this.#parsed.leave(granted);
      }
    }
  }
}
