import { shareOutline } from "ionicons/icons";
import { useDeferredValue, useEffect } from "react";
import { mayPrefer } from "../../data/food/foodFilter";
import { usePatient } from "../../data/patient";
import { preparePdf, sharePdf, useReport } from "../../data/reports";
import type { Report } from "../../data/schema/report";
import { RATINGS } from "../../data/schema/vocabulary";
import { EVIDENCE_CAVEAT } from "../../data/text/advice";
import { dateRange, fullDate } from "../../data/text/dates";
import { completeness, followUps, historyRows, IAUC_EXPLAINED, iaucUnit, ratingLimits } from "../../data/text/findings";
import { DISCLAIMER } from "../../data/text/notices";
import { counted, listed } from "../../data/text/words";
import { countRatings } from "../../data/therapy/evidence";
import { dateOf } from "../../data/time/calendar";
import { Highlights, MixedResults, TipGroups } from "../parts/meals/Advice";
import { RatedMeals } from "../parts/meals/RatedMeals";
import { RatingLabel } from "../parts/meals/Rating";
import { useSlowAttempt } from "../parts/shell/feedback";
import { Button } from "../parts/ui/Button";
import { Group } from "../parts/ui/Group";
import { Loading, Notice, ReportNotFound } from "../parts/ui/States";
import { MigraineTrend } from "./MigraineTrend";
import "./report.css";

/** After the report has been drawn, so that fetching the PDF's code does not slow the screen down. */
const PREPARE_PDF_AFTER_MS = 600;

function ExportPdfButton({ report }: { report: Report }) {
  const [isBusy, attempt] = useSlowAttempt();
  useEffect(() => {
    // A failure here shows when the button is tapped, which tries again.
    const timer = setTimeout(() => void preparePdf().catch(() => undefined), PREPARE_PDF_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  async function share() {
    if (!isBusy) await attempt(sharePdf(report), "The PDF could not be made. Please try again.");
  }

  return (
    <Button icon={shareOutline} onClick={share}>
      {isBusy ? "Making the PDF…" : "Export PDF"}
    </Button>
  );
}

/** The report is a fixed copy, so it may advise a food that a later allergy or diet rules out. */
function ChangedHistory({ report }: { report: Report }) {
  const { history } = usePatient();
  if (JSON.stringify(historyRows(history)) === JSON.stringify(historyRows(report.history))) return null;
  const preferred = report.tips.flatMap((tip) => (tip.kind === "prefer" ? tip.foods : []));
  const ruledOut = preferred.filter((food) => !mayPrefer(food, history));
  return (
    <Notice title="Your history has changed since this report">
      {ruledOut.length > 0 && <p>Do not follow its advice on {listed(ruledOut)}, because of your allergies or diet.</p>}
      <p>The report and its PDF still show your earlier answers. A new report uses the current ones.</p>
    </Notice>
  );
}

function Overview({ report }: { report: Report }) {
  const counts = countRatings(report.meals);
  const limits = ratingLimits(report.unit);
  const remedy =
    report.leftOut.overlap > report.meals.length ? " With two hours between meals, more of them count." : "";
  return (
    <Group title="Your meals at a glance" note={completeness(report) + remedy}>
      {RATINGS.map((rating) => (
        <div key={rating} className="with-action">
          <div className="row-text">
            <RatingLabel rating={rating} />
            <span className="detail">
              Rated {rating}: iAUC {limits[rating]} {iaucUnit(report.unit)}
            </span>
          </div>
          <strong>{counted(counts[rating], "meal")}</strong>
        </div>
      ))}
    </Group>
  );
}

/** Draws on the stored report alone, so later edits to the diary never change it. */
export function ReportView({ id }: { id: string }) {
  const report = useReport(id);
  // The long list lies below the fold, so it is drawn after the rest.
  const ranked = useDeferredValue(report);
  if (report === undefined) return <Loading />;
  if (report === null) return <ReportNotFound />;
  const toFollowUp = followUps(report);
  return (
    <>
      <div>
        <p className="detail">Made {fullDate(dateOf(Date.parse(report.createdAt), report.zone))}</p>
        <h2 className="headline">{dateRange(report.testStart, report.testEnd)}</h2>
      </div>
      <ChangedHistory report={report} />
      <div className="side-by-side">
        <ExportPdfButton report={report} />
        <Button kind="secondary" routerLink={`/report/tips/${id}`}>
          Recommendations
        </Button>
      </div>
      {toFollowUp.length > 0 && (
        <Notice title="To talk over with your doctor">
          {toFollowUp.map((line) => (
            <p key={line}>{line}</p>
          ))}
        </Notice>
      )}
      <Overview report={report} />
      <TipGroups report={report} tips={report.tips} />
      <MixedResults report={report} />
      <Highlights report={report} tips={report.tips} restrictions={report.history} />
      <p className="detail">{EVIDENCE_CAVEAT}</p>
      <MigraineTrend report={report} />
      <Group
        title="All meals, smallest rise first"
        note={`Each curve shows two hours, and the dotted line the level before the meal. ${IAUC_EXPLAINED}`}
      >
        {ranked && <RatedMeals report={ranked} meals={ranked.meals} />}
      </Group>
      <p className="detail">{DISCLAIMER}</p>
    </>
  );
}
