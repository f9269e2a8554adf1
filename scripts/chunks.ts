// Which file each module is shipped in. Each request takes a slow phone milliseconds, and left alone the bundler
// makes a small file of whatever two later imports share.
import { fileURLToPath } from "node:url";
import { normalizePath, type Plugin, type Rolldown } from "vite";

/** Files that use only such Ionic components as share no React context with the rest. */
const IONIC_COPIES = {
  welcome: /pages\/parts\/forms\/Fields\.tsx$/,
  near: /pages\/parts\/\w+\/(LongField|Choices|Tick|Modal)\.tsx$/,
  alert: /pages\/parts\/shell\/Alert\.tsx$/,
};

/**
 * Ionic's React package is one module, so every component that any screen uses would be in the first load. Each of these
 * sets of files gets a copy of it, which is shaken down to what they import and is loaded with them.
 */
export const splitIonic: Plugin = {
  name: "split-ionic",
  apply: "build",
  enforce: "pre",
  async resolveId(source, importer) {
    const [copy] = Object.entries(IONIC_COPIES).find(([, files]) => files.test(importer ?? "")) ?? [];
    return copy && source === "@ionic/react" ? `${(await this.resolve(source, importer))!.id}?${copy}` : null;
  },
};

type Graph = Rolldown.ChunkingContext;

/** Before tree-shaking, each copy of Ionic's package imports all components. Only those that its users name count. */
function importsOf(id: string, graph: Graph) {
  const { importedIds, importers } = graph.getModuleInfo(id)!;
  if (!id.includes("/@ionic/react/")) return importedIds;
  const named = importers.flatMap((user) => graph.getModuleInfo(user)?.code?.match(/\bIon[A-Z]\w+/g) ?? []);
  // IonTabs defines this one itself.
  const used = new Set(["IonTab", ...named].map((name) => name.toLowerCase()));
  return importedIds.filter((next) => {
    const component = /@ionic\/core\/components\/(ion-[\w-]+)\.js$/.exec(next)?.[1];
    return !component || used.has(component.replaceAll("-", ""));
  });
}

function loadedWith(graph: Graph, entries: string[]) {
  const ids = new Set(entries);
  for (const id of ids) for (const next of importsOf(id, graph)) ids.add(next);
  return ids;
}

/** A module goes into the first file that needs it. What none needs here is left to the bundler. */
function filesOf(graph: Graph) {
  const from = (path: string) =>
    loadedWith(graph, [normalizePath(fileURLToPath(new URL(`../${path}`, import.meta.url)))]);
  const home = from("src/SignedIn.tsx");
  const welcome = from("src/pages/Welcome/WelcomePage.tsx");
  const start = new Set([...from("index.html"), ...[...home].filter((id) => welcome.has(id))]);
  const helpersOfIonApp = [...start]
    .filter((id) => id.endsWith("/ion-app.js"))
    .flatMap((id) => graph.getModuleInfo(id)!.dynamicallyImportedIds);
  return [
    ["start", start],
    // Ionic fetches some of these while the app starts, and must not get a later file along with them.
    [undefined, loadedWith(graph, helpersOfIonApp)],
    ["home", home],
    ["welcome", welcome],
    ["foods", from("src/data/foodRules.ts")],
    ["near", from("src/nearScreens.ts")],
    ["lesson", from("src/pages/Lessons/LessonPage.tsx")],
    ["far", from("src/farScreens.ts")],
  ] as const;
}

export function filesByFirstUse(): Rolldown.CodeSplittingGroup {
  let files: ReturnType<typeof filesOf> | undefined;
  return {
    includeDependenciesRecursively: false,
    name: (id, graph) => (files ??= filesOf(graph)).find(([, ids]) => ids.has(id))?.[0],
  };
}
