import { readFileSync } from "node:fs";

/**
 * What release 0.1.0 left in Chromium on day 15 of a test, with a report and unsent entries, and its own JSON export of
 * that. Never edit the file: every later release must open it.
 */
export const VERSION_1 = JSON.parse(readFileSync(new URL("version1.json", import.meta.url), "utf8"));

/** It uses nothing from outside itself, so that it can also run in a page. */
export function putDatabase({ name, version, stores }) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open(name, version);
    opening.onupgradeneeded = () => {
      for (const [storeName, { keyPath, indexes, rows, keys }] of Object.entries(stores)) {
        const store = opening.result.createObjectStore(storeName, { keyPath });
        for (const [indexName, indexPath] of indexes) store.createIndex(indexName, indexPath);
        rows.forEach((row, index) => store.put(row, keys?.[index]));
      }
    };
    opening.onsuccess = () => resolve(opening.result.close());
    opening.onerror = () => reject(opening.error);
  });
}
