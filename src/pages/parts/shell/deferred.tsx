import { useEffect, useState, type ComponentType } from "react";

/** Long enough for the first screen to be drawn and filled. */
const PRELOAD_AFTER_MS = 1200;

/**
 * A component whose code stays out of the first load and is fetched shortly after it. Unlike React's `lazy`, it renders
 * at once if the code is there, without the pause that Suspense adds.
 */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let preloaded: ComponentType<Props> | undefined;
  const preload = async () => (preloaded = await load());
  // If this fails, the component tries again when it is needed, and reports the failure then.
  setTimeout(() => void preload().catch(() => undefined), PRELOAD_AFTER_MS);

  return function Deferred(props: Props) {
    const [{ Loaded, error }, setState] = useState<{ Loaded?: ComponentType<Props>; error?: Error }>({
      Loaded: preloaded,
    });
    useEffect(() => {
      if (Loaded) return;
      preload().then(
        (component) => setState({ Loaded: component }),
        (failure: Error) => setState({ error: failure }),
      );
    }, [Loaded]);
    if (error) throw error;
    return Loaded ? <Loaded {...props} /> : null;
  };
}
