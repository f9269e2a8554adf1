import * as m from "#messages";
import type { ReactNode } from "react";
import { usePatient } from "../../data/account/patient";
import { useUnclearAllergies } from "../../data/food/foods";
import {
  acknowledgeNotes,
  declineInvitation,
  useDoctorNotes,
  useIsInvitedToHistory,
} from "../../data/report/doctorNotes";
import { followUpText } from "../../data/report/text/followUps";
import { Button } from "../parts/controls/Button";
import { Notice } from "../parts/controls/States";
import { useAttempt, useToast } from "../parts/feedback/feedback";
import { useOpenSheet } from "../parts/sheets/sheets";

function Invitation() {
  const open = useOpenSheet();
  const attempt = useAttempt();
  // The question about an allergy opens the same form, and matters more.
  if (useUnclearAllergies()?.length !== 0) return null;
  return (
    <Notice title={m.home_invitation_title()}>
      <p>{m.home_invitation_reason()}</p>
      <div className="side-by-side">
        <Button kind="secondary" onClick={() => open({ sheet: "history", part: "optional" })}>
          {m.home_invitation_accept()}
        </Button>
        <Button kind="quiet" onClick={() => attempt(declineInvitation())}>
          {m.home_invitation_decline()}
        </Button>
      </div>
    </Notice>
  );
}

/** At most one notice: `children` and the invitation wait while there is something to tell the doctor. */
export function DoctorNotes({ children }: { children: ReactNode }) {
  const { unit } = usePatient();
  const notes = useDoctorNotes();
  const isInvited = useIsInvitedToHistory();
  const attempt = useAttempt();
  const toast = useToast();
  if (!notes) return null;
  if (notes.length === 0) {
    return (
      <>
        {children}
        {isInvited && <Invitation />}
      </>
    );
  }

  const putAway = async () => toast(m.home_see_doctor_dismissed(), { undo: await acknowledgeNotes(notes) });
  return (
    <Notice title={m.home_see_doctor_title()}>
      {notes
        .flatMap((note) => followUpText(note, unit))
        .map((line) => (
          <p key={line}>{line}</p>
        ))}
      <Button kind="secondary" onClick={() => attempt(putAway())}>
        {m.home_see_doctor_dismiss()}
      </Button>
    </Notice>
  );
}
