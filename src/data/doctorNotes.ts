import { useClock } from "./clock";
import { useUnusualDays } from "./currentTest";
import { usePatient } from "./patient";
import { acknowledge, acknowledgedFacts } from "./store/acknowledgements";
import { loadHeadacheDiary } from "./store/queries";
import { currentDb, useQuery } from "./store/session";
import { followUpsOf, groundsOf, isNew, NOTE_WINDOW_DAYS, type FollowUp } from "./therapy/followUps";
import { lastDays } from "./therapy/headache/days";

/** What the doctor should hear of, without what the patient has acknowledged. */
export function useDoctorNotes() {
  const { history } = usePatient();
  const { today } = useClock();
  const unusualDays = useUnusualDays();
  return useQuery(
    async (db) => {
      if (!unusualDays) return undefined;
      const diary = await loadHeadacheDiary(db, lastDays(NOTE_WINDOW_DAYS, today));
      const notes = followUpsOf(history, unusualDays, { diary, today });
      const seen = await Promise.all(notes.map((note) => acknowledgedFacts(db, groundsOf(note).topic)));
      return notes.filter((note, index) => isNew(note, seen[index]!));
    },
    [history, today, unusualDays],
  );
}

/** Resolves to a function that brings the notes back. */
export const acknowledgeNotes = (notes: FollowUp[]) => acknowledge(currentDb(), notes.map(groundsOf));

const INVITATION = { topic: "fullerHistory", facts: ["invited"] };

/** True for a history that was given before its optional questions existed, until they are answered or declined. */
export function useIsInvitedToHistory() {
  const wasAsked = usePatient().history.acuteMeds !== undefined;
  return useQuery(async (db) => !wasAsked && (await acknowledgedFacts(db, INVITATION.topic)).length === 0, [wasAsked]);
}

export const declineInvitation = () => acknowledge(currentDb(), [INVITATION]);
