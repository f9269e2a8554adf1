import * as m from "#messages";
import { zodResolver } from "@hookform/resolvers/zod";
import { useClock } from "../../../data/clock";
import { dayName } from "../../../data/format/dates";
import { changeDay, deleteDay, fieldsOf, useHeadacheDay, type DayAnswer } from "../../../data/headache/days";
import { migraineForm } from "../../../data/headache/rules/dayForm";
import { hasHeadache, kindOf } from "../../../data/headache/rules/days";
import { DAY_KIND_LABELS, DETAIL_LABELS, DURATION_LABELS } from "../../../data/headache/text/headache";
import type { HeadacheDay } from "../../../data/schema/headache";
import { DAY_DETAILS, DURATIONS } from "../../../data/schema/headacheVocabulary";
import { Button } from "../controls/Button";
import { Chip } from "../controls/Chip";
import { Below, Group } from "../controls/Group";
import { useAttempt } from "../feedback/feedback";
import { DeleteButton } from "../forms/DeleteButton";
import { useKept } from "../forms/draft";
import { Form, useKeptForm, useSubmit } from "../forms/Form";
import { LongField } from "../forms/LongField";
import { MedicineQuestion } from "../medicine/MedicineQuestion";
import { MedicineRow } from "../medicine/MedicineRow";
import { Sheet } from "../navigation/Screen";
import { useOpenSheet, useSheet } from "../sheets/sheets";
import { EmergencySigns } from "./EmergencySigns";
import "./migraine.css";

const INTENSITIES = Array.from({ length: 11 }, (_, intensity) => intensity);

function Details({ entry, change }: { entry: HeadacheDay; change: (changes: Partial<HeadacheDay>) => unknown }) {
  return (
    <fieldset className="field">
      <legend>{m.headache_sheet_details_label()}</legend>
      <div className="chips one-of-three">
        {DURATIONS.map((duration) => (
          <Chip
            key={duration}
            isOn={entry.duration === duration}
            onChange={(isOn) => change({ duration: isOn ? duration : null })}
          >
            {DURATION_LABELS[duration]()}
          </Chip>
        ))}
      </div>
      <div className="chips symptoms">
        {DAY_DETAILS.filter((detail) => detail !== "lightAndNoise" || entry.lightAndNoise).map((detail) => (
          <Chip key={detail} isOn={entry[detail] === true} onChange={(isOn) => change({ [detail]: isOn || null })}>
            {DETAIL_LABELS[detail]()}
          </Chip>
        ))}
      </div>
    </fieldset>
  );
}

/** Every tap is saved at once, so the phone can be put down at any point. Only the note waits for Done. */
function DayForm({ date, entry }: { date: string; entry: HeadacheDay | null }) {
  const [openedNote] = useKept("openedNote", entry?.note ?? null);
  const form = useKeptForm({ resolver: zodResolver(migraineForm), defaultValues: { note: openedNote ?? "" } });
  const submit = useSubmit(form);
  const attempt = useAttempt();
  const open = useOpenSheet();
  const { close } = useSheet();
  const { today } = useClock();

  const change = (changes: Partial<HeadacheDay>) => attempt(changeDay(date, entry, changes));
  const answer = (given: DayAnswer) => change(fieldsOf(given));
  const leave = (next: () => unknown) =>
    submit(async ({ note }) => {
      if (entry && note !== openedNote) await changeDay(date, { ...entry, note: openedNote }, { note });
      await next();
    });

  return (
    <Sheet footer={entry && <Button onClick={() => leave(close)}>{m.done()}</Button>}>
      <Group>
        <EmergencySigns />
      </Group>
      <Form form={form} onSubmit={() => leave(close)}>
        <fieldset className="field">
          <legend>{m.headache_sheet_intensity_question({ day: dayName(date, today) })}</legend>
          <p className="detail">{m.headache_sheet_intensity_hint()}</p>
          <div className="intensities">
            {INTENSITIES.map((intensity) => (
              <Chip key={intensity} isOn={entry?.intensity === intensity} onChange={() => answer(intensity)}>
                {intensity}
              </Chip>
            ))}
          </div>
          <div className="side-by-side">
            {(["otherHeadache", "free"] as const).map((kind) => (
              <Chip key={kind} isOn={kindOf(entry) === kind} onChange={() => answer(kind)}>
                {DAY_KIND_LABELS[kind]()}
              </Chip>
            ))}
          </div>
        </fieldset>
        <div aria-live="polite" className="day-details">
          {entry && hasHeadache(entry) && <Details entry={entry} change={change} />}
        </div>
        <Group>
          <MedicineRow date={date} onOpen={() => leave(() => open({ sheet: "medicine", date }))} />
          {entry && <MedicineQuestion entry={entry} />}
        </Group>
        {entry && (
          <Below>
            <LongField name="note" label={m.headache_sheet_note_label()} />
          </Below>
        )}
      </Form>
      {entry && <DeleteButton what="entry" remove={() => deleteDay(date)} />}
    </Sheet>
  );
}

export function MigraineSheet({ date }: { date: string }) {
  const entry = useHeadacheDay(date);
  return entry !== undefined && <DayForm date={date} entry={entry} />;
}
