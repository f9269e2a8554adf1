import { useUpcoming } from "../../../data/diet/upcoming";
import { useEatenBefore } from "../../../data/meals/meals";

export function Upcoming() {
  useUpcoming();
  useEatenBefore();
  return null;
}
