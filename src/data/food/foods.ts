import { sharedQuery } from "../store/sharedQuery";
import { storedResult } from "../store/storedResult";
import { loadFoodContext } from "./context";

export const useFoodContext = sharedQuery(loadFoodContext);

export const useUnclearAllergies = sharedQuery(async (db) => {
  const allergies = (await db.single("history"))?.allergies ?? [];
  const check = async () => (await import("./rules/allergies")).unclearAllergies(allergies);
  return allergies.length > 0 ? storedResult(db, "unclearAllergies", allergies, check) : [];
});
