import { createContext, useContext, useSyncExternalStore } from 'react';

export const LayersContext = createContext(null);

/** `open(Component, props)` shows a sheet, dialog or drawer, and hands it a `close` prop. */
export const useLayers = () => useContext(LayersContext);

export function useOpenLayers() {
  const layers = useLayers();
  return useSyncExternalStore(layers.subscribe, layers.get);
}
