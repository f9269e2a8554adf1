import { signOut, useSession } from "../../../data/account/account";

export function SampleFooter() {
  const session = useSession();
  if (session?.email !== null) return null;
  return (
    <p className="detail centred">
      This is generated data, not a real person.{" "}
      <button type="button" className="link" onClick={() => void signOut(session)}>
        Leave the sample
      </button>
    </p>
  );
}
