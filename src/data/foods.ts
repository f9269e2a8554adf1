import { loadFoodContext } from "./store/foodContext";
import { remembered } from "./store/remembered";
import { sharedQuery } from "./store/sharedQuery";

export const useFoodContext = sharedQuery(loadFoodContext);

export const useUnclearAllergies = sharedQuery(async (db) => {
  const allergies = (await db.single("history"))?.allergies ?? [];
  const check = async () => (await import("./foodRules")).unclearAllergies(allergies);
  return allergies.length > 0 ? remembered(db, "unclearAllergies", allergies, check) : [];
});
