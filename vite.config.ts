import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";
import { compression } from "vite-plugin-compression2";
import { VitePWA } from "vite-plugin-pwa";
import manifest from "./package.json" with { type: "json" };
import { messages } from "./scripts/catalogue.ts";
import { compileEagerly } from "./scripts/compileEagerly.ts";
import { folderDigest } from "./scripts/folderDigest.ts";
import { joinScreens } from "./scripts/joinScreens.ts";
import { precompute } from "./scripts/precompute.ts";
import { sourceMapsAside } from "./scripts/sourceMaps.ts";
import { splitIonic } from "./scripts/splitIonic.ts";
import { POLICY_MARK } from "./server/http/policyMark.ts";
import { LEGAL_PATHS } from "./src/data/schema/legalPaths.ts";

/** What the server answers itself. Every other path is a screen of the app. */
const SERVER_PATHS = `^(/api/|(${Object.values(LEGAL_PATHS).join("|")})(\\?|$))`;

/** `--mode phone` builds for Capacitor, whose files are on the phone already and need no cache or compression. */
export default defineConfig(({ mode }) => ({
  define: {
    "import.meta.env.VITE_APP_VERSION": JSON.stringify(manifest.version),
    "import.meta.env.VITE_RULES_DIGEST": JSON.stringify(
      ["src/data", "messages/en", "messages/de"]
        .map((folder) => folderDigest(`${import.meta.dirname}/${folder}`))
        .join(""),
    ),
  },
  // Ionic has this component already. Ionicons' own would bring a second copy of their runtime into the first load.
  resolve: { alias: { "ionicons/components/ion-icon.js": "@ionic/core/components/ion-icon.js" } },
  server: { proxy: { [SERVER_PATHS]: "http://127.0.0.1:3000" } },
  build: {
    outDir: mode === "phone" ? "dist/phone" : "dist/web",
    chunkSizeWarningLimit: 1000,
    // A style sheet that arrives later has the whole page styled again.
    cssCodeSplit: false,
    rolldownOptions: {
      preserveEntrySignatures: "allow-extension",
      checks: { bundlerTimings: false },
      // jsPDF would load these to draw HTML and SVG, which the report does not use.
      external: ["html2canvas", "canvg", "dompurify"],
      // Ionic does not declare its components free of side effects, so without this all of them are bundled.
      treeshake: {
        manualPureFunctions: ["createReactComponent", "createForwardRef"],
        moduleSideEffects: [{ test: /@ionic[\\/]core[\\/]components[\\/]/, sideEffects: false }],
      },
    },
  },
  plugins: [
    react(),
    messages(),
    precompute,
    splitIonic,
    joinScreens,
    compileEagerly,
    sourceMapsAside,
    VitePWA({
      disable: mode === "phone",
      injectRegister: "script-defer",
      manifest: {
        name: "Migraine Nutrition Therapy",
        short_name: "Migraine Diet",
        description: manifest.description,
        lang: "en",
        ...{
          name_localized: { de: "Migräne-Ernährungstherapie" },
          short_name_localized: { de: "Migräne-Kost" },
          description_localized: {
            de: "Blutzuckertest, persönliche Ernährung und Kopfschmerzkalender bei Migräne, mit PDF für die Arztpraxis.",
          },
        },
        theme_color: "#11161c",
        background_color: "#11161c",
        icons: [
          { src: "icon-192.png", sizes: "192x192", type: "image/png" },
          { src: "icon-512.png", sizes: "512x512", type: "image/png" },
          { src: "icon-maskable-512.png", sizes: "512x512", type: "image/png", purpose: "maskable" },
        ],
      },
      // A new version takes over at the next start, never under a form that is being filled in.
      workbox: {
        globPatterns: ["**/*.{js,css,html,svg,ttf}"],
        navigateFallbackDenylist: [new RegExp(SERVER_PATHS)],
        manifestTransforms: [
          (entries) => ({
            manifest: entries.map((entry) =>
              entry.url === "index.html" ? { ...entry, revision: entry.revision + POLICY_MARK } : entry,
            ),
          }),
        ],
        clientsClaim: true,
        sourcemap: false,
        importScripts: ["openFromReminder.js"],
      },
    }),
    mode !== "phone" && compression({ include: /\.(js|css|ttf)$/ }),
  ],
}));
