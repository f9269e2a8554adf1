import type { DiaryReading } from "../../../data/diary";
import { usePatient } from "../../../data/patient";
import { formatGlucoseWithUnit } from "../../../data/schema/units";
import { formatTime } from "../../../data/text/dates";
import { counted } from "../../../data/text/words";
import { useOpenSheet } from "../shell/sheets";
import { Disclosure, Paged, Row } from "../ui/Group";
import { PendingBadge } from "../ui/States";

function ReadingRow({ reading }: { reading: DiaryReading }) {
  const open = useOpenSheet();
  return (
    <Row onClick={() => open({ sheet: "reading", edited: reading })}>
      <span className="spread">
        <span className="detail">{formatTime(reading.takenAt, reading.zone)}</span>
        <PendingBadge mark={reading.mark} />
        <span>{formatGlucoseWithUnit(reading.valueMgdl, usePatient().unit)}</span>
      </span>
    </Row>
  );
}

/** Typed readings stand in the open. A sensor's hundreds fold into one row. */
export function ReadingList({ readings }: { readings: DiaryReading[] }) {
  const toRow = (reading: DiaryReading) => <ReadingRow key={reading.id} reading={reading} />;
  const imported = readings.filter(({ source }) => source === "import");
  const label = (
    <span className="spread">
      <span>{counted(imported.length, "imported reading")}</span>
      <PendingBadge mark={imported.find(({ mark }) => mark)?.mark ?? null} />
    </span>
  );
  return (
    <>
      <Paged items={readings.filter(({ source }) => source === "manual")}>{toRow}</Paged>
      {imported.length > 0 && (
        <Disclosure label={label}>
          <Paged items={imported}>{toRow}</Paged>
        </Disclosure>
      )}
    </>
  );
}
