import { expect, test } from "vitest";
import { KNOWN_PUSH_SERVICES } from "./services";

// These only read the address. Nothing is posted.
const isKnown = (endpoint: string) => KNOWN_PUSH_SERVICES.has(new URL(endpoint));

test.each([
  "https://fcm.googleapis.com/fcm/send/a:b",
  "https://jmt17.google.com/fcm/send/a",
  "https://updates.push.services.mozilla.com/wpush/v2/a",
  "https://web.push.apple.com/a",
  "https://wns2-par02p.notify.windows.com/w/?token=a",
])("%s is a browser's push service", (endpoint) => expect(isKnown(endpoint)).toBe(true));

test.each([
  "http://fcm.googleapis.com/a",
  "https://fcm.googleapis.com:8443/a",
  "https://user@fcm.googleapis.com/a",
  "https://:password@fcm.googleapis.com/a",
  "https://fcm.googleapis.com@example.invalid/a",
  "https://fcm.googleapis.com.example.invalid/a",
  "https://example.invalid/.push.apple.com",
  "https://example.invalid\\.push.apple.com/a",
  "https://not-push.apple.com/a",
  "https://127.0.0.1/a",
])("%s is none", (endpoint) => expect(isKnown(endpoint)).toBe(false));
