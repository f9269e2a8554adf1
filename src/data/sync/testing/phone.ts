import { TEST_CODE } from "../../../../server/testing/testServer";
import { newDatabase } from "../../store/testing/diary";
import { createApi } from "../api";
import { syncRound, type Exchange } from "../round";

/** The app's own store, client and sync round, signed in to a test server. */
export async function newPhone(serverUrl: string, email: string) {
  const api = createApi(serverUrl);
  const db = newDatabase();
  let token = "";

  async function signIn() {
    await api.sendCode(email);
    ({ token } = await api.verify(email, TEST_CODE));
  }
  await signIn();

  const exchange: Exchange = (...request) => api.exchangeFor(token)(...request);
  return { db, signIn, exchange, sync: (through = exchange) => syncRound(db, through) };
}

export type Phone = Awaited<ReturnType<typeof newPhone>>;
