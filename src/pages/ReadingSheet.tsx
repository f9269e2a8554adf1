import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { readingForm } from "../data/forms/reading";
import { usePatient } from "../data/patient";
import { deleteReading, saveReading, type SavedReading } from "../data/readings";
import { formatGlucose, UNIT_LABELS } from "../data/schema/units";
import { useToast } from "./parts/shell/feedback";
import { Sheet } from "./parts/shell/Screen";
import { useSheets, useUnsavedGuard } from "./parts/shell/sheets";
import { Button } from "./parts/ui/Button";
import { DeleteButton } from "./parts/ui/DeleteButton";
import { ChoiceField, Field, MomentFields } from "./parts/ui/Fields";
import { Form, useSubmit } from "./parts/ui/Form";
import { useFormClock } from "./parts/ui/useFormClock";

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
