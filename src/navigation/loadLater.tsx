import { createElement, useEffect, type ComponentType } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { create } from "zustand";

import type * as laterScreens from "./laterScreens";

type Later = typeof laterScreens;

const useLater = create<{ loaded: Later | null }>(() => ({ loaded: null }));

/** Stands for a component until it has loaded. `React.lazy` would hold each one back 300 ms. */
export function later<Props extends object>(pick: (loaded: Later) => ComponentType<Props>) {
  return function LaterComponent(props: Props) {
    const loaded = useLater((state) => state.loaded);
    return loaded && createElement(pick(loaded), props);
  };
}

/** Loads the rest of the app once the first screen is painted, and keeps house from then on. */
export function useLoadLater() {
  const { showBoundary } = useErrorBoundary();
  const loaded = useLater((state) => state.loaded);

  useEffect(() => {
    const load = () =>
      import("./laterScreens").then((all) => useLater.setState({ loaded: all }), showBoundary);
    const frame = requestAnimationFrame(() => setTimeout(load));
    return () => cancelAnimationFrame(frame);
  }, [showBoundary]);

  useEffect(() => loaded?.startHousekeeping(), [loaded]);
}
