import { afterEach, expect, test, vi } from "vitest";
import { loadFonts } from "./fonts";

afterEach(() => vi.unstubAllGlobals());

test("a failed download is tried again, and a good one is kept", async () => {
  vi.stubGlobal("fetch", () => Promise.reject(new TypeError("offline")));
  await expect(loadFonts()).rejects.toThrow("offline");

  vi.stubGlobal("fetch", async () => new Response("", { status: 503 }));
  await expect(loadFonts()).rejects.toThrow("typeface could not be loaded");

  const fetch = vi.fn(async (url) => new Response(url.includes("Bold") ? "bold" : "regular"));
  vi.stubGlobal("fetch", fetch);
  await loadFonts();
  expect(await loadFonts()).toEqual({ normal: btoa("regular"), bold: btoa("bold") });
  expect(fetch).toHaveBeenCalledTimes(2);
});
