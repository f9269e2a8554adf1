import * as m from "#messages";
import { sum } from "d3-array";
import type { jsPDF } from "jspdf";
import { DAY_KINDS, hasHeadache, intensityOf, type CalendarDay, type DayKind } from "../../headache/rules/days";
import { DAY_KIND_LABELS } from "../../headache/text/headache";
import type { HeadacheOutline } from "../outline/headacheDays";
import type { Part } from "./fitting";
import type { Block } from "./layout";
import { BODY, COLOURS, PAGE, TEXT } from "./style";
import type { PdfWriter } from "./writer";

const DATES = 31;
const STEP = BODY.width / DATES;
const BOX = { width: STEP - 1.5, height: TEXT.onDark.lineHeight };
const KEY_GAP = 11;
const MONTH_HEIGHT = BOX.height + 6;

const leftOf = (dayOfMonth: number) => BODY.left + (dayOfMonth - 1) * STEP;

/** Solid, half, a dash and an empty box, so that a photocopy keeps them apart. */
function drawKind(doc: jsPDF, kind: DayKind, x: number, y: number) {
  const { width, height } = BOX;
  doc.setFillColor(COLOURS.migraine).setLineWidth(0.5);
  if (kind === "migraine") doc.rect(x, y, width, height, "F");
  if (kind === "otherHeadache") {
    doc.rect(x, y + height / 2, width, height / 2, "F");
    doc.setDrawColor(COLOURS.migraine).rect(x, y, width, height, "S");
  }
  if (kind === "free") doc.setDrawColor(COLOURS.soft).line(x + 3, y + height / 2, x + width - 3, y + height / 2);
  if (kind === "unknown") doc.setDrawColor(COLOURS.outline).rect(x, y, width, height, "S");
}

const drawMedicine = (doc: jsPDF, x: number, y: number) =>
  doc.setFillColor(COLOURS.ink).triangle(x, y - 1.8, x + 2.2, y + 1.8, x - 2.2, y + 1.8, "F");

const drawPeriod = (doc: jsPDF, x: number, y: number) =>
  doc.setDrawColor(COLOURS.ink).setLineWidth(0.6).circle(x, y, 1.5, "S");

function drawDay(pdf: PdfWriter, { date, kind, entry, tookMedicine }: CalendarDay, top: number) {
  const left = leftOf(Number(date.slice(8)));
  const marksY = top + BOX.height + 2.5;
  drawKind(pdf.doc, kind, left, top);
  const intensity = intensityOf(entry);
  if (intensity !== null) pdf.write(String(intensity), TEXT.onDark, left + BOX.width / 2, top, "center");
  if (tookMedicine) drawMedicine(pdf.doc, left + 3, marksY);
  if (hasHeadache(entry) && entry!.period) drawPeriod(pdf.doc, left + BOX.width - 3, marksY);
}

function drawKey(pdf: PdfWriter, top: number) {
  const { doc } = pdf;
  const middleY = top + BOX.height / 2;
  const labels = { ...DAY_KIND_LABELS, migraine: m.pdf_calendar_key_migraine };
  const entries: [label: string, width: number, draw: (x: number) => unknown][] = [
    ...DAY_KINDS.map((kind): (typeof entries)[number] => [
      labels[kind](),
      STEP + 1,
      (x) => drawKind(doc, kind, x, top),
    ]),
    [m.headache_mark_medicine(), 8, (x) => drawMedicine(doc, x + 3, middleY)],
    [m.headache_detail_period(), 8, (x) => drawPeriod(doc, x + 3, middleY)],
  ];
  const steps = entries.map(([label, width]) => width + pdf.widthOf(label, TEXT.tiny) + KEY_GAP);
  // A long key begins in the column of section names.
  let x = Math.min(BODY.left, PAGE.right + KEY_GAP - sum(steps));
  for (const [index, [label, width, draw]] of entries.entries()) {
    draw(x);
    pdf.write(label, TEXT.tiny, x + width, top);
    x += steps[index]!;
  }
}

/** A month to a row, as on the paper calendars that headache clinics hand out. */
export function calendar(pdf: PdfWriter, months: HeadacheOutline["months"]): Part {
  function drawDates(top: number) {
    for (let date = 1; date <= DATES; date++) {
      pdf.write(String(date), TEXT.tiny, leftOf(date) + BOX.width / 2, top + 3, "center");
    }
  }
  const monthRow = ({ name, days }: (typeof months)[number]): Block => [
    {
      height: MONTH_HEIGHT,
      draw(top) {
        pdf.write(name, TEXT.note, PAGE.left, top - 1);
        for (const day of days) drawDay(pdf, day, top);
      },
    },
  ];
  return {
    name: m.report_calendar_heading(),
    head: [[{ height: TEXT.label.lineHeight + 3, draw: drawDates }]],
    items: months.map(monthRow),
    foot: [[{ height: BOX.height + 2, draw: (top) => drawKey(pdf, top + 2) }]],
    keepsLatest: true,
  };
}
