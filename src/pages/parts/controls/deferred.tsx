import { useEffect, useState, type JSXElementConstructor } from "react";
import { awaited, inLull } from "../../../data/background";

/**
 * Gives the components of a file that stays out of the first load, and is fetched in a lull after it. Unlike React's
 * `lazy`, they render at once if the code is there, without the pause that Suspense adds.
 */
export function deferred<File extends object>(load: () => Promise<File>) {
  let preloaded: File | undefined;
  const preload = async () => (preloaded = await load());
  // If this fails, a component tries again when it is needed, and reports the failure then.
  inLull(preload);

  return <Name extends keyof File>(name: Name) =>
    function Deferred(props: object) {
      const [{ file, error }, setState] = useState<{ file?: File; error?: Error }>({ file: preloaded });
      useEffect(() => {
        if (file) return;
        awaited(preload()).then(
          (loaded) => setState({ file: loaded }),
          (failure: Error) => setState({ error: failure }),
        );
      }, [file]);
      if (error) throw error;
      const Loaded = file?.[name] as JSXElementConstructor<object> | undefined;
      return Loaded ? <Loaded {...props} /> : null;
    } as File[Name];
}
