import * as m from "#messages";
import { signOut, useSession } from "../../../data/account/account";

export function SampleFooter() {
  const session = useSession();
  if (session?.email !== null) return null;
  return (
    <div className="detail centred">
      <p>{m.sample_footer_note()}</p>
      <button type="button" className="link" onClick={() => void signOut(session)}>
        {m.sample_footer_leave()}
      </button>
    </div>
  );
}
