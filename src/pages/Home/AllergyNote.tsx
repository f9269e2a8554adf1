import { useUnclearAllergies } from "../../data/foods";
import { useOpenSheet } from "../parts/shell/sheets";
import { Button } from "../parts/ui/Button";
import { Notice } from "../parts/ui/States";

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
