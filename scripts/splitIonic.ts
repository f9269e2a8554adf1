import type { Plugin } from "vite";

const IONIC = "@ionic/react";
const IMPORT = /(?<=import \{([^}]+)\} from )"@ionic\/react"/;

/** Components that Home does not show, and that share no React context with the rest. */
const COPIES = {
  welcome: ["IonInput"],
  sheets: ["IonModal", "IonTextarea", "IonCheckbox", "IonRadio", "IonRadioGroup"],
  alert: ["IonAlert"],
};

/**
 * Ionic's React package is one module, so every component that any screen uses would be in the first load. A file that
 * imports from one of the sets alone gets that set's copy of it, which is shaken down to the set and loaded with the file.
 */
export const splitIonic: Plugin = {
  name: "split-ionic",
  apply: "build",
  enforce: "pre",
  transform: {
    filter: { id: /\.tsx$/, code: IONIC },
    async handler(code) {
      const names = IMPORT.exec(code)?.[1]?.match(/\w+/g);
      const [copy] = Object.entries(COPIES).find(([, set]) => names?.every((name) => set.includes(name))) ?? [];
      if (!copy) return null;
      const { id } = (await this.resolve(IONIC))!;
      return { code: code.replace(IMPORT, JSON.stringify(`${id}?${copy}`)), map: null };
    },
  },
  async generateBundle(_options, bundle) {
    const { id } = (await this.resolve(IONIC))!;
    const shared = Object.values(bundle).flatMap((file) => (file.type === "chunk" && file.modules[id]) || []);
    const strays = Object.values(COPIES)
      .flat()
      .filter((name) => shared.some(({ renderedExports }) => renderedExports.includes(name)));
    if (strays.length > 0) {
      this.error(`${strays.join(", ")} would join the first load. A file may import from one set of ${IONIC} only.`);
    }
  },
};
