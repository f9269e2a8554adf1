import { useEatenBefore } from "../../../data/meals/meals";
import { useUpcoming } from "../../../data/plan/upcoming";

export function Upcoming() {
  useUpcoming();
  useEatenBefore();
  return null;
}
