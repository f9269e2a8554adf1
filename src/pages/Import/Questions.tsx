import * as m from "#messages";
import type { ReactNode } from "react";
import { useClock } from "../../data/clock";
import { dateRange, dayAndMonth, formatTime } from "../../data/format/dates";
import { DELAY_USES, type Answers, type ColumnQuestion, type Question } from "../../data/glucose/import/result";
import { UNIT_LABELS, UNITS } from "../../data/schema/units";
import { ALL_PARTS } from "../../data/tables/result";
import { dateOf } from "../../data/time/calendar";
import { List, Row } from "../parts/controls/Group";
import "./import.css";

const USUAL_VALUES = { mgdl: { lowest: 70, highest: 160 }, mmol: { lowest: 4, highest: 9 } };
const ORDER_LABELS = {
  dmy: m.import_date_order_day_first,
  mdy: m.import_date_order_month_first,
  ymd: m.import_date_order_year_first,
};
const DELAY_LABELS = { add: m.import_delays_add, ignore: m.import_delays_ignore };

interface Wording {
  title: string;
  lead: ReactNode;
  options: { label: string; detail: string; answer: Answers }[];
}

function FirstRows({ names, rows }: ColumnQuestion["firstRows"]) {
  return (
    <div className="first-rows group" role="region" aria-label={m.import_first_rows_label()} tabIndex={0}>
      <table>
        <thead>
          <tr>
            {names.map((name, column) => (
              <th key={column} scope="col">
                {name}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((cells, row) => (
            <tr key={row}>
              {cells.map((cell, column) => (
                <td key={column}>{cell}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

function columnWording(
  title: string,
  { firstRows, choices }: ColumnQuestion,
  answerOf: (columns: number[]) => Answers,
) {
  return {
    title,
    lead: (
      <>
        <p>{m.import_column_lead()}</p>
        <FirstRows {...firstRows} />
      </>
    ),
    options: choices.map(({ name, examples, columns }) => ({
      label: name,
      detail: examples.join(" · "),
      answer: answerOf(columns),
    })),
  };
}

function wordingOf(question: Question, zone: string): Wording {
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
      return {
        title: m.import_date_order_title(),
        lead: <p>{m.import_date_order_lead()}</p>,
        options: question.ranges.map(({ order, from, to }) => ({
          label: dateRange(from, to),
          detail: ORDER_LABELS[order](),
          answer: { dateOrder: order },
        })),
      };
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

/** Asks the one thing that a file leaves open. */
export function FileQuestion({ question, onAnswer }: { question: Question; onAnswer: (answer: Answers) => void }) {
  const { title, lead, options } = wordingOf(question, useClock().zone);
  return (
    <>
      <div className="stack tight">
        <h2 className="title">{title}</h2>
        {lead}
      </div>
      <List>
        {options.map(({ label, detail, answer }, index) => (
          <Row key={index} onClick={() => onAnswer(answer)}>
            <strong>{label}</strong>
            <span className="detail">{detail}</span>
          </Row>
        ))}
      </List>
    </>
  );
}
