import * as m from "#messages";
import { zodResolver } from "@hookform/resolvers/zod";
import { usePatient } from "../../../data/account/patient";
import { useClock } from "../../../data/clock";
import { saveCourses } from "../../../data/history/history";
import { courseForm, toCourseFields, type CourseEdit } from "../../../data/history/rules/preventiveForm";
import { coursesOf } from "../../../data/history/rules/preventives";
import { Button } from "../controls/Button";
import { DeleteButton } from "../forms/DeleteButton";
import { useKept } from "../forms/draft";
import { Field, PickerField } from "../forms/Fields";
import { Form, useKeptForm, useSubmit } from "../forms/Form";
import { Sheet } from "../navigation/Screen";
import { useOpenSheet, useSheet } from "../sheets/sheets";

/** A course's name is never edited: a new one in its place would rewrite what she took before. */
export function PreventiveSheet({ edit }: { edit: CourseEdit }) {
  const [opened] = useKept("openedHistory", usePatient().history);
  const { today } = useClock();
  const courses = coursesOf(opened);
  const form = useKeptForm({
    resolver: zodResolver(courseForm(courses, edit, today)),
    defaultValues: toCourseFields(courses, edit, today),
  });
  const submit = useSubmit(form);
  const open = useOpenSheet();
  const { close } = useSheet();
  const save = () => submit((edited) => saveCourses(opened, edited).then(() => close(m.preventive_saved())));

  const name = <Field name="name" label={m.preventive_name_label()} hint={m.preventive_name_hint()} />;
  const dates = (
    <>
      <PickerField name="startedOn" type="date" label={m.preventive_start_label()} hint={m.preventive_start_hint()} />
      <PickerField name="stoppedOn" type="date" label={m.preventive_stop_label()} hint={m.preventive_stop_hint()} />
    </>
  );
  return (
    <Sheet footer={<Button onClick={save}>{m.save()}</Button>}>
      <Form form={form} onSubmit={save}>
        {edit.action === "add" && (
          <>
            {name}
            {dates}
          </>
        )}
        {edit.action === "replace" && (
          <>
            <h2 className="title">{m.preventive_replace_heading({ medicine: courses[edit.index]!.name })}</h2>
            {name}
            <PickerField
              name="startedOn"
              type="date"
              label={m.preventive_replace_date_label()}
              hint={m.preventive_start_hint()}
            />
          </>
        )}
        {edit.action === "correct" && (
          <>
            <h2 className="title">{courses[edit.index]!.name}</h2>
            {dates}
            {/* That form takes this one's place, so a date that is not saved yet would be lost. */}
            {courses[edit.index]!.isTaken && !form.formState.isDirty && (
              <Button
                kind="secondary"
                onClick={() => open({ sheet: "preventive", edit: { ...edit, action: "replace" } })}
              >
                {m.preventive_replace_button()}
              </Button>
            )}
          </>
        )}
      </Form>
      {edit.action === "correct" && (
        <DeleteButton what="entry" remove={() => saveCourses(opened, courses.toSpliced(edit.index, 1))} />
      )}
    </Sheet>
  );
}
