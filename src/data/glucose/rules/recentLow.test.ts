import { expect, test } from "vitest";
import { toMgdl } from "../../schema/units";
import { MINUTE_MS, toInstant } from "../../time/calendar";
import { recentLow } from "./recentLow";

const NOW_MS = Date.parse("2027-03-01T08:00:00Z");
const ago = (minutes) => toInstant(NOW_MS - minutes * MINUTE_MS);

const typed = (shown, minutesAgo = 0, savedAgo = minutesAgo) => ({
  takenAt: ago(minutesAgo),
  savedAt: ago(savedAgo),
  ...(typeof shown === "string" ? { side: shown } : { valueMgdl: shown }),
});

test.each([
  ["LO is very low", [typed("low")], "veryLow"],
  ["2.9 mmol/L is very low", [typed(toMgdl(2.9, "mmol"))], "veryLow"],
  ["3.0 mmol/L is low", [typed(toMgdl(3, "mmol"))], "low"],
  ["54 mg/dL is low", [typed(54)], "low"],
  ["69 mg/dL is low", [typed(69)], "low"],
  ["70 mg/dL, 3.9 mmol/L and HI are not", [typed(70), typed(toMgdl(3.9, "mmol")), typed("high")], undefined],
  ["a low of 30 minutes ago gets advice", [typed(40, 30, 0)], "veryLow"],
  ["one of 31 minutes ago gets none, though typed just now", [typed(40, 31, 0)], undefined],
  ["one dated by a clock that ran ahead gets none", [typed(40, -60)], undefined],
  ["a second very low confirms the first", [typed(40, 2), typed("low")], "stillLow"],
  ["a very low that rises to 62 is still low", [typed(40, 20), typed(58, 10), typed(62)], "stillLow"],
  ["it stays confirmed when the first has grown old", [typed(40, 45), typed(45, 29)], "stillLow"],
  ["a low that falls further is not yet confirmed", [typed(62, 20), typed(45)], "veryLow"],
  ["a usual value ends a very low", [typed(40, 15), typed(85)], "recovered"],
  ["a usual value ends a low without a word", [typed(62, 15), typed(85)], undefined],
  ["a very low after a usual value starts afresh", [typed(40, 25), typed(95, 20), typed(45)], "veryLow"],
  ["of two in one minute, the one saved last counts", [typed(40, 1, 0.9), typed(95, 1, 0.2)], "recovered"],
  ["a starting value dated ahead does not hide a low", [typed(95, -10, 3), typed(40)], "veryLow"],
])("%s", (_, results, state) => {
  expect(recentLow(results, NOW_MS)?.state).toBe(state);
  expect(recentLow(results.toReversed(), NOW_MS)?.state).toBe(state);
});
