import { createContext, useContext } from 'react';

import type { FakeDevice } from '../fakes/device';

export interface PanelConfig {
  apiUrl: string;
  devServerUrl: string | undefined;
  device: FakeDevice;
}

export const PanelContext = createContext<PanelConfig | null>(null);

export function usePanelConfig(): PanelConfig {
  const config = useContext(PanelContext);
  if (!config) throw new Error('usePanelConfig requires a PanelContext provider');
  return config;
}
