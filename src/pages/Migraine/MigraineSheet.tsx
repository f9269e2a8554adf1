import { zodResolver } from "@hookform/resolvers/zod";
import { useClock } from "../../data/clock";
import { migraineForm } from "../../data/forms/migraine";
import { deleteMigraineDay, saveMigraineDay, useMigraineDay } from "../../data/migraineDays";
import type { HeadacheDay } from "../../data/schema/headache";
import { dayName } from "../../data/text/dates";
import { URGENT_CARE } from "../../data/text/notices";
import { Sheet } from "../parts/shell/Screen";
import { useSheets } from "../parts/shell/sheets";
import { Button } from "../parts/ui/Button";
import { DeleteButton } from "../parts/ui/DeleteButton";
import { Form, useKeptForm, useSubmit } from "../parts/ui/Form";
import { LongField } from "../parts/ui/LongField";
import "./migraine.css";

const INTENSITIES = Array.from({ length: 11 }, (_, intensity) => intensity);

function MigraineForm({ date, entry }: { date: string; entry: HeadacheDay | null }) {
  const form = useKeptForm({ resolver: zodResolver(migraineForm), defaultValues: { note: entry?.note ?? "" } });
  const submit = useSubmit(form);
  const { close } = useSheets();
  const { today } = useClock();
  const save = (intensity: number | null) =>
    submit(({ note }) => saveMigraineDay({ date, intensity, note }).then(() => close()));

  return (
    <Sheet footer={entry && <Button onClick={() => save(entry.intensity)}>Save note</Button>}>
      <Form form={form} onSubmit={() => entry && save(entry.intensity)}>
        <fieldset className="field">
          <legend>{dayName(date, today)}: how strong is the pain at its worst?</legend>
          <p className="detail">
            0 is no pain, such as aura alone, and 10 the worst. A tap on a number saves the day, with the note if you
            have written one.
          </p>
          <div className="intensities">
            {INTENSITIES.map((intensity) => (
              <button
                key={intensity}
                type="button"
                className="chip"
                aria-pressed={entry?.intensity === intensity}
                onClick={() => save(intensity)}
              >
                {intensity}
              </button>
            ))}
          </div>
        </fieldset>
        <LongField name="note" label="Note (optional)" />
      </Form>
      {entry && (
        <div className="stack tight">
          {entry.intensity !== null && (
            <Button kind="secondary" onClick={() => save(null)}>
              Change to no migraine
            </Button>
          )}
          <DeleteButton what="entry" remove={() => deleteMigraineDay(date)} />
        </div>
      )}
      <p className="detail">{URGENT_CARE}</p>
    </Sheet>
  );
}

export function MigraineSheet({ date }: { date: string }) {
  const entry = useMigraineDay(date);
  return entry !== undefined && <MigraineForm date={date} entry={entry} />;
}
