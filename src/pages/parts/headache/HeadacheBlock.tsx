import * as m from "#messages";
import { checkmarkOutline, moonOutline } from "ionicons/icons";
import type { ReactNode } from "react";
import { useClock } from "../../../data/clock";
import { changeDay, fieldsOf, useHeadacheDay, type DayAnswer } from "../../../data/headache/days";
import { hasHeadache, kindOf } from "../../../data/headache/rules/days";
import { DAY_KIND_LABELS, dayDetails, dayTitle } from "../../../data/headache/text/headache";
import { Group, Row } from "../controls/Group";
import { PendingBadge } from "../controls/States";
import { useAttempt } from "../feedback/feedback";
import { MedicineQuestion } from "../medicine/MedicineQuestion";
import { MedicineRow } from "../medicine/MedicineRow";
import { useOpenSheet } from "../sheets/sheets";
import "./headache.css";

/** A day's answer and medicines, or the taps that give them. */
export function HeadacheBlock({ date, title, children }: { date: string; title: string; children?: ReactNode }) {
  const entry = useHeadacheDay(date);
  const isToday = useClock().today === date;
  const open = useOpenSheet();
  const attempt = useAttempt();
  const edit = () => open({ sheet: "migraine", date });
  const answer = (given: DayAnswer) => attempt(changeDay(date, null, fieldsOf(given)));

  if (entry === undefined) return null;
  return (
    <Group title={title}>
      {entry ? (
        <Row icon={hasHeadache(entry) ? moonOutline : checkmarkOutline} onClick={edit}>
          <span className="spread">
            {kindOf(entry) === "migraine" ? (
              <strong className="migraine">{dayTitle(entry)}</strong>
            ) : (
              <span>{dayTitle(entry)}</span>
            )}
            <PendingBadge mark={entry.mark} />
          </span>
          <span className="detail">{dayDetails(entry).join(" · ")}</span>
          <span className="detail typed">{entry.note}</span>
        </Row>
      ) : (
        <div className="head-answers">
          <button type="button" onClick={edit}>
            {isToday ? m.headache_migraine_today_button() : m.headache_migraine_day_button()}
          </button>
          {(["otherHeadache", "free"] as const).map((kind) => (
            <button key={kind} type="button" onClick={() => answer(kind)}>
              {DAY_KIND_LABELS[kind]()}
            </button>
          ))}
        </div>
      )}
      <MedicineRow date={date} onOpen={() => open({ sheet: "medicine", date })} />
      {entry && <MedicineQuestion entry={entry} onYes={edit} />}
      {children}
    </Group>
  );
}
