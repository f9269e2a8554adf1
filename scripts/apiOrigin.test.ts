import { expect, test } from "vitest";
import { readApiOrigin } from "./apiOrigin";

test.each([
  ["https://app.example.org", "https://app.example.org"],
  [" HTTPS://App.Example.org/ ", "https://app.example.org"],
  ["https://app.example.org:8443", "https://app.example.org:8443"],
])("%j is the address %s", (setting, origin) => {
  expect(readApiOrigin(setting)).toEqual({ origin });
});

test.each([
  [undefined, /Set VITE_API_ORIGIN/],
  [" ", /Set VITE_API_ORIGIN/],
  ["app.example.org", /must be an https address/],
  ["http://app.example.org", /must be an https address/],
  ["https://app.example.org/api", /nothing else: https:\/\/app.example.org$/],
  ["https://user:secret@app.example.org", /nothing else: https:\/\/app.example.org$/],
])("%j is refused with its cause", (setting, cause) => {
  expect(readApiOrigin(setting)).toEqual({ message: expect.stringMatching(cause) });
});
