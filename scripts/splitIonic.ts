import type { Plugin } from "vite";

/** Files that use only such Ionic components as share no React context with the rest. */
const IONIC_COPIES = {
  welcome: /pages\/parts\/forms\/Fields\.tsx$/,
  near: /pages\/parts\/\w+\/(LongField|Choices|Tick|Modal)\.tsx$/,
  alert: /pages\/parts\/feedback\/Alert\.tsx$/,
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
