import { readCatalogue } from "./catalogue";
import { mismatches } from "./translations";

const { en: originals, ...others } = readCatalogue();
for (const [language, translations] of Object.entries(others)) {
  for (const fault of mismatches(originals!, translations)) {
    console.error(`messages/${language}: ${fault}`);
    process.exitCode = 1;
  }
}
