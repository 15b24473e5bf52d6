import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePanelConfig } from './context';
import { Section } from './Section';

const SENSORS = [
  { sensor: 'location', label: 'Location' },
  { sensor: 'qrScanner', label: 'Camera' },
  { sensor: 'nfcReader', label: 'NFC' },
  { sensor: 'beaconScanner', label: 'Bluetooth' },
] as const;

export function PermissionSection(): ReactElement {
  const { controls } = usePanelConfig().device;
  const availability = useStore(controls.store, (state) => state.availability);

  return (
    <Section title="Permissions">
      {SENSORS.map(({ sensor, label }) => (
        <label key={sensor} className="row">
          <span>Allow {label}</span>
          <input
            type="checkbox"
            checked={availability[sensor] === 'available'}
            onChange={({ target }) =>
              controls.setAvailability(sensor, target.checked ? 'available' : 'denied')
            }
          />
        </label>
      ))}
    </Section>
  );
}
