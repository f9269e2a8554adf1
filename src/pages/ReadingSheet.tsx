import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { usePatient } from "../data/patient";
import { deleteReading, saveReading, type SavedReading } from "../data/readings";
import { readingForm } from "../data/schema/forms";
import { formatGlucose, UNIT_LABELS } from "../data/therapy/units";
import { Button } from "./parts/Button";
import { DeleteButton } from "./parts/DeleteButton";
import { useToast } from "./parts/feedback";
import { ChoiceField, Field, MomentFields } from "./parts/Fields";
import { Form, useSubmit } from "./parts/Form";
import { Sheet } from "./parts/Screen";
import { useSheets, useUnsavedGuard } from "./parts/sheets";
import { useFormClock } from "./parts/useFormClock";

export function ReadingSheet({ date, at, edited }: { date?: string; at?: string; edited?: SavedReading }) {
  const { unit } = usePatient();
  const { clock, today, when } = useFormClock(date, edited?.takenAt ?? at);
  const form = useForm({
    resolver: zodResolver(readingForm(clock, edited)),
    defaultValues: { when, glucose: { value: edited ? formatGlucose(edited.valueMgdl, unit) : "", unit } },
  });
  const submit = useSubmit(form);
  const { close } = useSheets();
  const toast = useToast();
  useUnsavedGuard(form.formState.isDirty);

  const save = () =>
    submit(async (reading) => {
      await saveReading(reading, edited);
      close();
      toast("Reading saved.");
    });

  return (
    <Sheet footer={<Button onClick={save}>Save</Button>}>
      <Form form={form} onSubmit={save}>
        <Field name="glucose.value" label="Glucose" inputMode="decimal" data-autofocus={edited ? undefined : ""} />
        <ChoiceField name="glucose.unit" label="Unit" options={UNIT_LABELS} revalidates="glucose.value" />
        <MomentFields timeLabel="Time" today={today} />
      </Form>
      {edited && <DeleteButton what="reading" remove={() => deleteReading(edited.id)} />}
    </Sheet>
  );
}
