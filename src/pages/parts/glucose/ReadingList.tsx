import * as m from "#messages";
import { usePatient } from "../../../data/account/patient";
import type { DiaryDay, DiaryReading } from "../../../data/diary/diary";
import { formatTime } from "../../../data/format/dates";
import { meterDisplay } from "../../../data/glucose/text/measuring";
import { Disclosure, Paged, Row } from "../controls/Group";
import { PendingBadge } from "../controls/States";
import { useOpenSheet } from "../sheets/sheets";

function ReadingRow({ reading }: { reading: DiaryReading }) {
  const open = useOpenSheet();
  return (
    <Row onClick={() => open({ sheet: "reading", edited: reading })}>
      <span className="spread">
        <span className="detail">{formatTime(reading.takenAt, reading.zone)}</span>
        <PendingBadge mark={reading.mark} />
        <span>{meterDisplay(reading, usePatient().unit)}</span>
      </span>
    </Row>
  );
}

/** Typed readings stand in the open. A sensor's hundreds fold into one row. */
export function ReadingList({ readings, offScale }: Pick<DiaryDay, "readings" | "offScale">) {
  const toRow = (reading: DiaryReading) => <ReadingRow key={reading.id} reading={reading} />;
  const typed = [...readings.filter(({ source }) => source === "manual"), ...offScale].sort(
    (a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt),
  );
  const imported = readings.filter(({ source }) => source === "import");
  const label = (
    <span className="spread">
      <span>{m.readings_imported({ count: imported.length })}</span>
      <PendingBadge mark={imported.find(({ mark }) => mark)?.mark ?? null} />
    </span>
  );
  return (
    <>
      <Paged items={typed}>{toRow}</Paged>
      {imported.length > 0 && (
        <Disclosure label={label}>
          <Paged items={imported}>{toRow}</Paged>
        </Disclosure>
      )}
    </>
  );
}
