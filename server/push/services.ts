import type { Agent } from "node:https";

/** Where the server may post. A subscription's address comes from the browser, so anyone could name any other. */
export interface PushServices {
  has: (endpoint: URL) => boolean;
  /** For services whose certificate Node does not trust by itself. */
  agent?: Agent;
}

/** Those of Chrome, Chromium, Firefox, Safari and Edge. */
const HOSTS = ["fcm.googleapis.com", "jmt17.google.com", "updates.push.services.mozilla.com"];
const DOMAINS = [".push.apple.com", ".notify.windows.com"];

export const KNOWN_PUSH_SERVICES: PushServices = {
  has: ({ protocol, username, password, hostname, port }) =>
    protocol === "https:" &&
    !(username || password || port) &&
    (HOSTS.includes(hostname) || DOMAINS.some((domain) => hostname.endsWith(domain))),
};
