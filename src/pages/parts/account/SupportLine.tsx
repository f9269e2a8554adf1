import { useEffect } from "react";
import { refreshServerInfo, useServerInfo } from "../../../data/account";

export function SupportLine() {
  const address = useServerInfo()?.supportEmail;
  useEffect(() => void refreshServerInfo(), []);
  if (!address) return null;
  return (
    <p>
      Questions? Write to <a href={`mailto:${address}`}>{address}</a>.
    </p>
  );
}
