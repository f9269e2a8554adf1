import { getLocale, type Locale } from "#language";
import * as m from "#messages";
import { refreshOutline, shareOutline } from "ionicons/icons";
import { useEffect, useState } from "react";
import { useLocation } from "react-router-dom";
import { usePatient } from "../../data/account/patient";
import { listed } from "../../data/format/lists";
import { otherLanguage } from "../../data/format/locale";
import type { Outline } from "../../data/report/outline/outline";
import {
  changesSinceReport,
  makeReport,
  needsNameForPdf,
  preparePdf,
  sharePdf,
  useChangesSinceReport,
} from "../../data/report/reports";
import type { ReportChange } from "../../data/report/rules/reportChanges";
import { Button } from "../parts/controls/Button";
import { deferred } from "../parts/controls/deferred";
import { Notice } from "../parts/controls/States";
import { useAttempt, useSlowAttempt, useToast } from "../parts/feedback/feedback";

const NameQuestion = deferred(() => import("./NameQuestion"), "NameQuestion");

/** After the report has been drawn, so that neither the check nor the PDF's code slows the screen down. */
const SETTLE_MS = 300;

const CHANGE_NAMES: Record<Exclude<ReportChange, "age">, () => string> = {
  headaches: m.report_update_behind_on_headaches,
  weeks: m.report_update_behind_on_weeks,
  meals: m.report_update_behind_on_meals,
  history: m.report_update_behind_on_history,
  unit: m.report_update_behind_on_unit,
};

/** Ionic keeps a screen alive behind others, where it must not go on working. */
function useIsSettledInView() {
  const isInView = useLocation().pathname.startsWith("/report");
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      setSettled(true);
      // A failure here shows when the button is tapped, which tries again.
      preparePdf().catch(() => undefined);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled && isInView;
}

interface Props {
  id: string;
  outline: Outline;
  /** The same again, in the language that is then in force. */
  makeOutline: () => Outline;
  /** Another report should take this one's place on the screen. */
  onShow?: (id: string) => void;
}

/** Export is the main action only for a report that is up to date. */
export function ReportActions({ id, outline, makeOutline, onShow }: Props) {
  const latestId = usePatient().reports[0]?.id ?? id;
  const isLatest = id === latestId || !onShow;
  const [isUpdating, setUpdating] = useState(false);
  const [awaitingName, setAwaitingName] = useState<Locale>();
  const changes = useChangesSinceReport(id, useIsSettledInView() && isLatest && !isUpdating);
  const [isExporting, attemptExport] = useSlowAttempt();
  const attempt = useAttempt();
  const toast = useToast();

  async function share(language: Locale) {
    // A tap can come before the check has ended. If that finds something, the offer to update takes this button's place.
    if (isLatest && !changes && (await changesSinceReport(id)).length > 0) return;
    if (await needsNameForPdf()) setAwaitingName(language);
    else await sharePdf(makeOutline, language);
  }

  async function update() {
    let updatedId: string | undefined;
    setUpdating(true);
    try {
      updatedId = await makeReport(id);
    } finally {
      // Otherwise this report is about to leave the screen, and is not worth checking again.
      if (!updatedId || updatedId === id) setUpdating(false);
    }
    onShow?.(updatedId ?? id);
    toast(m.report_update_done());
  }

  const exportIn = (language: Locale) => isExporting || attemptExport(share(language), m.report_export_failed());
  const exportButtons = (label: string, kind?: "secondary") => (
    <>
      <Button kind={kind} icon={shareOutline} onClick={() => exportIn(getLocale())}>
        {isExporting ? m.report_export_busy() : label}
      </Button>
      <Button kind="quiet" onClick={() => exportIn(otherLanguage())}>
        {m.language_pdf_in_other()}
      </Button>
    </>
  );

  if (awaitingName) {
    const exportNow = () => {
      setAwaitingName(undefined);
      void attemptExport(sharePdf(makeOutline, awaitingName), m.report_export_failed());
    };
    return <NameQuestion onAnswered={exportNow} />;
  }
  if (isUpdating) return <Button icon={refreshOutline}>{m.report_update_busy()}</Button>;
  if (!isLatest) {
    return (
      <Notice title={m.report_newer_title()}>
        <p>{m.report_newer_this_ends({ date: outline.madeOn })}</p>
        <Button onClick={() => onShow(latestId)}>{m.report_newer_open_button()}</Button>
        {exportButtons(m.report_export_older_button(), "secondary")}
      </Notice>
    );
  }
  if (!changes?.length) return exportButtons(m.report_export_button());
  const hasDiary = outline.headaches.chart !== null;
  const behind = changes.flatMap((change) => (change === "age" ? [] : CHANGE_NAMES[change]()));
  return (
    <Notice title={m.report_update_title()}>
      <p>
        {m.report_update_ends({ date: outline.madeOn })} {!hasDiary && m.report_update_lacks_diary()}
        {hasDiary && behind.length > 0 && m.report_update_behind_on({ subjects: listed(behind) })}
      </p>
      <Button icon={refreshOutline} onClick={() => attempt(update())}>
        {m.report_update_button()}
      </Button>
      {exportButtons(m.report_export_outdated_button(), "secondary")}
    </Notice>
  );
}
