import { shareOutline } from "ionicons/icons";
import { useDeferredValue, useEffect, useMemo } from "react";
import { useFoodContext } from "../../data/foods";
import { usePatient } from "../../data/patient";
import { reportOutline, type Outline } from "../../data/report/outline";
import { preparePdf, sharePdf, useReport } from "../../data/reports";
import { Advice } from "../parts/meals/Advice";
import { RatedMeals } from "../parts/meals/RatedMeals";
import { RatingLabel } from "../parts/meals/Rating";
import { useSlowAttempt } from "../parts/shell/feedback";
import { Button } from "../parts/ui/Button";
import { Cell, Disclosure, Facts, Group } from "../parts/ui/Group";
import { Loading, Notice, ReportNotFound } from "../parts/ui/States";
import { MigraineTrend } from "./MigraineTrend";
import "./report.css";

/** After the report has been drawn, so that fetching the PDF's code does not slow the screen down. */
const PREPARE_PDF_AFTER_MS = 600;

function ExportPdfButton({ outline }: { outline: Outline }) {
  const [isBusy, attempt] = useSlowAttempt();
  useEffect(() => {
    // A failure here shows when the button is tapped, which tries again.
    const timer = setTimeout(() => void preparePdf().catch(() => undefined), PREPARE_PDF_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  async function share() {
    if (!isBusy) await attempt(sharePdf(outline), "The PDF could not be made. Please try again.");
  }

  return (
    <Button icon={shareOutline} onClick={share}>
      {isBusy ? "Making the PDF…" : "Export PDF"}
    </Button>
  );
}

function Overview({ heading, ratings, note }: Outline["overview"]) {
  return (
    <Group title={heading} note={note}>
      {ratings.map(({ rating, count, limits }) => (
        <div key={rating} className="with-action">
          <div className="row-text">
            <RatingLabel rating={rating} />
            <span className="detail">{limits}</span>
          </div>
          <strong>{count}</strong>
        </div>
      ))}
    </Group>
  );
}

function FollowUps({ heading, points, whenNone }: Outline["followUps"]) {
  if (points.length === 0) return <p className="detail">{whenNone}</p>;
  return (
    <Notice title={heading}>
      {points.map((point) => (
        <p key={point}>{point}</p>
      ))}
    </Notice>
  );
}

/** What the patient knows already, or seldom wants, is folded away. */
function Background({ outline: { purpose, history, method } }: { outline: Outline }) {
  return (
    <Group>
      <Disclosure label={history.heading}>
        <Facts rows={history.rows.map(({ label, answer }) => [label, answer])} />
      </Disclosure>
      <Disclosure label={method.heading}>
        <Cell>
          <p>{purpose}</p>
          {method.topics.map(({ name, text }) => (
            <p key={name}>
              <strong>{name}.</strong> {text}
            </p>
          ))}
        </Cell>
      </Disclosure>
    </Group>
  );
}

/** Draws the report's outline, as the PDF does. */
export function ReportView({ id }: { id: string }) {
  const report = useReport(id);
  const { history, reports } = usePatient();
  const foods = useFoodContext();
  const outline = useMemo(() => report && foods && reportOutline(report, history, foods), [report, history, foods]);
  // The long list lies below the fold, so it is drawn after the rest.
  const ranked = useDeferredValue(outline)?.ranked;
  if (outline === undefined) return <Loading />;
  if (outline === null) return <ReportNotFound />;
  return (
    <>
      <div>
        <p className="detail">Made {outline.madeOn}</p>
        <h2 className="headline">{outline.period}</h2>
      </div>
      {outline.history.hasChanged && (
        <Notice title="Your history has changed since this report">
          <p>The report and its PDF still show your earlier answers. A new report uses the current ones.</p>
        </Notice>
      )}
      <div className="side-by-side">
        <ExportPdfButton outline={outline} />
        {id === reports[0]?.id && (
          <Button kind="secondary" routerLink="/report/diet">
            My diet
          </Button>
        )}
      </div>
      <FollowUps {...outline.followUps} />
      <Overview {...outline.overview} />
      <Advice advice={outline.advice} />
      <MigraineTrend {...outline.migraine} />
      <Background outline={outline} />
      <Group title={outline.ranked.heading} note={outline.ranked.note}>
        {ranked && <RatedMeals ranked={ranked} meals={ranked.meals} />}
      </Group>
      <p className="detail">{outline.disclaimer}</p>
    </>
  );
}
