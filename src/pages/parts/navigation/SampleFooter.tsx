import * as m from "#messages";
import { signOut, useSession } from "../../../data/account/account";

export function SampleFooter() {
  const session = useSession();
  if (session?.email !== null) return null;
  return (
    <p className="detail centred">
      {m.sample_footer_note()}{" "}
      <button type="button" className="link" onClick={() => void signOut(session)}>
        {m.sample_footer_leave()}
      </button>
    </p>
  );
}
