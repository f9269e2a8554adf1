import * as m from "#messages";
import { zodResolver } from "@hookform/resolvers/zod";
import { useFormContext, useWatch } from "react-hook-form";
import { usePatient } from "../../../data/account/patient";
import { useClock } from "../../../data/clock";
import type { DayInView } from "../../../data/diary/diary";
import { formatGlucose } from "../../../data/format/numbers";
import { instantOfMoment, type Moment } from "../../../data/forms/moment";
import { loadRecentLow } from "../../../data/glucose/lows";
import { deleteReading, saveReading, type SavedReading } from "../../../data/glucose/readings";
import { readingForm, typedOffScale } from "../../../data/glucose/rules/readingForm";
import { isRecent } from "../../../data/glucose/rules/recentLow";
import { OFF_SCALE_LABELS } from "../../../data/glucose/text/measuring";
import { UNIT_LABELS, type Unit } from "../../../data/schema/units";
import { Button } from "../controls/Button";
import { Notice } from "../controls/States";
import { ChoiceField } from "../forms/ChoiceField";
import { DeleteButton } from "../forms/DeleteButton";
import { Field } from "../forms/Fields";
import { Form, useKeptForm, useSubmit } from "../forms/Form";
import { MomentFields } from "../forms/MomentFields";
import { useEntryTime } from "../forms/useEntryTime";
import { Sheet } from "../navigation/Screen";
import { useOpenSheet, useSheet } from "../sheets/sheets";

/** Shown in the form at once. For LO, the whole advice follows the save. */
const OFF_SCALE_ADVICE = { high: m.reading_hi_advice, low: m.reading_lo_advice };

/** A number pad has no letters, so these fill the field in. */
function BeyondRange() {
  const { setValue } = useFormContext();
  const { nowMs } = useClock();
  const side = typedOffScale(useWatch<Record<string, string>>({ name: "glucose.value" }));
  const atMs = instantOfMoment(useWatch<{ when: Moment }, "when">({ name: "when" }));
  const isNow = atMs !== null && isRecent(atMs, nowMs);
  if (side) return <Notice title={m.reading_off_scale_title()}>{isNow && OFF_SCALE_ADVICE[side]()}</Notice>;
  return (
    <p className="detail">
      {m.reading_off_scale_question()}
      {Object.values(OFF_SCALE_LABELS).map((label) => (
        <button
          key={label}
          type="button"
          className="link wide"
          onClick={() => setValue("glucose.value", label, { shouldValidate: true })}
        >
          {label}
        </button>
      ))}
    </p>
  );
}

const toTyped = (reading: SavedReading, unit: Unit) =>
  "side" in reading ? OFF_SCALE_LABELS[reading.side] : formatGlucose(reading.valueMgdl, unit);

export function ReadingSheet({ day, at, edited }: { day?: DayInView; at?: string; edited?: SavedReading }) {
  const { unit } = usePatient();
  const entryTime = useEntryTime({ day, at: edited?.takenAt ?? at, zone: edited?.zone, relatedMs: day?.mealTimesMs });
  const form = useKeptForm({
    resolver: zodResolver(readingForm(Date.now, edited)),
    defaultValues: { when: entryTime.initial, glucose: { value: edited ? toTyped(edited, unit) : "", unit } },
  });
  const submit = useSubmit(form);
  const isBlank = !useWatch({ control: form.control, name: "glucose.value" });
  const { close } = useSheet();
  const open = useOpenSheet();

  const save = () =>
    submit(async (reading) => {
      const takenAt = await entryTime.confirmed(reading.takenAt, reading.zone);
      if (!takenAt) return;
      await saveReading({ ...reading, takenAt }, edited);
      const hasAdvice = isRecent(Date.parse(takenAt), Date.now()) && (await loadRecentLow());
      if (hasAdvice) open({ sheet: "low" });
      else await close(m.reading_saved());
    });

  return (
    <Sheet footer={<Button onClick={save}>{m.save()}</Button>}>
      <Form form={form} onSubmit={save}>
        <Field
          name="glucose.value"
          label={m.reading_value_label()}
          inputmode="decimal"
          data-autofocus={edited ? undefined : ""}
        />
        <BeyondRange />
        <ChoiceField
          name="glucose.unit"
          label={m.reading_unit_label()}
          options={UNIT_LABELS}
          revalidates="glucose.value"
        />
        <MomentFields timeLabel={m.reading_time_label()} entryTime={entryTime} isBlank={isBlank} />
      </Form>
      {edited && <DeleteButton what="reading" remove={() => deleteReading(edited)} />}
    </Sheet>
  );
}
