import * as m from "#messages";
import { region } from "../../format/locale";

/** It names the country, as the phone's region need not be where the patient is. */
export const emergencyNumber = () => m.region_emergency_number({ region: region() ?? "" });

/** The signs complete their title's sentence, so each group is one message with a line for each. */
function signsOf(text: string, whomToCall?: string) {
  const [title, ...signs] = text.split("\n");
  return { title, signs, whomToCall };
}

export const emergencySigns = () => [
  signsOf(m.emergency_now_title_and_list(), emergencyNumber()),
  signsOf(m.emergency_today_title_and_list(), m.region_out_of_hours({ region: region() ?? "" })),
  signsOf(m.emergency_soon_title_and_list()),
];
