import * as m from "#messages";
import * as z from "zod";
import { formatGlucose, formatGlucoseRange } from "../../format/numbers";
import { momentField } from "../../forms/moment";
import { refuse, typedNumber } from "../../forms/typed";
import type { Reading } from "../../schema/diary";
import type { OffScale } from "../../schema/measuring";
import { isInRange, toMgdl, UNIT_LABELS, UNITS, type Unit } from "../../schema/units";

function rangeMessage(value: number, unit: Unit) {
  const other = unit === "mgdl" ? "mmol" : "mgdl";
  const problem = m.reading_out_of_range({ range: formatGlucoseRange(unit) });
  if (!isInRange(toMgdl(value, other))) return problem;
  return `${problem} ${m.reading_try_other_unit({ unit: UNIT_LABELS[other] })}`;
}

/** What a meter shows beyond its range, if that is what was typed. */
export function typedOffScale(typed: string): OffScale["side"] | undefined {
  if (/^\s*hi(gh)?\s*$/i.test(typed)) return "high";
  return /^\s*low?\s*$/i.test(typed) ? "low" : undefined;
}

export const readingForm = (now: () => number, edited?: Reading | OffScale) =>
  z
    .object({
      when: momentField(now),
      glucose: z.object({ value: z.string(), unit: z.enum(UNITS) }).transform(({ value, unit }, context) => {
        // The field shows a rounded value; saving it untouched must not round the stored one.
        if (edited && "valueMgdl" in edited && value === formatGlucose(edited.valueMgdl, unit)) {
          return { valueMgdl: edited.valueMgdl, unit };
        }
        const side = typedOffScale(value);
        if (side) return { side };
        const number = typedNumber(value, UNIT_LABELS[unit]);
        const example = formatGlucose(101, unit);
        if (Number.isNaN(number)) return refuse(context, m.reading_not_a_number({ example }), "value");
        const valueMgdl = toMgdl(number, unit);
        return isInRange(valueMgdl) ? { valueMgdl, unit } : refuse(context, rangeMessage(number, unit), "value");
      }),
    })
    .transform(({ when, glucose }) => ({ takenAt: when.at, zone: when.zone, ...glucose }));
