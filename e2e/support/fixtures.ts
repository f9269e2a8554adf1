import { baseLocale } from "#language";
import { test as base, expect } from "@playwright/test";
import { startTestServer } from "../../server/testing/testServer";
import { preferredOf, setLanguage } from "../../src/data/format/locale";
import { Phone } from "./Phone";

interface Fixtures {
  /** A new phone at Welcome, on the morning of 1 March 2027. Meanwhile the test's own messages are in its language. */
  phone: Phone;
  anotherPhone: (zone?: string) => Promise<Phone>;
}

export const test = base.extend<Fixtures, { server: Awaited<ReturnType<typeof startTestServer>> }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  phone: async ({ page, timezoneId, locale }, use) => {
    const { language, region } = preferredOf([locale]);
    setLanguage(language, region);
    const phone = await Phone.switchOn(page, timezoneId);
    await use(phone);
    setLanguage(baseLocale, undefined);
    expect(phone.uncaughtErrors).toEqual([]);
  },
  anotherPhone: async ({ browser, timezoneId }, use) => {
    const contexts = [];
    await use(async (zone = timezoneId) => {
      contexts.push(await browser.newContext({ timezoneId: zone }));
      return Phone.switchOn(await contexts.at(-1).newPage(), zone);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
