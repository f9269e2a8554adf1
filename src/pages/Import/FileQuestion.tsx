import * as m from "#messages";
import type { ReactNode } from "react";
import { dateRange } from "../../data/format/dates";
import type { ColumnChoice, DateOrderQuestion, TableStart } from "../../data/tables/result";
import { List, Row } from "../parts/controls/Group";
import "./import.css";

const ORDER_LABELS = {
  dmy: m.import_date_order_day_first,
  mdy: m.import_date_order_month_first,
  ymd: m.import_date_order_year_first,
};

export interface Wording<Answers> {
  title: string;
  lead: ReactNode;
  options: { label: string; detail?: string; answer: Answers }[];
}

export function FirstRows({ names, rows }: TableStart) {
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

export function columnWording<Answers>(
  title: string,
  { firstRows, choices }: { firstRows: TableStart; choices: ColumnChoice[] },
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

export const dateOrderWording = (title: string, { ranges }: DateOrderQuestion) => ({
  title,
  lead: <p>{m.import_date_order_lead()}</p>,
  options: ranges.map(({ order, from, to }) => ({
    label: dateRange(from, to),
    detail: ORDER_LABELS[order](),
    answer: { dateOrder: order },
  })),
});

/** Asks the one thing that a file leaves open. */
export function FileQuestion<Answers>({
  title,
  lead,
  options,
  onAnswer,
}: Wording<Answers> & { onAnswer: (answer: Answers) => void }) {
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
            {detail && <span className="detail">{detail}</span>}
          </Row>
        ))}
      </List>
    </>
  );
}
