import { checkmarkOutline, moonOutline } from "ionicons/icons";
import { useClock } from "../../../data/clock";
import { saveMigraineDay, useMigraineDay } from "../../../data/migraineDays";
import { useAttempt } from "../shell/feedback";
import { useSheets } from "../shell/sheets";
import { Button } from "../ui/Button";
import { Group, Row } from "../ui/Group";
import { PendingBadge } from "../ui/States";

/** A day's migraine entry, or the two ways to make one. */
export function MigraineEntry({ date, title }: { date: string; title: string }) {
  const entry = useMigraineDay(date);
  const isToday = useClock().today === date;
  const { open } = useSheets();
  const attempt = useAttempt();
  const edit = () => open({ sheet: "migraine", date });
  const noMigraine = isToday ? "No migraine today" : "No migraine";

  if (entry === undefined) return null;
  if (entry === null) {
    return (
      <section className="section" aria-label={title}>
        <h2>{title}</h2>
        <div className="side-by-side">
          <Button kind="secondary" onClick={edit}>
            {isToday ? "Migraine today" : "Migraine day"}
          </Button>
          <Button kind="secondary" onClick={() => attempt(saveMigraineDay({ date, intensity: null, note: null }))}>
            {noMigraine}
          </Button>
        </div>
      </section>
    );
  }
  const hasMigraine = entry.intensity !== null;
  return (
    <Group title={title}>
      <Row icon={hasMigraine ? moonOutline : checkmarkOutline} onClick={edit}>
        <span className="spread">
          {hasMigraine ? (
            <strong className="migraine">Migraine day, intensity {entry.intensity} of 10</strong>
          ) : (
            <span>{noMigraine}</span>
          )}
          <PendingBadge mark={entry.mark} />
        </span>
        <span className="detail typed">{entry.note}</span>
      </Row>
    </Group>
  );
}
