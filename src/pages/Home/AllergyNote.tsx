import * as m from "#messages";
import { useUnclearAllergies } from "../../data/food/foods";
import { Button } from "../parts/controls/Button";
import { Notice } from "../parts/controls/States";
import { useOpenSheet } from "../parts/sheets/sheets";

/** The history form asks about these itself, but an earlier version stored allergies without asking. */
export function AllergyNote() {
  const [allergy] = useUnclearAllergies() ?? [];
  const open = useOpenSheet();
  if (!allergy) return null;
  return (
    <Notice title={m.home_allergy_question({ allergy })}>
      <p>{m.home_allergy_reason()}</p>
      <Button kind="secondary" onClick={() => open({ sheet: "history", part: "allergies" })}>
        {m.home_allergy_explain()}
      </Button>
    </Notice>
  );
}
