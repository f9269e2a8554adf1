import { defineConfig } from "vite";
import { messages, readCatalogue } from "../../scripts/catalogue.ts";
import appConfig from "../../vite.config.ts";
import { padMessage } from "./pseudoLanguage.ts";

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

const padded = () => mapValues(readCatalogue(), (language) => mapValues(language, padMessage));

/** The app as it is built, with every message padded. */
export default defineConfig((env) => {
  const config = appConfig(env);
  return { ...config, plugins: config.plugins.map((one) => (one.name === "messages" ? messages(padded) : one)) };
});
