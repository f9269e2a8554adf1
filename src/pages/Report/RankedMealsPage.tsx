import * as m from "#messages";
import { useMemo } from "react";
import { useParams } from "react-router-dom";
import { useReport } from "../../data/account/patient";
import { rankedOutline } from "../../data/report/outline/rankedMeals";
import { Group } from "../parts/controls/Group";
import { Loading, ReportNotFound } from "../parts/controls/States";
import { RatedMeals } from "../parts/meals/RatedMeals";
import { BackButton } from "../parts/navigation/Screen";
import { TabScreen } from "../parts/navigation/TabScreen";

export function RankedMealsPage() {
  const report = useReport(useParams().reportId ?? null);
  const ranked = useMemo(() => report && rankedOutline(report), [report]);
  return (
    <TabScreen title={m.report_meals_screen_title()} start={<BackButton to="/report" />}>
      {ranked === undefined && <Loading />}
      {ranked === null && <ReportNotFound />}
      {ranked &&
        [ranked, ranked.highStarts].map(
          ({ heading, note, meals }) =>
            meals.length > 0 && (
              // Nothing in the list takes the focus, without which keys would not scroll it.
              <div key={heading} role="group" aria-label={heading} tabIndex={0}>
                <Group title={heading} note={note}>
                  <RatedMeals ranked={ranked} meals={meals} />
                </Group>
              </div>
            ),
        )}
    </TabScreen>
  );
}
