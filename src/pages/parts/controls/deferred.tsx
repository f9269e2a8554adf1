import { useEffect, useState, type JSXElementConstructor } from "react";
import { prefetch } from "../../../data/idle";

/**
 * A component that stays out of the first load, and is prefetched after it. Unlike React's `lazy`, it renders as soon as
 * its code is there, without the pause that Suspense adds.
 */
export function deferred<File, Name extends keyof File>(importFile: () => Promise<File>, name: Name) {
  let loaded: JSXElementConstructor<object> | undefined;
  const load = async () => (loaded = (await importFile())[name] as JSXElementConstructor<object>);
  prefetch(load);

  return function Deferred(props: object) {
    const [{ Loaded, error }, setState] = useState<{ Loaded?: typeof loaded; error?: Error }>({ Loaded: loaded });
    useEffect(() => {
      if (Loaded) return;
      load().then(
        (component) => setState({ Loaded: component }),
        (failure: Error) => setState({ error: failure }),
      );
    }, [Loaded]);
    if (error) throw error;
    return Loaded ? <Loaded {...props} /> : null;
  } as File[Name];
}
