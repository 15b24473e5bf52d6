import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePanelConfig } from './context';
import { Section } from './Section';

export function NetworkSection(): ReactElement {
  const { controls } = usePanelConfig().device;
  const isAirplaneMode = useStore(controls.store, (state) => state.isAirplaneMode);

  return (
    <Section title="Network">
      <label className="row">
        <span>Airplane mode</span>
        <input
          type="checkbox"
          checked={isAirplaneMode}
          onChange={(event) => controls.setAirplaneMode(event.target.checked)}
        />
      </label>
    </Section>
  );
}
