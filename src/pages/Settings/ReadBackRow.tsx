import * as m from "#messages";
import { documentAttachOutline } from "ionicons/icons";
import { List, Row } from "../parts/controls/Group";
import { useFilePicker } from "../parts/sheets/useFilePicker";

export function ReadBackRow() {
  const { pick, field } = useFilePicker("readBack");
  return (
    <>
      <List note={m.read_back_note()}>
        <Row icon={documentAttachOutline} onClick={pick}>
          {m.read_back_action()}
        </Row>
      </List>
      {field}
    </>
  );
}
