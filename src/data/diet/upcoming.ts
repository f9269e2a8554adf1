import { useEffect } from "react";
import { usePhase } from "../glucose/currentTest";
import { useDietSources } from "./diet";
import { adviceOutline } from "./outline/advice";

/** Keeps ready what the slowest screens behind Home need, so that each opens in one drawing. */
export function useUpcoming() {
  const { report, foods, marks } = useDietSources();
  const isAdvised = usePhase().report !== undefined;
  useEffect(() => {
    // Outside the drawing, so that a fault in it does not take Home down.
    if (isAdvised && report && foods && marks) setTimeout(() => adviceOutline(report, foods, marks));
  }, [isAdvised, report, foods, marks]);
}
