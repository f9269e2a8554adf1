import type { Column, DayRow, HeadacheOutline } from "../outline/headacheDays";
import type { Part } from "./fitting";
import { decorated, MARGIN_X, paragraph, row, space, type Block, type Cell } from "./layout";
import { BODY, COLOURS, PAGE, TEXT, type TextStyle } from "./style";
import type { PdfWriter } from "./writer";

const WIDTHS: Record<Column, number> = {
  dates: 112,
  answered: 44,
  migraine: 42,
  headache: 46,
  medicine: 42,
  lost: 30,
  intensity: 42,
  change: 69,
};

const CHANGE_X = 10;

export function dayTable(pdf: PdfWriter, { heading, columns, baseline, rows, remarks, note }: HeadacheOutline): Part {
  function cellsOf(texts: Omit<DayRow, "label">, styleOf: (column: Column) => TextStyle) {
    let x = 0;
    return (Object.keys(columns) as Column[]).map((column): Cell => {
      const [width, align] = [WIDTHS[column], column === "dates" ? "left" : "right"] as const;
      x += width;
      return { text: texts[column] ?? "", style: styleOf(column), x: x - width, width, align };
    });
  }

  function line(one: DayRow): Block {
    const label = { text: one.label, style: TEXT.note, x: MARGIN_X, width: BODY.nameWidth };
    const cells = cellsOf(one, (column) => (column === "migraine" ? TEXT.figure : TEXT.table));
    const changes = (one.preventiveChanges ?? []).flatMap((text) =>
      row(pdf, { text, style: TEXT.figure, x: CHANGE_X }),
    );
    return decorated([space(1.5), ...row(pdf, label, ...cells), ...changes, space(1.5)], (top) => {
      pdf.doc.setDrawColor(COLOURS.hairline).setLineWidth(0.3).line(BODY.left, top, PAGE.right, top);
    });
  }

  const heads = cellsOf(columns, () => TEXT.column).map((cell) => ({
    ...cell,
    x: cell.x! + 4,
    width: cell.width! - 4,
  }));
  return {
    name: heading,
    head: [[...row(pdf, ...heads), space(heads.length > 2 ? 2 : 6)], line(baseline)],
    items: rows.map(line),
    foot: [[space(3)], ...remarks.map((remark) => paragraph(pdf, remark)), paragraph(pdf, note, TEXT.note)],
    keepsLatest: true,
  };
}
