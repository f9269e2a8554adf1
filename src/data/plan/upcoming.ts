import { useEffect } from "react";
import { useDietSources } from "../diet/diet";
import { adviceOutline } from "../diet/outline/advice";
import { usePhase } from "../glucose/currentTest";
import { prefetch } from "../idle";
import { menuOf } from "./rules/menu";

/** Keeps ready what the slowest screens behind Home need, so that each opens in one drawing. */
export function useUpcoming() {
  const { report, foods, marks } = useDietSources();
  const isAdvised = usePhase().report !== undefined;
  useEffect(() => {
    if (isAdvised && report && foods && marks) prefetch(() => menuOf(adviceOutline(report, foods, marks).diet));
  }, [isAdvised, report, foods, marks]);
}
