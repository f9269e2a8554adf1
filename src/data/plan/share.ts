import * as m from "#messages";
import { shareFile, shareText } from "../device/files";
import { deviceTextRenderer } from "../report/deviceTextRenderer";
import type { PrintedWeek } from "./pdf/planPdf";
import type { ShoppingSection } from "./rules/shoppingList";
import { shoppingText } from "./text/groceries";

export const shareShoppingList = (sections: readonly ShoppingSection[]) => shareText(shoppingText(sections));

export async function sharePlanPdf(week: PrintedWeek) {
  const { planPdf, loadFonts } = await import("./pdf/planPdf");
  const pdf = planPdf(week, await loadFonts(), deviceTextRenderer());
  await shareFile(new File([pdf], m.plan_pdf_file({ date: week.from }), { type: "application/pdf" }));
}
