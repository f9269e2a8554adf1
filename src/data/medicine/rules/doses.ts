import type { Intake } from "../../schema/headache";
import { UNKNOWN_TIME } from "../../schema/headacheVocabulary";

/** An intake that names no doses stands for at least one. A timed dose that is added must not take its place. */
export const dosesOf = ({ doseTimes }: Pick<Intake, "doseTimes">) => (doseTimes?.length ? doseTimes : [UNKNOWN_TIME]);
