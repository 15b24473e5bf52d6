/**
 * iOS presents a modal only from the topmost one, and not while another is being dismissed. Every
 * modal therefore requests a layer here, and is presented once its parent is the top layer. The
 * rule applies on every platform, so that they behave alike.
 */
import { createContext } from 'react';
import { create } from 'zustand';

/** The time that the native dismissal may take after React has unmounted a modal. */
const DISMISSAL_DELAY_MS = 100;

export interface Layer {
  id: string;
  /** Null for a modal that is not rendered inside another. */
  parentId: string | null;
  kind: 'sheet' | 'dialog';
}

/** The id of the enclosing layer. */
export const LayerContext = createContext<string | null>(null);

/** The presented layers, from bottom to top. */
export const useLayerStore = create<{ layers: Layer[] }>(() => ({ layers: [] }));

let waitingLayers: Layer[] = [];
let isDismissing = false;

export function getTopLayerId(layers: Layer[]): string | null {
  return layers.at(-1)?.id ?? null;
}

function presentNextLayer(): void {
  const { layers } = useLayerStore.getState();
  const nextLayer = waitingLayers.find((layer) => layer.parentId === getTopLayerId(layers));
  if (!nextLayer) return;
  waitingLayers = waitingLayers.filter((layer) => layer !== nextLayer);
  useLayerStore.setState({ layers: [...layers, nextLayer] });
}

export function requestLayer(layer: Layer): void {
  waitingLayers = [...waitingLayers, layer];
  if (!isDismissing) presentNextLayer();
}

/** `onDismissed` runs when another native view can be presented. */
export function releaseLayer(id: string, onDismissed?: () => void): void {
  waitingLayers = waitingLayers.filter((layer) => layer.id !== id);
  const { layers } = useLayerStore.getState();
  if (!layers.some((layer) => layer.id === id)) return;
  useLayerStore.setState({ layers: layers.filter((layer) => layer.id !== id) });

  // The flag spans this commit, in which a replacement modal may mount.
  isDismissing = true;
  void Promise.resolve().then(() => {
    isDismissing = false;
    if (waitingLayers.length > 0) setTimeout(presentNextLayer, DISMISSAL_DELAY_MS);
    if (onDismissed) setTimeout(onDismissed, DISMISSAL_DELAY_MS);
  });
}
