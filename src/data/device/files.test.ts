import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { removeSharedFiles, shareFile, shareText } from "./files";

const phone = vi.hoisted(() => ({ isNative: true, cache: new Map(), share: vi.fn() }));

vi.mock("@capacitor/core", () => ({ Capacitor: { isNativePlatform: () => phone.isNative } }));
vi.mock("@capacitor/share", () => ({ Share: { share: phone.share } }));
vi.mock("@capacitor/filesystem", () => {
  const under = (prefix) => [...phone.cache.keys()].filter((uri) => uri.startsWith(prefix));
  const Filesystem = {
    async writeFile({ directory, path, data, recursive }) {
      if (path.includes("/") && !recursive) throw new Error("Missing parent directory");
      phone.cache.set(`${directory}/${path}`, Buffer.from(data, "base64"));
      return { uri: `${directory}/${path}` };
    },
    async appendFile({ directory, path, data }) {
      const uri = `${directory}/${path}`;
      phone.cache.set(uri, Buffer.concat([phone.cache.get(uri), Buffer.from(data, "base64")]));
    },
    readdir: async ({ directory }) => ({ files: under(`${directory}/`).map((uri) => ({ name: uri.split("/")[1] })) }),
    async rmdir({ directory, path, recursive }) {
      const inside = under(`${directory}/${path}/`);
      if (inside.length === 0) throw new Error("Directory does not exist");
      if (!recursive) throw new Error("Directory is not empty");
      for (const uri of inside) phone.cache.delete(uri);
    },
  };
  return { Directory: { Cache: "CACHE" }, Filesystem };
});

class FileReaderStandIn {
  async readAsDataURL(file) {
    this.result = `data:${file.type};base64,${Buffer.from(await file.arrayBuffer()).toString("base64")}`;
    this.onload();
  }
}

const everyByte = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));
const pdf = new File([everyByte], "report.pdf", { type: "application/pdf" });

afterEach(() => vi.unstubAllGlobals());

describe("on a phone", () => {
  beforeEach(() => {
    phone.isNative = true;
    phone.cache.clear();
    phone.share.mockReset().mockResolvedValue({});
    vi.stubGlobal("FileReader", FileReaderStandIn);
  });

  test("the share sheet gets the file byte for byte", async () => {
    await shareFile(pdf);
    const [{ files }] = phone.share.mock.lastCall;
    expect(files).toEqual([expect.stringMatching(/^CACHE\/.*report\.pdf$/)]);
    expect(phone.cache.get(files[0])).toEqual(everyByte);
  });

  test("a long export arrives whole, though it crosses in pieces", async () => {
    const long = Buffer.alloc(7_000_001, "an odd length");
    await shareFile(new File([long], "diary.json"));
    expect(phone.cache.get(phone.share.mock.lastCall[0].files[0]).equals(long)).toBe(true);
  });

  test("a text goes to the share sheet as text", async () => {
    await expect(shareText("Leeks: 2")).resolves.toBe("shared");
    expect(phone.share).toHaveBeenCalledWith({ text: "Leeks: 2" });
  });

  test("closing the share sheet is no failure", async () => {
    phone.share.mockRejectedValue(new Error("Share canceled"));
    await expect(shareFile(pdf)).resolves.toBeUndefined();
  });

  test("a share that fails is reported", async () => {
    phone.share.mockRejectedValue(new Error("Error sharing item"));
    await expect(shareFile(pdf)).rejects.toThrow("Error sharing item");
  });

  test("clearing removes the shared files and nothing else, and can be repeated", async () => {
    phone.cache.set("CACHE/WebView/index", Buffer.alloc(0));
    await shareFile(pdf);
    await removeSharedFiles();
    await removeSharedFiles();
    expect([...phone.cache.keys()]).toEqual(["CACHE/WebView/index"]);
  });
});

describe("in a browser", () => {
  let downloads;

  beforeEach(() => {
    phone.isNative = false;
    downloads = [];
    const link = { click: () => downloads.push(link.download) };
    vi.stubGlobal("document", { createElement: () => link });
  });

  const shareThrough = (share) => {
    vi.stubGlobal("navigator", share ? { canShare: () => true, share } : {});
    return shareFile(pdf);
  };

  test("a file is shared where the browser can share files", async () => {
    const share = vi.fn().mockResolvedValue();
    await shareThrough(share);
    expect(share.mock.lastCall[0].files).toEqual([pdf]);
    expect(downloads).toEqual([]);
  });

  test("a file is downloaded where the browser cannot share", async () => {
    await shareThrough(null);
    expect(downloads).toEqual(["report.pdf"]);
  });

  test("a file is downloaded when the browser refuses to share it", async () => {
    await shareThrough(() => Promise.reject(new DOMException("Permission denied", "NotAllowedError")));
    expect(downloads).toEqual(["report.pdf"]);
  });

  test("closing the share sheet downloads nothing", async () => {
    await shareThrough(() => Promise.reject(new DOMException("Share canceled", "AbortError")));
    expect(downloads).toEqual([]);
  });
});
