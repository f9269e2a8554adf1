import { allEntries } from "../store/queries";
import { sharedQuery } from "../store/sharedQuery";

/** What the patient has tried and dismissed. */
export const useMarks = sharedQuery((db) => allEntries(db, "recommendation"));
