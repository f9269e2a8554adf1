import { loadFoodContext } from "./store/foodContext";
import { remembered } from "./store/remembered";
import { useQuery } from "./store/session";

export const useFoodContext = () => useQuery(loadFoodContext, []);

export const useUnclearAllergies = () =>
  useQuery(async (db) => {
    const allergies = (await db.single("history"))?.allergies ?? [];
    const check = async () => (await import("./foodRules")).unclearAllergies(allergies);
    return allergies.length > 0 ? remembered(db, "unclearAllergies", allergies, check) : [];
  }, []);
