import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import { readdirSync } from "node:fs";
import tseslint from "typescript-eslint";

const tests = ["**/*.test.ts", "**/testing/**", "e2e/**", "bench/**"];
const groundFloor = ["time", "schema"];
/** The pure folders of src/data, each with the others that it may import. */
const layers = {
  time: [],
  schema: ["time"],
  medicine: groundFloor,
  food: [...groundFloor, "medicine"],
  import: groundFloor,
  therapy: [...groundFloor, "food"],
  text: [...groundFloor, "food", "therapy"],
  forms: [...groundFloor, "food", "therapy", "text"],
  report: [...groundFloor, "medicine", "food", "therapy", "text"],
};
const pure = Object.keys(layers);
/** The folders of src/data that have effects. Each may import the pure ones, and those before it here. */
const effectful = ["device", "store", "sync", "export"];
const screens = readdirSync(new URL("src/pages", import.meta.url)).filter((name) => name !== "parts");

const forbidPackages = (message, ...group) => ["error", { patterns: [{ group, message }] }];

const zones = [
  { target: "src/data", from: "src", except: ["./data"], message: "Data never imports pages." },
  { target: "src", from: "server", message: "The app reaches the server over HTTP only." },
  {
    target: "server",
    from: "src",
    except: groundFloor.map((folder) => `./data/${folder}`),
    message: "The server shares only the calendar and the schemas with the app.",
  },
  {
    target: "src/pages",
    from: ["src/data/store", "src/data/sync", "src/data/device"],
    message: "Pages use the per-subject files in src/data.",
  },
  ...Object.entries(layers).map(([folder, below]) => ({
    target: `src/data/${folder}`,
    from: "src/data",
    except: [folder, ...below].map((allowed) => `./${allowed}`),
    message: "A pure folder imports only the pure folders below it.",
  })),
  ...effectful.map((folder, index) => ({
    target: `src/data/${folder}`,
    from: "src/data",
    except: [...pure, ...effectful.slice(0, index + 1)].map((allowed) => `./${allowed}`),
    message: `Imports run down the order ${effectful.join(", ")}, and never to a per-subject file.`,
  })),
  ...["ui", "shell", "forms"].map((folder, index, inOrder) => ({
    target: `src/pages/parts/${folder}`,
    from: "src/pages/parts",
    except: inOrder.slice(0, index + 1).map((allowed) => `./${allowed}`),
    message: "Controls, the shell and forms import only those before them, and no subject's parts.",
  })),
  ...[...screens, "parts"].map((screen) => ({
    target: `src/pages/${screen}`,
    from: "src/pages",
    except: [...new Set([`./${screen}`, "./parts"])],
    message: "A page does not import another page. Move what they share to parts.",
  })),
];

export default defineConfig(
  globalIgnores(["dist", "android", "ios", "test-results", "playwright-report"]),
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
    files: ["src/pages/**"],
    rules: {
      "no-restricted-imports": forbidPackages(
        "Pages use the per-subject files in src/data.",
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
    files: ["src/data/**/*.tsx"],
    rules: { "no-restricted-syntax": ["error", { selector: "Program", message: "src/data holds no JSX." }] },
  },
  {
    files: pure.map((folder) => `src/data/${folder}/**`),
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
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "The current time is an argument.",
        },
      ],
    },
  },
);
