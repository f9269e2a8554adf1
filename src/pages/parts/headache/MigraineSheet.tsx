import * as m from "#messages";
import { zodResolver } from "@hookform/resolvers/zod";
import { dequal } from "dequal/lite";
import { readClock, useClock } from "../../../data/clock";
import { dayName } from "../../../data/format/dates";
import { answerDay, changeDay, deleteDay, useHeadacheDay, type DayAnswer } from "../../../data/headache/days";
import { migraineFormOn, type MigraineFields, type MigraineTyped } from "../../../data/headache/rules/dayForm";
import { hasHeadache, intensityOf, kindOf } from "../../../data/headache/rules/days";
import { DAY_KIND_LABELS } from "../../../data/headache/text/headache";
import type { HeadacheDay } from "../../../data/schema/headache";
import { wallClock } from "../../../data/time/calendar";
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
import { Details, Times } from "./DayDetails";
import { EmergencySigns } from "./EmergencySigns";
import "./migraine.css";

const INTENSITIES = Array.from({ length: 11 }, (_, intensity) => intensity);

/** Every tap is saved at once, so the phone can be put down at any point. Only what is typed waits for Done. */
function DayForm({ date, entry }: { date: string; entry: HeadacheDay | null }) {
  const { zone, today } = useClock();
  const [note] = useKept("openedNote", entry?.note ?? null);
  const [times, setTimes] = useKept("openedTimes", {
    startTime: entry?.startTime ?? null,
    endTime: entry?.endTime ?? null,
  });
  const form = useKeptForm<MigraineFields, MigraineTyped>({
    resolver: (typed, ...rest) => zodResolver(migraineFormOn(date, wallClock(readClock().nowMs, zone)))(typed, ...rest),
    defaultValues: { note: note ?? "", startTime: times.startTime ?? "", endTime: times.endTime ?? "" },
  });
  const submit = useSubmit(form);
  const attempt = useAttempt();
  const open = useOpenSheet();
  const { close } = useSheet();

  const change = (changes: Partial<HeadacheDay>) => attempt(changeDay(date, entry, changes));
  const answer = (given: DayAnswer) => attempt(answerDay(date, entry, given));
  function mark(changes: Partial<HeadacheDay>) {
    const time = "startTime" in changes ? "startTime" : "endTime";
    form.setValue(time, "");
    setTimes({ ...times, [time]: null });
    return change(changes);
  }
  const leave = (next: () => unknown) =>
    submit(async (typed) => {
      const opened = { note, ...times };
      if (entry && !dequal(typed, opened)) await changeDay(date, { ...entry, ...opened }, typed);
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
              <Chip key={intensity} isOn={intensityOf(entry) === intensity} onChange={() => answer(intensity)}>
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
            {kindOf(entry) === "migraine" && <Times entry={entry} change={mark} />}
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
