import * as m from "#messages";
import { group } from "d3-array";
import { dateList, dateRange, weekdayAndDate } from "../../format/dates";
import { mealTypeLabel } from "../../meals/text/meals";
import { drawFrames } from "../../report/pdf/frame";
import { flow, paragraph, row, section, space, wideParagraph, type Block } from "../../report/pdf/layout";
import { BODY, PAGE, TEXT } from "../../report/pdf/style";
import type { TextRenderer } from "../../report/pdf/textRenderer";
import { PdfWriter, type Fonts } from "../../report/pdf/writer";
import { addDays } from "../../time/calendar";
import type { Option } from "../rules/menu";
import type { Serving } from "../rules/servings";
import { portionsOf, type ShoppingSection } from "../rules/shoppingList";
import { batchLabel, dishName, stepsOf } from "../text/dishes";
import { ingredientLines, SECTION_NAMES, shoppingLine } from "../text/groceries";

export { loadFonts } from "../../report/pdf/fonts";

const SLOT_WIDTH = 70;
const INGREDIENTS_WIDTH = 190;
const GAP = 12;

export interface PrintedWeek {
  from: string;
  servings: readonly Serving[];
  shopping: { people: number; dates: readonly string[]; sections: readonly ShoppingSection[] };
}

const days = (pdf: PdfWriter, servings: readonly Serving[]) =>
  Array.from(
    group(servings, ({ date }) => date),
    ([date, day]) => {
      const lines = day.flatMap((serving) => {
        const name = serving.option ? dishName(serving.option) : m.plan_nothing_suits();
        const text = [name, batchLabel(serving)].filter(Boolean).join(" · ");
        return row(
          pdf,
          { text: mealTypeLabel(serving.slot), style: TEXT.soft, width: SLOT_WIDTH },
          { text, x: SLOT_WIDTH },
        );
      });
      return section(pdf, weekdayAndDate(date), [lines]);
    },
  ).flat();

function aisle(pdf: PdfWriter, { section: name, items }: ShoppingSection) {
  const lines = items.map((item) => m.plan_amount_of(shoppingLine(item)));
  const [half, width] = [Math.ceil(lines.length / 2), BODY.width / 2];
  const columns = row(pdf, { text: lines.slice(0, half), width: width - GAP }, { text: lines.slice(half), x: width });
  return section(pdf, SECTION_NAMES[name](), [columns]);
}

function recipe(pdf: PdfWriter, option: Option, portions: number): Block[] {
  const ingredients = ingredientLines(option, portions).map((line) => m.plan_amount_of(line));
  const steps = stepsOf(option).map((step, index) => m.plan_pdf_step({ number: index + 1, step }));
  return section(pdf, m.plan_portions({ count: portions }), [
    [
      ...paragraph(pdf, dishName(option), TEXT.strong),
      space(3),
      ...row(
        pdf,
        { text: ingredients, style: TEXT.soft, width: INGREDIENTS_WIDTH },
        { text: steps, x: INGREDIENTS_WIDTH + GAP },
      ),
    ],
  ]);
}

/** A page for the week, one for the shopping, and each recipe once, in the amounts of its first day. */
export function planPdf({ from, servings, shopping }: PrintedWeek, fonts: Fonts, renderer: TextRenderer): ArrayBuffer {
  const pdf = new PdfWriter(fonts, renderer);
  const title = m.plan_pdf_title({ dates: dateRange(from, addDays(from, 6)) });
  const opening = (heading: string, note: string) => [
    ...wideParagraph(pdf, heading, TEXT.heading),
    ...wideParagraph(pdf, note, TEXT.soft),
    space(GAP / 2),
  ];
  pdf.describe(title);
  flow(pdf, [opening(title, `${m.plan_appetite()} ${m.plan_check_labels()}`), ...days(pdf, servings)], PAGE.top);

  if (shopping.sections.length > 0) {
    pdf.doc.addPage();
    const note = m.shopping_pdf_note({ count: shopping.people, dates: dateList(shopping.dates) });
    flow(pdf, [opening(m.shopping_title(), note), ...shopping.sections.flatMap((one) => aisle(pdf, one))], PAGE.top);
  }

  pdf.doc.addPage();
  const firsts = Array.from(group(servings, ({ option }) => option).values(), ([first]) => first!);
  const recipes = firsts.flatMap((first) =>
    first.option ? recipe(pdf, first.option, portionsOf(first, shopping.people)) : [],
  );
  flow(pdf, [opening(m.plan_pdf_recipes(), m.plan_recipes_untested()), ...recipes], PAGE.top);

  drawFrames(pdf, title, (page, pages) => m.plan_pdf_page({ page, pages }));
  return pdf.doc.output("arraybuffer");
}
