import { useEffect, useState } from "react";
import { lull } from "./store/lull";

export { awaited, inLull } from "./store/lull";

/** False until the screen has all that it waits for, so that long work for later does not hold up its opening. */
export function useHasSettled() {
  const [hasSettled, setSettled] = useState(false);
  useEffect(() => void lull().then(() => setSettled(true)), []);
  return hasSettled;
}
