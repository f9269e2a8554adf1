const EXAMPLE = "such as https://app.example.org";

/** The address that a phone app is built with. It cannot be changed once the app is on a phone. */
export function readApiOrigin(setting = ""): { origin: string } | { message: string } {
  if (!setting.trim()) return { message: `Set VITE_API_ORIGIN to the address of your server, ${EXAMPLE}.` };
  const url = URL.canParse(setting) ? new URL(setting) : null;
  if (url?.protocol !== "https:") return { message: `VITE_API_ORIGIN must be an https address, ${EXAMPLE}.` };
  if (url.href !== `${url.origin}/`) {
    return { message: `VITE_API_ORIGIN must hold the server's address and nothing else: ${url.origin}` };
  }
  return { origin: url.origin };
}
