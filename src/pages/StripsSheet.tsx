import { zodResolver } from "@hookform/resolvers/zod";
import { useWatch } from "react-hook-form";
import { stripsForm } from "../data/forms/strips";
import { countStrips } from "../data/measuring";
import { usePatient } from "../data/patient";
import { stripsSummary } from "../data/text/measuring";
import { Field } from "./parts/forms/Fields";
import { Form, useKeptForm, useSubmit } from "./parts/forms/Form";
import { useLateStart } from "./parts/glucose/useLateStart";
import { Sheet } from "./parts/shell/Screen";
import { useSheet } from "./parts/shell/sheets";
import { Button } from "./parts/ui/Button";

export function StripsSheet() {
  const form = useKeptForm({ resolver: zodResolver(stripsForm), defaultValues: { count: "" } });
  const submit = useSubmit(form);
  const { close } = useSheet();
  const isNewMeter = usePatient().device !== "meter";
  const offerIfUnmeasured = useLateStart();
  const typed = stripsForm.safeParse(useWatch({ control: form.control })).data;

  const save = () =>
    submit(async ({ count }) => {
      await countStrips(count);
      if (isNewMeter) await offerIfUnmeasured();
      await close();
    });

  return (
    <Sheet footer={<Button onClick={save}>Save</Button>}>
      <Form form={form} onSubmit={save}>
        <Field name="count" label="How many unused strips do you have?" inputmode="numeric" data-autofocus="" />
        <p aria-live="polite">{stripsSummary(typed?.count)}</p>
      </Form>
    </Sheet>
  );
}
