import * as m from "#messages";
import { usePatient } from "../../data/account/patient";
import type { DiaryMeal, DiaryRow } from "../../data/diary/diary";
import { formatTime } from "../../data/format/dates";
import { whyUnrated } from "../../data/glucose/text/unrated";
import type { CurveScale } from "../../data/meals/rules/curveScale";
import { foodsWithPortions, mealTypeLabel } from "../../data/meals/text/meals";
import { riseText } from "../../data/meals/text/riseText";
import { MINUTE_MS } from "../../data/time/calendar";
import { Row } from "../parts/controls/Group";
import { PendingBadge } from "../parts/controls/States";
import { MealThumbnail } from "../parts/meals/MealPhoto";
import { MealResult } from "../parts/meals/Rating";
import { useOpenSheet } from "../parts/sheets/sheets";

function Status({ meal, scale }: { meal: DiaryMeal; scale: CurveScale }) {
  const { unit, device } = usePatient();
  const { assessment, result } = meal;
  if (meal.isBeforeTest) return <span className="detail">{m.diary_meal_before_test()}</span>;
  if (result) return <MealResult meal={result} scale={scale} unit={unit} detail={riseText([result], unit)} />;
  if (assessment.evaluable) return <strong className="detail">✓ {m.diary_meal_rated()}</strong>;
  const at = (minute: number) => formatTime(Date.parse(meal.eatenAt) + minute * MINUTE_MS, meal.zone);
  const [status, ...reasons] = whyUnrated(assessment, { isWaiting: meal.isWaiting, device }, at);
  return (
    <span className="detail">
      <strong>{status}</strong> {reasons.join(" ")}
    </span>
  );
}

export function MealRow({
  row: { entry, zone, mark, role, begins, isMeasured },
  scale,
}: {
  row: DiaryRow;
  scale: CurveScale;
}) {
  const open = useOpenSheet();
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
      {begins && (isMeasured || begins.assessment.evaluable) && <Status meal={begins} scale={scale} />}
      {role.countedAs === "part" && (
        <span className="detail">
          {m.diary_part_of_meal({ type: role.meal.type, time: formatTime(role.meal.eatenAt, zone) })}
        </span>
      )}
      {isMeasured && role.countedAs === "nothing" && <span className="detail">{m.meal_too_slight()}</span>}
    </Row>
  );
}
