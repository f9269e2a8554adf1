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
    <Notice title={`What is your allergy “${allergy}”?`}>
      <p>The app does not recognise it, and suggests no food until it does.</p>
      <Button kind="secondary" onClick={() => open({ sheet: "history", part: "allergies" })}>
        Explain this allergy
      </Button>
    </Notice>
  );
}
