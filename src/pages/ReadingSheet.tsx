import { zodResolver } from "@hookform/resolvers/zod";
import type { DayInView } from "../data/diary";
import { readingForm } from "../data/forms/reading";
import { usePatient } from "../data/patient";
import { deleteReading, saveReading, type SavedReading } from "../data/readings";
import { formatGlucose, UNIT_LABELS } from "../data/schema/units";
import { Sheet } from "./parts/shell/Screen";
import { useSheets } from "./parts/shell/sheets";
import { Button } from "./parts/ui/Button";
import { ChoiceField } from "./parts/ui/ChoiceField";
import { DeleteButton } from "./parts/ui/DeleteButton";
import { Field, MomentFields } from "./parts/ui/Fields";
import { Form, useKeptForm, useSubmit } from "./parts/ui/Form";
import { useFormClock } from "./parts/ui/useFormClock";

export function ReadingSheet({ day, at, edited }: { day?: DayInView; at?: string; edited?: SavedReading }) {
  const { unit } = usePatient();
  const { clock, when, dateFor, confirmDate } = useFormClock(day, edited?.takenAt ?? at, edited?.zone);
  const form = useKeptForm({
    resolver: zodResolver(readingForm(clock, edited)),
    defaultValues: { when, glucose: { value: edited ? formatGlucose(edited.valueMgdl, unit) : "", unit } },
  });
  const submit = useSubmit(form);
  const { close } = useSheets();

  const save = () =>
    submit(async (reading) => {
      if (!(await confirmDate(reading.takenAt))) return;
      await saveReading(reading, edited);
      await close("Reading saved.");
    });

  return (
    <Sheet footer={<Button onClick={save}>Save</Button>}>
      <Form form={form} onSubmit={save}>
        <Field name="glucose.value" label="Glucose" inputmode="decimal" data-autofocus={edited ? undefined : ""} />
        <ChoiceField name="glucose.unit" label="Unit" options={UNIT_LABELS} revalidates="glucose.value" />
        <MomentFields timeLabel="Time" dateFor={dateFor} />
      </Form>
      {edited && <DeleteButton what="reading" remove={() => deleteReading(edited.id)} />}
    </Sheet>
  );
}
