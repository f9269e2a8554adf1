import type { ReactNode } from "react";
import { useClock } from "../../data/clock";
import { dateRange, dayAndMonth, formatTime } from "../../data/format/dates";
import { counted } from "../../data/format/words";
import { DELAY_USES, type Answers, type ColumnQuestion, type Question } from "../../data/glucose/import/result";
import { UNIT_LABELS, UNITS, type Unit } from "../../data/schema/units";
import { dateOf } from "../../data/time/calendar";
import { List, Row } from "../parts/controls/Group";
import "./import.css";

const USUAL_VALUES: Record<Unit, string> = { mgdl: "70 to 160", mmol: "4 to 9" };
const ORDER_LABELS = { dmy: "The day comes first", mdy: "The month comes first", ymd: "The year comes first" };
const DELAY_LABELS = { add: "That much later", ignore: "Only at the time in the row" };

interface Wording {
  title: string;
  lead: ReactNode;
  options: { label: string; detail: string; answer: Answers }[];
}

function FirstRows({ names, rows }: ColumnQuestion["firstRows"]) {
  return (
    <div className="first-rows group" role="region" aria-label="The first rows of the file" tabIndex={0}>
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
        <p>The file leaves it open. It begins like this:</p>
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
        title: "Which readings do you want?",
        lead: <p>This file has several tables or sources. Pick the one with the glucose readings of your test.</p>,
        options: question.sources.map(({ name, readings }) => ({
          label: name,
          detail: readings
            ? `${counted(readings.count, "reading")}, ${dateRange(dateOf(readings.firstMs, zone), dateOf(readings.lastMs, zone))}`
            : "Open it to see what it holds",
          answer: { source: name },
        })),
      };
    case "askGlucoseColumn":
      return columnWording("Which column has your glucose?", question, ([glucoseColumn]) => ({ glucoseColumn }));
    case "askTimeColumn":
      return columnWording("Which column says when you measured?", question, (timeColumns) => ({ timeColumns }));
    case "askDelays":
      return {
        title: "When did you measure?",
        lead: (
          <>
            <p>The file counts minutes or hours under {question.columnNames}. It begins like this:</p>
            <FirstRows {...question.firstRows} />
          </>
        ),
        options: DELAY_USES.map((delays) => ({
          label: DELAY_LABELS[delays],
          detail: question.examples[delays]
            .map(({ clockMs, value }) => `${value} at ${formatTime(clockMs, "UTC")}`)
            .join(" · "),
          answer: { delays },
        })),
      };
    case "askUnit":
      return {
        title: "Which unit does your meter use?",
        lead: (
          <>
            <p>The file does not say. Its values under “{question.columnName}” look like this:</p>
            <p>
              <strong>{question.exampleValues.join(" · ")}</strong>
            </p>
          </>
        ),
        options: UNITS.map((unit) => ({
          label: UNIT_LABELS[unit],
          detail: `Values are mostly from ${USUAL_VALUES[unit]}`,
          answer: { unit },
        })),
      };
    case "askDateOrder":
      return {
        title: "When were these readings taken?",
        lead: <p>The dates in this file can be read in more than one way.</p>,
        options: question.ranges.map(({ order, from, to }) => ({
          label: dateRange(from, to),
          detail: ORDER_LABELS[order],
          answer: { dateOrder: order },
        })),
      };
    case "askClock": {
      const firstAt = (atMs: number) =>
        `The first reading would be on ${dayAndMonth(dateOf(atMs, zone))}, ${formatTime(atMs, zone)}`;
      return {
        title: "Which clock do the readings follow?",
        lead: <p>The file does not say. If in doubt, look up a reading in your sensor's app and compare.</p>,
        options: [
          { label: "Local time", detail: firstAt(question.firstMs.local), answer: { clock: "local" } },
          { label: "World time (UTC)", detail: firstAt(question.firstMs.utc), answer: { clock: "utc" } },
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
