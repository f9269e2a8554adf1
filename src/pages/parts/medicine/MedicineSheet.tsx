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
import { MEDICINE_CLASS_CHOICES, MEDICINE_GROUP_LABELS, RELIEF_LABELS } from "../../../data/medicine/text/medicines";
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
import { MedicineDays } from "./MedicineDays";

function Taken({ intake }: { intake: Intake & { id: string } }) {
  const { id, name, medicineClass, helped } = intake;
  const [isAsking, setAsking] = useState(medicineClass === "unknown");
  const heading = useRef<HTMLDivElement>(null);
  // The name was typed further down, so the question would appear out of sight.
  useEffect(() => void (isAsking && heading.current?.scrollIntoView()), [isAsking]);
  const attempt = useAttempt();
  const toast = useToast();
  const removeIt = async () => toast(`${name} removed.`, { undo: await deleteIntake(id) });
  const choose = (chosen: MedicineClass) => attempt(setMedicineClass(name, chosen).then(() => setAsking(false)));

  return (
    <Cell>
      <div className="taken-medicine" ref={heading}>
        <div className="row-text">
          <strong>{name}</strong>
          {!isAsking && (
            <button type="button" className="link detail" onClick={() => setAsking(true)}>
              Counted under {MEDICINE_GROUP_LABELS[medicineClass].toLowerCase()}
            </button>
          )}
        </div>
        <IconButton icon={closeOutline} label={`Remove ${name}`} onClick={() => attempt(removeIt())} />
      </div>
      {isAsking && (
        <Choices
          label="What kind of medicine is it?"
          hint="The pack or its leaflet names what is in it."
          options={MEDICINE_CLASS_CHOICES}
          value={medicineClass === "unknown" ? null : medicineClass}
          onChange={choose}
        />
      )}
      <div className="chips one-of-three" role="group" aria-label={`Did ${name} help?`}>
        {RELIEFS.map((relief) => (
          <Chip
            key={relief}
            isOn={helped === relief}
            onChange={(isOn) => attempt(setRelief(intake, isOn ? relief : null))}
          >
            {RELIEF_LABELS[relief]}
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
  const addTyped = () => submit(({ name }) => takeMedicine(date, name).then(() => form.reset({ name: "" })));
  return (
    <Sheet
      footer={typed ? <Button onClick={addTyped}>Add medicine</Button> : <Button onClick={() => close()}>Done</Button>}
    >
      {taken.length > 0 && (
        <Group title={`${dayName(date, today)}: you took`}>
          {taken.map((intake) => (
            <Taken key={intake.id} intake={intake} />
          ))}
        </Group>
      )}
      <Form form={form} onSubmit={addTyped}>
        {others.length > 0 && (
          <fieldset className="field">
            <legend>{taken.length > 0 ? "Anything else?" : `${dayName(date, today)}: what did you take?`}</legend>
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
          label={taken.length + others.length > 0 ? "Another medicine" : "Medicine"}
          hint="One that you took against a headache or an attack, not a daily preventive."
        />
      </Form>
      {date === today && <MedicineDays uses={uses} />}
    </Sheet>
  );
}
