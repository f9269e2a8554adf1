import * as m from "#messages";
import { addOutline } from "ionicons/icons";
import { usePatient } from "../../../data/account/patient";
import { coursesOf } from "../../../data/history/rules/preventives";
import { courseDates } from "../../../data/history/text/preventives";
import { Group, Row } from "../controls/Group";
import { useOpenSheet } from "../sheets/sheets";

export function Preventives() {
  const courses = coursesOf(usePatient().history).map((course, index) => ({ ...course, index }));
  const open = useOpenSheet();
  const takenFirst = courses.toSorted((a, b) => Number(b.isTaken) - Number(a.isTaken));
  return (
    <Group title={m.preventives_heading()} note={m.preventives_note()}>
      {takenFirst.map(({ index, ...course }) => (
        <Row key={index} onClick={() => open({ sheet: "preventive", edit: { action: "correct", index } })}>
          {course.isTaken ? <strong>{course.name}</strong> : <span>{course.name}</span>}
          <span className="detail">{courseDates(course)}</span>
        </Row>
      ))}
      <Row icon={addOutline} onClick={() => open({ sheet: "preventive", edit: { action: "add" } })}>
        {m.preventives_add_button()}
      </Row>
    </Group>
  );
}
