import { useParams } from "react-router-dom";
import { usePatient } from "../data/patient";
import { saveMarks, useRecommendations, type Recommendation } from "../data/recommendations";
import { adviceOutline } from "../data/report/advice";
import { rankedOutline } from "../data/report/rankedMeals";
import type { Report } from "../data/schema/report";
import { tipTitle } from "../data/text/advice";
import { dateRange } from "../data/text/dates";
import { DISCLAIMER } from "../data/text/notices";
import { Advice } from "./parts/meals/Advice";
import { useAttempt } from "./parts/shell/feedback";
import { BackButton } from "./parts/shell/Screen";
import { TabScreen } from "./parts/shell/TabScreen";
import { Group } from "./parts/ui/Group";
import { Loading, ReportNotFound } from "./parts/ui/States";

function Tips({ report, tips }: { report: Report; tips: Recommendation[] }) {
  const { history } = usePatient();
  const attempt = useAttempt();
  const mark = (tip: Recommendation, marks: Partial<Recommendation>) => attempt(saveMarks({ ...tip, ...marks }));
  const dismissed = tips.filter((tip) => tip.dismissed);
  const advice = adviceOutline(report, history);
  const tipOf = (item: { id: string }) => tips.find(({ id }) => id === item.id);
  const lists = advice.lists
    .map((list) => ({ ...list, items: list.items.filter((item) => !tipOf(item)?.dismissed) }))
    .filter(({ items }) => items.length > 0);

  const actions = (tip?: Recommendation) =>
    tip && (
      <div className="tip-actions">
        <label className="tick">
          <input
            type="checkbox"
            aria-label={`Tried: ${tipTitle(tip)}`}
            checked={tip.tried}
            onChange={() => mark(tip, { tried: !tip.tried })}
          />
          Tried
        </label>
        <button
          type="button"
          className="link"
          aria-label={`Dismiss: ${tipTitle(tip)}`}
          onClick={() => mark(tip, { dismissed: true })}
        >
          Dismiss
        </button>
      </div>
    );

  return (
    <>
      <p>From your test of {dateRange(report.testStart, report.testEnd)}.</p>
      <Advice advice={{ ...advice, lists }} ranked={rankedOutline(report)} actions={(item) => actions(tipOf(item))} />
      {dismissed.length > 0 && (
        <Group title="Dismissed">
          {dismissed.map((tip) => (
            <div key={tip.id} className="with-action">
              <span className="row-text">{tipTitle(tip)}</span>
              <button
                type="button"
                className="link"
                aria-label={`Bring back: ${tipTitle(tip)}`}
                onClick={() => mark(tip, { dismissed: false })}
              >
                Bring back
              </button>
            </div>
          ))}
        </Group>
      )}
      <p className="detail">
        The app knows foods only by their names, so check each tip against your own allergies. {DISCLAIMER}
      </p>
    </>
  );
}

export function RecommendationsPage({ backTo }: { backTo: string }) {
  const { reportId = "" } = useParams();
  const loaded = useRecommendations(reportId);
  return (
    <TabScreen title="Recommendations" start={<BackButton to={backTo} />}>
      {loaded === undefined && <Loading />}
      {loaded === null && <ReportNotFound />}
      {loaded && <Tips {...loaded} />}
    </TabScreen>
  );
}
