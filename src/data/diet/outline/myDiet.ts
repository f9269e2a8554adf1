import { itemsOf, type AdviceOutline } from "./advice";

/** What the patient could try for a week. What would change most comes first. */
export const changesToTry = ({ lists }: AdviceOutline) =>
  itemsOf(lists, "swaps", "portions", "limit", "ideas", "pattern", "breakfast", "main", "prefer");
