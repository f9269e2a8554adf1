import { useChangeToday } from "../../data/programme/programme";
import type { PickedChange } from "../../data/schema/programme";

/** Blank for the moment that it takes to check the change against today's allergies. */
export const ChangeText = ({ change }: { change: PickedChange }) => useChangeToday(change)?.sentence ?? "\u00a0";
