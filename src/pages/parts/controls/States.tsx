import * as m from "#messages";
import type { ReactNode } from "react";
import { useRefusalReason } from "../../../data/account/refusals";
import type { SyncMark } from "../../../data/account/syncStatus";

/** The app's motif: a two-hour curve over its baseline. */
export function Motif() {
  const curve = "M6 62c34 0 38-54 72-54 38 0 44 54 116 54";
  return (
    <svg className="motif" viewBox="0 0 200 70" aria-hidden="true">
      <path d={`${curve}z`} className="area" />
      <path d="M6 62h188" className="baseline" />
      <path d={curve} className="line" />
    </svg>
  );
}

export function EmptyState({ title, children }: { title: string; children: ReactNode }) {
  return (
    <div className="empty">
      <Motif />
      <h2>{title}</h2>
      <p className="detail">{children}</p>
    </div>
  );
}

export const Loading = () => (
  <p className="loading detail" role="status">
    {m.loading()}
  </p>
);

export const Progress = ({ label, fraction }: { label: string; fraction: number }) => (
  <label className="field">
    {label}
    <progress value={fraction} />
  </label>
);

export function Notice({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <div className="notice" role="note">
      {title && <strong>{title}</strong>}
      {children}
    </div>
  );
}

export const Problem = ({ children, id }: { children: ReactNode; id?: string }) =>
  children ? (
    <p className="field-error" role="alert" id={id}>
      {children}
    </p>
  ) : null;

function Refused({ mark }: { mark: NonNullable<SyncMark> }) {
  const reason = useRefusalReason(mark);
  return reason && <span className="field-error">{m.sync_entry_refused({ reason })}</span>;
}

export function PendingBadge({ mark }: { mark: SyncMark }) {
  if (!mark) return null;
  return mark.refusal === undefined ? <span className="badge">{m.sync_entry_pending()}</span> : <Refused mark={mark} />;
}

export const ReportNotFound = () => (
  <EmptyState title={m.missing_report_title()}>{m.missing_report_detail()}</EmptyState>
);
