import type { Locale } from "#language";
import * as m from "#messages";
import { shareFile, shareText } from "../device/files";
import { inLanguage } from "../format/locale";
import { deviceTextRenderer } from "../report/deviceTextRenderer";
import type { PrintedWeek } from "./pdf/planPdf";
import type { ShoppingSection } from "./rules/shoppingList";
import { shoppingText } from "./text/groceries";

export const shareShoppingList = (sections: readonly ShoppingSection[]) => shareText(shoppingText(sections));

export async function sharePlanPdf(week: PrintedWeek, language: Locale) {
  const { planPdf, loadFonts } = await import("./pdf/planPdf");
  const fonts = await loadFonts();
  const file = inLanguage(language, () => {
    const pdf = planPdf(week, fonts, deviceTextRenderer());
    return new File([pdf], m.plan_pdf_file({ date: week.from }), { type: "application/pdf" });
  });
  await shareFile(file);
}
