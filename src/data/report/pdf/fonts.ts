import { toBase64 } from "@exodus/bytes/base64.js";
import regularUrl from "@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf?url";
import boldUrl from "@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf?url";
import type { Fonts } from "./writer";

async function fetchFont(url: string) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The PDF's typeface could not be loaded (status ${response.status}).`);
  return toBase64(new Uint8Array(await response.arrayBuffer()));
}

let loading: Promise<Fonts> | undefined;

/** Fetches once. A failure is forgotten, so that the next tap tries again. */
export function loadFonts() {
  loading ??= Promise.all([fetchFont(regularUrl), fetchFont(boldUrl)]).then(
    ([normal, bold]) => ({ normal, bold }),
    (error: unknown) => {
      loading = undefined;
      throw error;
    },
  );
  return loading;
}
