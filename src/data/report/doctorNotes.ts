import { usePatient } from "../account/patient";
import { useClock } from "../clock";
import { loadEpisodes } from "../glucose/episodes";
import { testsOf, unreportedSince } from "../glucose/rules/testMeals";
import { loadHeadacheDiary } from "../headache/queries";
import { acknowledge, acknowledgedFacts } from "../store/acknowledgements";
import { currentDb, useQuery } from "../store/session";
import { lastDays } from "../time/spans";
import { followUpsOf, groundsOf, isNew, NOTE_WINDOW_DAYS, type FollowUp } from "./rules/followUps";

/** What the doctor should hear of, without what the patient has acknowledged. */
export function useDoctorNotes() {
  const patient = usePatient();
  const { history } = patient;
  const { today, zone } = useClock();
  const from = unreportedSince(patient.testStart.date, testsOf(patient, zone));
  // Apart, so that an answer for a day does not go through the readings again.
  const episodes = useQuery((db) => loadEpisodes(db, from, zone), [from, zone, today]);
  return useQuery(
    async (db) => {
      if (!episodes) return undefined;
      const diary = await loadHeadacheDiary(db, lastDays(NOTE_WINDOW_DAYS, today));
      const notes = followUpsOf(history, { diary, episodes, today });
      const seen = await Promise.all(notes.map((note) => acknowledgedFacts(db, groundsOf(note).topic)));
      return notes.filter((note, index) => isNew(note, seen[index]!));
    },
    [history, today, episodes],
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
