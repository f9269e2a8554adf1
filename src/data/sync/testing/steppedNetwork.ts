import { ApiError } from "../apiError";
import type { Exchange } from "../round";
import type { Phone } from "./phone";

/** A late request has timed out for the phone, and still reaches the server afterwards. */
export type Fate = "arrives" | "lost" | "late";

/** Runs a phone's sync rounds one message at a time, so that anything can happen while a message is under way. */
export function steppedNetwork(phone: Phone) {
  const lateRequests: Parameters<Exchange>[] = [];
  let release: ((fate: Fate) => void) | undefined;
  let onRest: { resolve: () => void; reject: (error: unknown) => void };

  const inTransit = () =>
    new Promise<Fate>((resolve) => {
      release = resolve;
      onRest.resolve();
    });

  const exchange: Exchange = async (...request) => {
    const fate = await inTransit();
    if (fate === "late") lateRequests.push(request);
    if (fate === "arrives") {
      const reply = await phone.exchange(...request);
      if ((await inTransit()) === "arrives") return reply;
    }
    throw new ApiError("No answer came.", null, null);
  };

  /** Says whether the round reached its end. A restored server may have lost the phone's session or its account. */
  async function round(through: Exchange) {
    try {
      await phone.sync(through);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError) || (error.status !== null && error.status !== 401)) throw error;
      if (error.status === 401) await phone.signIn();
      return false;
    }
  }

  /** Starts a round, or moves its message on. Resolves once the next message is under way or the round has ended. */
  const step = (fate: Fate) =>
    new Promise<void>((resolve, reject) => {
      onRest = { resolve, reject };
      const waiting = release;
      release = undefined;
      if (waiting) waiting(fate);
      else {
        round(exchange).then(
          () => onRest.resolve(),
          (error) => onRest.reject(error),
        );
      }
    });

  async function finishRound() {
    while (release) await step("arrives");
  }

  return {
    step,
    finishRound,

    async deliverLateRequests() {
      for (const request of lateRequests.splice(0)) {
        await phone.exchange(...request).catch((error: ApiError) => {
          if (error.status !== 401 && error.status !== 409) throw error;
        });
      }
    },

    /** Lets the round under way finish, then runs a whole one on a sound network. */
    async syncFully() {
      await finishRound();
      if (!(await round(phone.exchange))) await phone.sync();
    },
  };
}
