import * as m from "#messages";
import { dateRange, dayAndMonth, formatTime } from "../../data/format/dates";
import { DELAY_USES, type Answers, type Question } from "../../data/glucose/import/result";
import { UNIT_LABELS, UNITS } from "../../data/schema/units";
import { ALL_PARTS } from "../../data/tables/result";
import { dateOf } from "../../data/time/calendar";
import { columnWording, dateOrderWording, FirstRows, type Wording } from "./FileQuestion";

const USUAL_VALUES = { mgdl: { lowest: 70, highest: 160 }, mmol: { lowest: 4, highest: 9 } };
const DELAY_LABELS = { add: m.import_delays_add, ignore: m.import_delays_ignore };

export function glucoseWording(question: Question, zone: string): Wording<Answers> {
  switch (question.status) {
    case "askSource":
      return {
        title: m.import_source_title(),
        lead: <p>{m.import_source_lead()}</p>,
        options: question.sources.map(({ name, readings }) => ({
          label: name === ALL_PARTS ? m.import_source_all() : name,
          detail: readings
            ? m.import_source_summary({
                count: readings.count,
                period: dateRange(dateOf(readings.firstMs, zone), dateOf(readings.lastMs, zone)),
              })
            : m.import_source_unread(),
          answer: { source: name },
        })),
      };
    case "askGlucoseColumn":
      return columnWording(m.import_column_glucose_title(), question, ([glucoseColumn]) => ({ glucoseColumn }));
    case "askTimeColumn":
      return columnWording(m.import_column_time_title(), question, (timeColumns) => ({ timeColumns }));
    case "askDelays":
      return {
        title: m.import_delays_title(),
        lead: (
          <>
            <p>{m.import_delays_lead({ columns: question.columnNames })}</p>
            <FirstRows {...question.firstRows} />
          </>
        ),
        options: DELAY_USES.map((delays) => ({
          label: DELAY_LABELS[delays](),
          detail: question.examples[delays]
            .map(({ clockMs, value }) => m.import_delays_example({ value, time: formatTime(clockMs, "UTC") }))
            .join(" · "),
          answer: { delays },
        })),
      };
    case "askUnit":
      return {
        title: m.import_unit_title(),
        lead: (
          <>
            <p>{m.import_unit_lead({ column: question.columnName })}</p>
            <p>
              <strong>{question.exampleValues.join(" · ")}</strong>
            </p>
          </>
        ),
        options: UNITS.map((unit) => ({
          label: UNIT_LABELS[unit],
          detail: m.import_unit_usual_values(USUAL_VALUES[unit]),
          answer: { unit },
        })),
      };
    case "askDateOrder":
      return dateOrderWording(m.import_date_order_title(), question);
    case "askClock": {
      const firstAt = (atMs: number) =>
        m.import_clock_first_reading({ date: dayAndMonth(dateOf(atMs, zone)), time: formatTime(atMs, zone) });
      return {
        title: m.import_clock_title(),
        lead: <p>{m.import_clock_lead()}</p>,
        options: [
          { label: m.import_clock_local(), detail: firstAt(question.firstMs.local), answer: { clock: "local" } },
          { label: m.import_clock_utc(), detail: firstAt(question.firstMs.utc), answer: { clock: "utc" } },
        ],
      };
    }
  }
}
