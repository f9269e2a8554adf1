import { locales } from "#language";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import capacitor from "../capacitor.config";
import { version } from "../package.json";

// The native projects repeat these values, and no build of theirs runs here to show a difference.

const valuesIn = (path, pattern) =>
  [...readFileSync(new URL(`../${path}`, import.meta.url), "utf8").matchAll(pattern)].map(([, value]) => value);

test("the phone apps carry the package's version", () => {
  expect(valuesIn("android/app/build.gradle", /versionName "(.*)"/g)).toEqual([version]);
  expect(valuesIn("ios/App/App.xcodeproj/project.pbxproj", /MARKETING_VERSION = (.*);/g)).toEqual([version, version]);
});

test("the launch screens have the page's own ground colours, light and dark", () => {
  const [dark, light] = valuesIn("index.html", /background: #(\w{6})/g);
  const onAndroid = ["values", "values-night"].flatMap((folder) =>
    valuesIn(`android/app/src/main/res/${folder}/colors.xml`, /"ground">#(\w{6})/g),
  );
  const onIos = valuesIn("ios/App/App/Assets.xcassets/Ground.colorset/Contents.json", /"0x(\w\w)"/g);
  expect(onAndroid).toEqual([light, dark]);
  expect(onIos.join("").toLowerCase()).toBe(light + dark);
});

test("Android refuses a web view older than the manual names, with a page that says what to do", () => {
  expect(valuesIn("docs/phone-apps.md", /WebView (\d+) or later/g)).toEqual([
    String(capacitor.android.minWebViewVersion),
  ]);
  expect(valuesIn(`public/${capacitor.server.errorPath}`, /update “(.*)”/g)).toEqual(["Android System WebView"]);
});

test("iOS's privacy manifest declares the name, and the date of birth and sex, that the history asks for", () => {
  const declared = valuesIn("ios/App/App/PrivacyInfo.xcprivacy", /<string>NSPrivacyCollectedDataType(\w+)</g);
  expect(declared).toEqual(expect.arrayContaining(["Name", "OtherDataTypes", "EmailAddress", "Health"]));
});

test("iOS has the plugin that keeps Save above the keyboard, and Android may set exact alarms", () => {
  expect(valuesIn("ios/App/CapApp-SPM/Package.swift", /\.product\(name: "(\w+)"/g)).toContain("CapacitorKeyboard");
  const permissions = valuesIn("android/app/src/main/AndroidManifest.xml", /android\.permission\.(\w+)" \/>/g);
  expect(permissions).toContain("SCHEDULE_EXACT_ALARM");
});

test("both phone apps declare each of the catalogue's languages, and iOS asks for every permission in German too", () => {
  const languages = [...locales].sort();
  expect(valuesIn("android/app/src/main/res/xml/locales_config.xml", /name="(\w+)"/g).sort()).toEqual(languages);
  const [declared] = valuesIn("ios/App/App/Info.plist", /CFBundleLocalizations<\/key>\s*<array>(.*?)<\/array>/gs);
  expect(declared.match(/(?<=<string>)\w+/g).sort()).toEqual(languages);

  const translated = valuesIn("ios/App/App/de.lproj/InfoPlist.strings", /^"(\w+)" = ".+";$/gm);
  expect(translated).toEqual(valuesIn("ios/App/App/Info.plist", /<key>(CFBundleDisplayName|\w+UsageDescription)</g));
});
