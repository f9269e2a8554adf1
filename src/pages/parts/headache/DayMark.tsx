import * as m from "#messages";
import type { ReactNode } from "react";
import { DAY_KINDS, type DayKind } from "../../../data/headache/rules/days";
import { DAY_KIND_LABELS } from "../../../data/headache/text/headache";
import "./headache.css";

/** Told apart by shape alone: a full square, a half-filled one, a dash, a dotted outline, a capsule and a dot. */
export const DayMark = ({ kind, intensity }: { kind: DayKind | "medicine" | "period"; intensity?: number | null }) => (
  <span className="day-mark" data-mark={kind} data-intensity={intensity} aria-hidden="true" />
);

export function MarkLegend({ children }: { children?: ReactNode }) {
  return (
    <ul className="mark-legend detail" aria-hidden="true">
      {DAY_KINDS.map((kind) => (
        <li key={kind}>
          <DayMark kind={kind} /> {DAY_KIND_LABELS[kind]()}
        </li>
      ))}
      <li>
        <DayMark kind="medicine" /> {m.headache_mark_medicine()}
      </li>
      {children}
    </ul>
  );
}
