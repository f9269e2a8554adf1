import { useEffect, useState, type ComponentType } from "react";
import { awaited, lull } from "../../../data/background";

/** One at a time, in the order of their declaration, so that a tap never waits behind more than one. */
let preloading: Promise<unknown> = Promise.resolve();

/**
 * A component whose code stays out of the first load and is fetched in a lull after it. Unlike React's `lazy`, it renders
 * at once if the code is there, without the pause that Suspense adds.
 */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let preloaded: ComponentType<Props> | undefined;
  const preload = async () => (preloaded = await load());
  // If this fails, the component tries again when it is needed, and reports the failure then.
  preloading = preloading
    .then(() => lull())
    .then(preload)
    .catch(() => undefined);

  return function Deferred(props: Props) {
    const [{ Loaded, error }, setState] = useState<{ Loaded?: ComponentType<Props>; error?: Error }>({
      Loaded: preloaded,
    });
    useEffect(() => {
      if (Loaded) return;
      awaited(preload()).then(
        (component) => setState({ Loaded: component }),
        (failure: Error) => setState({ error: failure }),
      );
    }, [Loaded]);
    if (error) throw error;
    return Loaded ? <Loaded {...props} /> : null;
  };
}
