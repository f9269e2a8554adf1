import * as m from "#messages";
import { zodResolver } from "@hookform/resolvers/zod";
import { closeOutline } from "ionicons/icons";
import { useEffect, useRef, useState } from "react";
import { useClock } from "../../../data/clock";
import { dayName } from "../../../data/format/dates";
import { medicineForm } from "../../../data/headache/rules/dayForm";
import {
  deleteIntake,
  setMedicineClass,
  setRelief,
  takeMedicine,
  useMedicines,
} from "../../../data/medicine/medicines";
import { classChoices } from "../../../data/medicine/text/classes";
import { RELIEF_LABELS } from "../../../data/medicine/text/relief";
import type { Intake } from "../../../data/schema/headache";
import { RELIEFS, type MedicineClass } from "../../../data/schema/headacheVocabulary";
import { Button, IconButton } from "../controls/Button";
import { Chip } from "../controls/Chip";
import { Choices } from "../controls/Choices";
import { Cell, Group } from "../controls/Group";
import { useAttempt, useToast } from "../feedback/feedback";
import { Field } from "../forms/Fields";
import { Form, useKeptForm, useSubmit } from "../forms/Form";
import "../headache/headache.css";
import { Sheet } from "../navigation/Screen";
import { useSheet } from "../sheets/sheets";
import { AnotherDose } from "./AnotherDose";
import { Doses } from "./Doses";
import { MedicineDays } from "./MedicineDays";

function Taken({ intake }: { intake: Intake & { id: string } }) {
  const { id, name, medicineClass, helped } = intake;
  const [isAsking, setAsking] = useState(medicineClass === "unknown");
  const heading = useRef<HTMLDivElement>(null);
  // The name was typed further down, so the question would appear out of sight.
  useEffect(() => void (isAsking && heading.current?.scrollIntoView()), [isAsking]);
  const attempt = useAttempt();
  const toast = useToast();
  const removeIt = async () => toast(m.medicine_sheet_removed({ medicine: name }), { undo: await deleteIntake(id) });
  const choose = (chosen: MedicineClass) => attempt(setMedicineClass(name, chosen).then(() => setAsking(false)));

  return (
    <Cell>
      <div className="taken-medicine" ref={heading}>
        <div className="row-text">
          <strong>{name}</strong>
          {!isAsking && (
            <button type="button" className="link detail" onClick={() => setAsking(true)}>
              {m.medicine_sheet_counted_under({ kind: medicineClass })}
            </button>
          )}
        </div>
        <IconButton
          icon={closeOutline}
          label={m.medicine_sheet_remove_label({ medicine: name })}
          onClick={() => attempt(removeIt())}
        />
      </div>
      {isAsking && (
        <Choices
          label={m.medicine_kind_question()}
          hint={m.medicine_kind_hint()}
          options={classChoices()}
          value={medicineClass === "unknown" ? null : medicineClass}
          onChange={choose}
        />
      )}
      <Doses intake={intake} />
      <AnotherDose date={intake.date} medicine={name} />
      <div
        className="chips one-of-three"
        role="group"
        aria-label={m.medicine_sheet_relief_question({ medicine: name })}
      >
        {RELIEFS.map((relief) => (
          <Chip
            key={relief}
            isOn={helped === relief}
            onChange={(isOn) => attempt(setRelief(intake, isOn ? relief : null))}
          >
            {RELIEF_LABELS[relief]()}
          </Chip>
        ))}
      </div>
    </Cell>
  );
}

export function MedicineSheet({ date }: { date: string }) {
  const medicines = useMedicines(date);
  const form = useKeptForm({ resolver: zodResolver(medicineForm), defaultValues: { name: "" } });
  const submit = useSubmit(form);
  const attempt = useAttempt();
  const { close } = useSheet();
  const { today } = useClock();
  const typed = form.watch("name").trim();
  if (!medicines) return null;

  const { taken, others, uses } = medicines;
  const day = dayName(date, today);
  const addTyped = () => submit(({ name }) => takeMedicine(date, name).then(() => form.reset({ name: "" })));
  return (
    <Sheet
      footer={
        typed ? (
          <Button onClick={addTyped}>{m.medicine_sheet_add_button()}</Button>
        ) : (
          <Button onClick={() => close()}>{m.done()}</Button>
        )
      }
    >
      {taken.length > 0 && (
        <Group title={m.medicine_sheet_taken_heading({ day })}>
          {taken.map((intake) => (
            <Taken key={intake.id} intake={intake} />
          ))}
        </Group>
      )}
      <Form form={form} onSubmit={addTyped}>
        {others.length > 0 && (
          <fieldset className="field">
            <legend>
              {taken.length > 0 ? m.medicine_sheet_more_question() : m.medicine_sheet_first_question({ day })}
            </legend>
            <div className="chips">
              {others.map((name) => (
                <button key={name} type="button" className="chip" onClick={() => attempt(takeMedicine(date, name))}>
                  {name}
                </button>
              ))}
            </div>
          </fieldset>
        )}
        <Field
          name="name"
          label={
            taken.length + others.length > 0 ? m.medicine_sheet_another_name_label() : m.medicine_sheet_name_label()
          }
          hint={m.medicine_sheet_name_hint()}
        />
      </Form>
      {date === today && <MedicineDays uses={uses} />}
    </Sheet>
  );
}
