import { Database } from "../store/database";
import { databaseName, session } from "../store/session";
import { fillSample } from "./fillSample";

export async function openSample() {
  const db = new Database(databaseName(null));
  await db.delete({ disableAutoOpen: false });
  await fillSample(db);
  db.close();
  session.set({ email: null, userId: null, token: null });
}
