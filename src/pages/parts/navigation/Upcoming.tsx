import { useUpcoming } from "../../../data/plan/upcoming";

export function Upcoming() {
  useUpcoming();
  return null;
}
