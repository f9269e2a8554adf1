import * as m from "#messages";
import { LENGTH_UNITS, MEANINGS, type DiaryAnswers, type DiaryQuestion } from "../../data/headache/import/result";
import { ALL_PARTS } from "../../data/tables/result";
import { columnWording, dateOrderWording, FirstRows, type Wording } from "./FileQuestion";

const UNIT_LABELS = { minutes: m.diary_unit_minutes, hours: m.diary_unit_hours, days: m.diary_unit_days };
const MEANING_LABELS = {
  migraine: m.headache_kind_migraine,
  otherHeadache: m.headache_kind_other,
  free: m.headache_kind_free,
  nothing: m.diary_meaning_nothing,
};

export function diaryWording(question: DiaryQuestion): Wording<DiaryAnswers> {
  switch (question.status) {
    case "askSheet":
      return {
        title: m.diary_sheet_title(),
        lead: <p>{m.diary_sheet_lead()}</p>,
        options: [
          { label: m.import_source_all(), answer: { source: ALL_PARTS } },
          ...question.sheets.map(({ name, rowCount }) => ({
            label: name,
            detail: m.diary_sheet_rows({ count: rowCount }),
            answer: { source: name },
          })),
        ],
      };
    case "askDateColumn":
      return columnWording(m.diary_date_column_title(), question, ([dateColumn]) => ({ dateColumn }));
    case "askHeadacheColumn": {
      const wording = columnWording<DiaryAnswers>(m.diary_headache_column_title(), question, ([headacheColumn]) => ({
        headacheColumn,
      }));
      const everyRow = { label: m.diary_headache_column_every_row(), answer: { headacheColumn: null } };
      return { ...wording, options: [...wording.options, everyRow] };
    }
    case "askDateOrder":
      return dateOrderWording(m.diary_date_order_title(), question);
    case "askLengthUnit":
      return {
        title: m.diary_unit_title(),
        lead: (
          <p>{m.diary_unit_lead({ column: question.column.name, examples: question.column.examples.join(" · ") })}</p>
        ),
        options: LENGTH_UNITS.map((lengthUnit) => ({ label: UNIT_LABELS[lengthUnit](), answer: { lengthUnit } })),
      };
    case "askMeaning":
      return {
        title: question.message,
        lead: <FirstRows {...question.firstRows} />,
        options: MEANINGS.map((meaning) => ({
          label: MEANING_LABELS[meaning](),
          answer: { meanings: { ...question.earlier, [question.text]: meaning } },
        })),
      };
  }
}
