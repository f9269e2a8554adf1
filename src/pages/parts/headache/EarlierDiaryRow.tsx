import * as m from "#messages";
import { Row } from "../controls/Group";
import { useOpenSheet } from "../sheets/sheets";

export function EarlierDiaryRow() {
  const open = useOpenSheet();
  return <Row onClick={() => open({ sheet: "earlierDiary" })}>{m.diary_import_link()}</Row>;
}
