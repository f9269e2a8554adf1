import type { DiaryMeal, DiaryRow } from "../../data/diary";
import { usePatient } from "../../data/patient";
import type { CurveScale } from "../../data/report/curveScale";
import { formatTime } from "../../data/text/dates";
import { foodsWithPortions, mealTypeLabel, NO_MEAL } from "../../data/text/meals";
import { BASELINE_MIN, MAX_GAP_MIN, MIN_READINGS, WINDOW_MIN, type NoEvaluation } from "../../data/therapy/rating";
import { MINUTE_MS } from "../../data/time/calendar";
import { MealThumbnail } from "../parts/meals/MealPhoto";
import { MealResult } from "../parts/meals/Rating";
import { useSheets } from "../parts/shell/sheets";
import { Row } from "../parts/ui/Group";
import { PendingBadge } from "../parts/ui/States";

/** Why a meal has no rating, and what would help. `at` names the clock time of a minute of the meal. */
function explain(assessment: NoEvaluation, at: (minute: number) => string) {
  const supply = "Import your sensor's file, or add readings from your meter.";
  switch (assessment.obstacle) {
    case "overlap":
      return "Another meal is less than two hours away, so their rises mix.";
    case "inProgress":
      return `Its two hours run until ${at(WINDOW_MIN)}.`;
    case "noReadings":
      return `There are no readings from ${at(-BASELINE_MIN)} to ${at(WINDOW_MIN)}. ${supply}`;
    case "noBaseline":
      return `There is no reading in the ${BASELINE_MIN} minutes before the first bite. Check the meal's time, or add that reading.`;
    case "tooFewReadings":
      return `It needs at least ${MIN_READINGS} readings from ${at(0)} to ${at(WINDOW_MIN)}. ${supply}`;
    case "gap":
      return `There is no reading between ${at(assessment.fromMin)} and ${at(assessment.toMin)}, and a gap may last ${MAX_GAP_MIN} minutes at most. ${supply}`;
  }
}

function Status({ meal, scale }: { meal: DiaryMeal; scale: CurveScale }) {
  const { unit } = usePatient();
  const { assessment } = meal;
  if (meal.isBeforeTest) return <span className="detail">From before your test, so it does not count.</span>;
  if (assessment.evaluable) {
    if (meal.showsRating) return <MealResult meal={assessment} scale={scale} unit={unit} />;
    return <strong className="detail">✓ Evaluable</strong>;
  }
  const at = (minute: number) => formatTime(Date.parse(meal.eatenAt) + minute * MINUTE_MS, meal.zone);
  return (
    <span className="detail">
      <strong>{meal.isWaiting ? "Waiting for readings." : "Not evaluable."}</strong> {explain(assessment, at)}
    </span>
  );
}

export function MealRow({ row: { entry, zone, mark, role, begins }, scale }: { row: DiaryRow; scale: CurveScale }) {
  const { open } = useSheets();
  return (
    <Row onClick={() => open({ sheet: "meal", edited: entry })}>
      <span className="spread">
        <strong>
          {formatTime(entry.eatenAt, zone)}
          {role.countedAs !== "nothing" && ` · ${mealTypeLabel(entry.type)}`}
        </strong>
        <PendingBadge mark={mark} />
      </span>
      <span className="beside-thumbnail">
        <MealThumbnail mealId={entry.id} />
        <span>{foodsWithPortions(entry.items)}</span>
      </span>
      {begins && <Status meal={begins} scale={scale} />}
      {role.countedAs === "part" && (
        <span className="detail">
          Part of your {role.meal.type} of {formatTime(role.meal.eatenAt, zone)}.
        </span>
      )}
      {role.countedAs === "nothing" && <span className="detail">{NO_MEAL}</span>}
    </Row>
  );
}
