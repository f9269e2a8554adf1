import * as m from "#messages";
import { zodResolver } from "@hookform/resolvers/zod";
import { useWatch } from "react-hook-form";
import { usePatient } from "../../../data/account/patient";
import { countStrips } from "../../../data/glucose/measuring";
import { PRICKS_PER_MEAL } from "../../../data/glucose/rules/pricks";
import { stripPlan, STRIPS_FOR_A_REPORT } from "../../../data/glucose/rules/stripPlan";
import { stripsForm } from "../../../data/glucose/rules/stripsForm";
import { Button } from "../controls/Button";
import { Field } from "../forms/Fields";
import { Form, useKeptForm, useSubmit } from "../forms/Form";
import { Sheet } from "../navigation/Screen";
import { useSheet } from "../sheets/sheets";
import { useLateStart } from "./useLateStart";

function stripsSummary(count: number | undefined) {
  const needs = m.strips_needed({ perMeal: PRICKS_PER_MEAL, perReport: STRIPS_FOR_A_REPORT });
  const dishes = count === undefined ? 0 : stripPlan([], count, 1).toChoose.length;
  return dishes > 0 ? `${needs} ${m.strips_enough_for({ count: dishes })}` : needs;
}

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
        <Field name="count" label={m.strips_count_label()} inputmode="numeric" data-autofocus="" />
        <p aria-live="polite">{stripsSummary(typed?.count)}</p>
      </Form>
    </Sheet>
  );
}
