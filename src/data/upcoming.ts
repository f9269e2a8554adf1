import { useEffect } from "react";
import { inLull } from "./background";
import { useDietSources } from "./diet";
import { useEatenBefore } from "./meals";
import { adviceOutline } from "./report/advice";

/** Keeps ready what the slowest screens behind Home need, so that each opens in one drawing. */
export function useUpcoming() {
  useEatenBefore();
  const { report, foods } = useDietSources();
  useEffect(() => inLull(() => report && foods && adviceOutline(report, foods)), [report, foods]);
}
