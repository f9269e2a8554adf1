import * as m from "#messages";
import { zodResolver } from "@hookform/resolvers/zod";
import { useWatch } from "react-hook-form";
import { usePatient } from "../../../data/account/patient";
import { countStrips } from "../../../data/glucose/measuring";
import { stripsForm } from "../../../data/glucose/rules/stripsForm";
import { stripsSummary } from "../../../data/glucose/text/measuring";
import { Button } from "../controls/Button";
import { Field } from "../forms/Fields";
import { Form, useKeptForm, useSubmit } from "../forms/Form";
import { Sheet } from "../navigation/Screen";
import { useSheet } from "../sheets/sheets";
import { useLateStart } from "./useLateStart";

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
    <Sheet footer={<Button onClick={save}>{m.save()}</Button>}>
      <Form form={form} onSubmit={save}>
        <Field name="count" label="How many unused strips do you have?" inputmode="numeric" data-autofocus="" />
        <p aria-live="polite">{stripsSummary(typed?.count)}</p>
      </Form>
    </Sheet>
  );
}
