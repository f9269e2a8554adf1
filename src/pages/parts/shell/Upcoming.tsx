import { useUpcoming } from "../../../data/upcoming";

export function Upcoming() {
  useUpcoming();
  return null;
}
