import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import lingui from "eslint-plugin-lingui";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import { readdirSync } from "node:fs";
import tseslint from "typescript-eslint";

const tests = ["**/*.test.ts", "**/testing/**", "e2e/**", "bench/**"];
/** The folders of src/data. Each may import only those before it. */
const folders = [
  ...["time", "schema", "format", "forms", "tables"],
  ...["device", "store", "sync"],
  ...["account", "medicine", "headache", "food", "history", "meals", "glucose", "diary", "diet", "programme"],
  ...["lessons", "reminders", "support", "report", "plan", "export", "sample"],
];
const pureFolders = folders.slice(0, folders.indexOf("device"));
/** In the other folders, the files at the top have effects, and whatever lies deeper is pure. */
const pure = ["src/data/memoize.ts", `src/data/{${pureFolders}}/*`, "src/data/*/*/**/*.ts"];
const withEffects = [`src/data/{${folders.slice(pureFolders.length)}}/*.ts`, "src/data/!(memoize).ts"];
/** The same for the parts of pages that belong to no subject. */
const generalParts = ["controls", "feedback", "sheets", "navigation", "forms"];
/** Word lists that the app reads with, the sample patient's own entries, and text for programs. */
const notSentences = [
  "src/data/food/table/**",
  "src/data/food/rules/{allergens,families}.ts",
  "src/data/headache/import/migraineBuddy.ts",
  "src/data/schema/replies.ts",
  "src/pages/parts/diet/drawings.ts",
  "src/data/medicine/rules/{names,descriptions}.ts",
  "src/data/sample/{generateDiary,sampleWeeks,sampleMenu,fillSample}.ts",
  "src/data/{schema/kinds,store/versions,store/readingTable,export/json,device/bugsnag,account/crashReports}.ts",
];
const svgPath = "^M\\d[\\d .-]+[A-Za-z\\d .-]*$";
const cameraCancelled = "^User cancelled photos app$";
const screens = readdirSync(new URL("src/pages", import.meta.url)).filter((name) => name !== "parts");

const forbidPackages = (message, ...group) => ["error", { patterns: [{ group, message }] }];

const earlyMessage = {
  selector: "CallExpression[callee.object.name='m']:not(:function *)",
  message: "Word a message when it is shown, as the language can change. Keep the function until then.",
};

const zones = [
  { target: "src/data", from: "src", except: ["./data"], message: "Data never imports pages." },
  { target: "src", from: "server", message: "The app reaches the server over HTTP only." },
  {
    target: "server",
    from: "src",
    except: ["./data/time", "./data/schema", "./data/memoize.ts"],
    message: "The server shares only the calendar and the schemas with the app.",
  },
  {
    target: "src/pages",
    from: ["src/data/store", "src/data/sync", "src/data/device"],
    message: "Pages use the subjects' folders in src/data.",
  },
  ...folders.slice(0, -1).map((folder, index) => ({
    target: `src/data/${folder}`,
    from: folders.slice(index + 1).map((later) => `src/data/${later}`),
    message: "A folder of src/data imports only those before it in eslint.config.js.",
  })),
  { target: pure, from: withEffects, message: "Pure code imports only pure code." },
  ...generalParts.map((folder, index, inOrder) => ({
    target: `src/pages/parts/${folder}`,
    from: "src/pages/parts",
    except: inOrder.slice(0, index + 1).map((allowed) => `./${allowed}`),
    message: "A general part imports only those before it in eslint.config.js, and no subject's parts.",
  })),
  ...[...screens, "parts"].map((screen) => ({
    target: `src/pages/${screen}`,
    from: "src/pages",
    except: [...new Set([`./${screen}`, "./parts"])],
    message: "A page does not import another page. Move what they share to parts.",
  })),
];

export default defineConfig(
  globalIgnores(["dist", "android", "ios", "messages/compiled", "test-results", "playwright-report"]),
  js.configs.recommended,
  { languageOptions: { globals: { ...globals.browser, ...globals.node } } },
  { files: ["**/*.{ts,tsx}"], extends: [tseslint.configs.recommended] },
  {
    files: ["{src,server,scripts}/**/*.{ts,tsx}"],
    ignores: tests,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": ["error", { zones }],
      // It would load the module for nothing, and with a schema all of zod.
      "@typescript-eslint/no-import-type-side-effects": "error",
      "@typescript-eslint/switch-exhaustiveness-check": "error",
      "@typescript-eslint/no-misused-promises": ["error", { checksVoidReturn: { attributes: false } }],
    },
  },
  { files: ["src/**/*.{ts,tsx}"], ignores: tests, extends: [reactHooks.configs.flat.recommended] },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: [...tests, ...notSentences],
    plugins: { lingui },
    rules: {
      "lingui/no-unlocalized-strings": [
        "error",
        {
          ignore: ["^(?![A-Z])\\S+$", "^[A-Z0-9_-]+$", "^[^A-Za-z]*$", svgPath, cameraCancelled],
          ignoreNames: ["className", "d", "viewBox", "font", "FONT_NAME", "CONTROLS"],
          // An Error's message is for developers. A patient sees what `describeFailure` says.
          ignoreFunctions: ["Error", "matchMedia", "deferred", "screen"],
          useTsTypes: true,
        },
      ],
    },
  },
  {
    files: ["src/pages/**"],
    rules: {
      "no-restricted-imports": forbidPackages(
        "Pages use the subjects' folders in src/data.",
        "dexie*",
        "axios",
        "@capacitor/*",
      ),
    },
  },
  {
    files: ["src/data/schema/**", "server/**"],
    ignores: tests,
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "z", property: "array", message: "Use `list`, which is bounded." },
      ],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", "server/**/*.ts"],
    ignores: tests,
    rules: { "no-restricted-syntax": ["error", earlyMessage] },
  },
  {
    files: ["src/data/**/*.tsx"],
    rules: { "no-restricted-syntax": ["error", { selector: "Program", message: "src/data holds no JSX." }] },
  },
  {
    files: pure,
    ignores: tests,
    rules: {
      "no-restricted-imports": forbidPackages(
        "Rules, readers and schemas are pure.",
        "react*",
        "dexie*",
        "axios",
        "@capacitor/*",
        "@ionic/*",
      ),
      "no-restricted-syntax": [
        "error",
        earlyMessage,
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "The current time is an argument.",
        },
      ],
    },
  },
);
