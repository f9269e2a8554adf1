import { runnerImport, type Plugin } from "vite";

/**
 * A file named `*.precomputed.ts` exports plain data that follows from the source alone. The build runs it once and ships
 * the result, which a phone reads several times as fast as it would work it out.
 */
export const precompute: Plugin = {
  name: "precompute",
  apply: "build",
  load: {
    filter: { id: /\.precomputed\.ts$/ },
    async handler(id) {
      const { module } = await runnerImport<object>(id, { configFile: false });
      return Object.entries(module)
        .map(([name, data]) => `export const ${name} = JSON.parse(${JSON.stringify(JSON.stringify(data))});`)
        .join("\n");
    },
  },
};
