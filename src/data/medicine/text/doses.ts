import * as m from "#messages";
import { formatTimeOfDay } from "../../format/dates";
import { listed } from "../../format/lists";
import type { Intake } from "../../schema/headache";
import { UNKNOWN_TIME } from "../../schema/headacheVocabulary";

/** Such as "08:10, 14:05 and 1 dose without a time". Empty where not even the number of doses is known. */
export function dosesText({ doseTimes = [] }: Intake) {
  const times = doseTimes.filter((time) => time !== UNKNOWN_TIME).sort();
  const count = doseTimes.length - times.length;
  return listed([...times.map(formatTimeOfDay), ...(count > 0 ? [m.doses_without_time({ count })] : [])]);
}
