import { useUpcoming } from "../../../data/diet/upcoming";

export function Upcoming() {
  useUpcoming();
  return null;
}
