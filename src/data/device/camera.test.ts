import { afterEach, expect, test, vi } from "vitest";
import { describeFailure } from "../account/failure";
import { pickPicture } from "./camera";

// The plugin as it is on a phone: it resolves with a path that the web view serves, and rejects with a code.
const plugin = vi.hoisted(() => ({ takePhoto: vi.fn(), chooseFromGallery: vi.fn() }));
vi.mock("@capacitor/camera", () => ({ Camera: plugin }));
const deleteFile = vi.hoisted(() => vi.fn());
vi.mock("@capacitor/filesystem", () => ({ Filesystem: { deleteFile } }));

const WEB_PATH = "https://localhost/_capacitor_file_/data/user/0/app/cache/1.jpg";
const taken = { type: 0, uri: "file:///data/user/0/app/cache/1.jpg", webPath: WEB_PATH, saved: false };
const failure = (code) => Object.assign(new Error("Couldn't do it."), { code: `OS-PLUG-CAMR-${code}` });
const METHODS = { camera: plugin.takePhoto, gallery: plugin.chooseFromGallery };

afterEach(() => {
  vi.resetAllMocks();
  vi.unstubAllGlobals();
});

test("a photo is read from the path that the plugin gives, and is not put into the phone's gallery", async () => {
  vi.stubGlobal("fetch", async (url) => new Response(url === WEB_PATH ? "pixels" : null));
  plugin.takePhoto.mockResolvedValue(taken);
  plugin.chooseFromGallery.mockResolvedValue({ results: [taken] });
  for (const source of ["camera", "gallery"] as const)
    expect(await (await pickPicture(source))[0].text()).toBe("pixels");
  expect(plugin.takePhoto.mock.calls[0][0].saveToGallery).toBe(false);
});

test.each([taken.uri, taken.uri.replace("file://", "")])(
  "the camera's file %s is removed, and no picture of the gallery",
  async (uri) => {
    vi.stubGlobal("fetch", async () => new Response("pixels"));
    plugin.takePhoto.mockResolvedValue({ ...taken, uri });
    plugin.chooseFromGallery.mockResolvedValue({ results: [{ ...taken, uri }] });
    deleteFile.mockRejectedValue(new Error("The file is in use."));
    for (const source of ["camera", "gallery"] as const)
      expect(await (await pickPicture(source))[0].text()).toBe("pixels");
    expect(deleteFile.mock.calls).toEqual([[{ path: taken.uri }]]);
  },
);

test.each([
  ["camera", "0006"],
  ["gallery", "0020"],
] as const)("backing out of the %s is no failure", async (source, code) => {
  METHODS[source].mockRejectedValue(failure(code));
  expect(await pickPicture(source)).toBeNull();
});

test.each([
  ["camera", "0003", /may not use the camera.*Settings.*save the meal without/],
  ["gallery", "0005", /may not open your photos.*Settings/],
  ["camera", "0007", /has no camera/],
  ["camera", "0010", /^Something else$/],
] as const)("the %s's error %s is told in the app's words", async (source, code, words) => {
  METHODS[source].mockRejectedValue(failure(code));
  expect(await pickPicture(source).catch((error) => describeFailure(error, "Something else"))).toMatch(words);
});
