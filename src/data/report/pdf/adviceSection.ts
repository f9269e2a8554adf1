import type { MixedFoods, RatedMeal, Report, Tip } from "../../schema/report";
import {
  EVIDENCE_CAVEAT,
  foodsTitle,
  HIGHLIGHT_HEADINGS,
  MIXED_HEADING,
  mixedEvidence,
  NO_FOOD_TIPS,
  REPEAT_ADVICE,
  STRENGTH_LABELS,
  TIP_HEADINGS,
  tipEvidence,
  tipNotes,
  tipTitle,
} from "../../text/advice";
import { formatIauc, iaucUnit } from "../../text/findings";
import { foodNames, RATING_LABELS } from "../../text/meals";
import { capitalised } from "../../text/words";
import { highlightsOf } from "../../therapy/highlights";
import { SHAPE_WIDTH, withShape } from "./figures";
import { decorated, heightOf, paragraph, row, section, SECTION_PADDING, space, type Block } from "./layout";
import { POINTER_HEIGHT, type Overflow } from "./overflow";
import type { Pen } from "./pen";
import { TEXT } from "./style";

interface Group {
  name: string;
  rows: Block[];
}

const TITLE = { x: SHAPE_WIDTH, width: 154 };
const EVIDENCE = { x: 172, width: 198 };
const LAST_X = 374;
const NOTE_MARKS = "*†‡§";
const GROUP_GAP = 4;
const GROUP_HEADING_HEIGHT = TEXT.strong.lineHeight + GROUP_GAP;

function tipRow(pen: Pen, tip: Tip, notes: string[]) {
  const marks = notes.flatMap((note, index) => (tipNotes(tip).includes(note) ? NOTE_MARKS.charAt(index) : []));
  const cells = row(
    pen,
    { text: `${tipTitle(tip)} ${marks.join("")}`, ...TITLE },
    { text: tipEvidence(tip), ...EVIDENCE },
    { text: STRENGTH_LABELS[tip.strength], style: tip.strength === "hint" ? TEXT.soft : TEXT.strong, x: LAST_X },
  );
  return withShape(pen.doc, tip.kind === "prefer" ? "green" : "red", 0, cells);
}

const mixedRow = (pen: Pen, mixed: MixedFoods) =>
  row(pen, { text: foodsTitle(mixed.foods), ...TITLE }, { text: mixedEvidence(mixed), x: EVIDENCE.x });

function highlightGroups(pen: Pen, { meals, history, unit }: Report, repeatMark: string) {
  function mealRow(meal: RatedMeal) {
    const cells = row(
      pen,
      { text: capitalised(foodNames(meal.items)), ...TITLE, maxLines: 2 },
      {
        text: `${RATING_LABELS[meal.rating]}, iAUC ${formatIauc(meal.iaucMgdlMin, unit)} ${iaucUnit(unit)}`,
        ...EVIDENCE,
      },
      { text: `Rank ${meals.indexOf(meal) + 1}`, style: TEXT.soft, x: LAST_X },
    );
    return withShape(pen.doc, meal.rating, 0, cells);
  }
  const { gentlest, steepest, toRepeat } = highlightsOf(meals, history);
  return {
    extremes: [
      { name: HIGHLIGHT_HEADINGS.gentlest, rows: gentlest.map(mealRow) },
      { name: HIGHLIGHT_HEADINGS.steepest, rows: steepest.map(mealRow) },
    ],
    toRepeat: { name: `${HIGHLIGHT_HEADINGS.toRepeat} ${repeatMark}`, rows: toRepeat.map(mealRow) },
  };
}

/** With no row shown, the pointer shares the heading's line. */
const heightOfGroup = ({ rows }: Group, shown = rows.length) =>
  GROUP_HEADING_HEIGHT +
  heightOf(rows.slice(0, shown).flat()) +
  (shown > 0 && shown < rows.length ? POINTER_HEIGHT : 0);

/** How many rows of each group fit. The groups take turns, so that many foods to prefer cannot hide one to limit. */
function shareRoom(groups: Group[], room: number) {
  const shown = groups.map(() => 0);
  const fits = () => groups.reduce((sum, group, index) => sum + heightOfGroup(group, shown[index]), 0) <= room;
  for (let turn = 0; shown.includes(turn); turn++) {
    groups.forEach(({ rows }, index) => {
      if (shown[index] !== turn || turn === rows.length) return;
      shown[index] = turn + 1;
      if (!fits()) shown[index] = turn;
    });
  }
  return shown;
}

function groupLines(pen: Pen, overflow: Overflow, { name, rows }: Group, shown: number): Block {
  const lines = [...paragraph(pen, name, TEXT.strong), ...rows.slice(0, shown).flat()];
  const rest = rows.slice(shown);
  if (rest.length === 0) return lines;
  const pointer = overflow.add(name, rest, { shown, left: rest.length }, shown > 0 ? TITLE.x : EVIDENCE.x);
  return shown > 0 ? [...lines, pointer] : decorated(lines, (top) => pointer.draw(top));
}

export function adviceSection(pen: Pen, overflow: Overflow, report: Report, room: number) {
  const { tips, mixed } = report;
  const hasFoodTip = tips.some((tip) => tip.kind !== "pattern");
  const notes = [...new Set(tips.flatMap(tipNotes))];
  const tipGroups: Group[] = (["limit", "prefer", "pattern"] as const).map((kind) => ({
    name: TIP_HEADINGS[kind],
    rows: tips.filter((tip) => tip.kind === kind).map((tip) => tipRow(pen, tip, notes)),
  }));
  const evidence = [...tipGroups, { name: MIXED_HEADING, rows: mixed.map((foods) => mixedRow(pen, foods)) }];
  const { extremes, toRepeat } = highlightGroups(pen, report, NOTE_MARKS.charAt(notes.length));

  function plan(extras: Group[]) {
    const groups = [...evidence, ...extras].filter(({ rows }) => rows.length > 0);
    const allNotes = groups.includes(toRepeat) ? [...notes, REPEAT_ADVICE] : notes;
    const opening = [...paragraph(pen, hasFoodTip ? EVIDENCE_CAVEAT : NO_FOOD_TIPS), space(GROUP_GAP)];
    const marked = allNotes.map((note, index) => `${NOTE_MARKS.charAt(index)} ${note}`).join(" ");
    const closing = marked ? paragraph(pen, marked, TEXT.note) : [];
    const shown = shareRoom(groups, room - 2 * SECTION_PADDING - heightOf([...opening, ...closing]));
    return { groups, opening, closing, shown, isWhole: groups.every(({ rows }, at) => shown[at] === rows.length) };
  }

  // Beside food tips, the gentlest and steepest meals only take room that is left over.
  const wanted = plan(hasFoodTip ? extremes : [...extremes, toRepeat]);
  const { groups, opening, closing, shown } = hasFoodTip && !wanted.isWhole ? plan([]) : wanted;
  const blocks = groups.map((group, index) => [...groupLines(pen, overflow, group, shown[index]!), space(GROUP_GAP)]);
  return section(pen, "Advice given to the patient", [opening, ...blocks, closing]);
}
