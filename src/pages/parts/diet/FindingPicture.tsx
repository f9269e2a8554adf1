import { max, range } from "d3-array";
import { useClock } from "../../../data/clock";
import type { Finding } from "../../../data/diet/rules/findings";
import { RATINGS } from "../../../data/schema/vocabulary";
import { DAY_MS, startOfDate } from "../../../data/time/calendar";
import { Overlay } from "../meals/Curves";
import { SHAPES } from "../meals/shapes";

const [WIDTH, HEIGHT] = [88, 60];
const DAYS_SHOWN = 14;
const SHAPE_SIZE = 12;

type Of<Code> = Extract<Finding, { code: Code }> | (Finding & { code: Code });

/** A column for each day, and a dot for each time. */
function Tally({ daily }: Pick<Of<"sweetDrinks">, "daily">) {
  const days = daily.slice(-DAYS_SHOWN);
  const step = WIDTH / days.length;
  const rise = Math.min(step, (HEIGHT - 4) / max(days, ({ count }) => count)!, 12);
  return (
    <>
      <path className="baseline" d={`M0 ${HEIGHT - 1}H${WIDTH}`} />
      {days.map(({ date, count }, day) =>
        range(count).map((time) => (
          <circle key={date + time} cx={(day + 0.5) * step} cy={HEIGHT - 4 - (time + 0.5) * rise} r={0.4 * rise} />
        )),
      )}
    </>
  );
}

/** A line for each day, and a dot at each meal's time. */
function Mealtimes({ days: all }: Pick<Of<"longGaps">, "days">) {
  const { zone } = useClock();
  const days = all.slice(-6);
  return days.map(({ date, meals }, day) => {
    const y = ((day + 0.5) * HEIGHT) / days.length;
    const xOf = (meal: (typeof meals)[number]) =>
      (WIDTH * (Date.parse(meal.eatenAt) - startOfDate(date, meal.zone ?? zone))) / DAY_MS;
    return (
      <g key={date}>
        <path className="baseline" d={`M0 ${y}H${WIDTH}`} />
        {meals.map((meal) => (
          <circle key={meal.id} cx={xOf(meal)} cy={y} r={3} />
        ))}
      </g>
    );
  });
}

/** A rating's shape for each meal. */
function Ratings({ meals }: Pick<Of<"gentle">, "meals">) {
  const ratings = RATINGS.flatMap((rating) => meals.flatMap((meal) => (meal.rating === rating ? rating : [])));
  const columns = Math.ceil(Math.sqrt((ratings.length * WIDTH) / HEIGHT));
  const step = Math.min(WIDTH / columns, HEIGHT / Math.ceil(ratings.length / columns), 20);
  return ratings.map((rating, index) => (
    <path
      key={index}
      className={rating}
      d={SHAPES[rating]}
      transform={`translate(${(index % columns) * step} ${Math.floor(index / columns) * step}) scale(${(0.8 * step) / SHAPE_SIZE})`}
    />
  ));
}

export function FindingPicture({ finding }: { finding: Finding }) {
  if (finding.code === "steepBreakfasts" || finding.code === "starch")
    return <Overlay sides={[{ label: "", meals: [...finding.meals] }]} />;
  return (
    <svg className="marks" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} aria-hidden="true">
      {"daily" in finding && <Tally daily={finding.daily} />}
      {"days" in finding && <Mealtimes days={finding.days} />}
      {"meals" in finding && <Ratings meals={finding.meals} />}
    </svg>
  );
}
