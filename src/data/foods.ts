import { loadFoodContext } from "./store/foodContext";
import { useQuery } from "./store/session";

export const useFoodContext = () => useQuery(loadFoodContext, []);

/** The food table is fetched only for a patient who has an allergy, and after the screen has been drawn. */
export const useUnclearAllergies = () =>
  useQuery(async (db) => {
    const allergies = (await db.single("history"))?.allergies ?? [];
    return allergies.length > 0 ? (await import("./food/allergies")).unclearAllergies(allergies) : [];
  }, []);
