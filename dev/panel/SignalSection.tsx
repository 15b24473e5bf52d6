import { useState, type ReactElement } from 'react';

import { usePanelConfig } from './context';
import { useSignals } from './devServer';
import { Section } from './Section';

const SIGNAL_TYPES = [
  { label: 'QR', field: 'qrCode', control: 'presentQrValue' },
  { label: 'Tag', field: 'nfcTagId', control: 'presentTag' },
  { label: 'Beacon', field: 'beaconUuid', control: 'presentBeacon' },
] as const;

export function SignalSection(): ReactElement {
  const { controls } = usePanelConfig().device;
  const signals = useSignals();
  const [typedValue, setTypedValue] = useState('');

  return (
    <Section title="Present to the phone" error={signals.error}>
      <small>A value is read once, by the scan in progress or else by the next one.</small>
      <div className="row">
        <input
          aria-label="Value to present"
          placeholder="Any value"
          value={typedValue}
          onChange={(event) => setTypedValue(event.target.value)}
        />
        {SIGNAL_TYPES.map(({ label, control }) => (
          <button
            key={label}
            aria-label={`Present the typed value as ${label}`}
            disabled={typedValue === ''}
            onClick={() => controls[control](typedValue)}
          >
            {label}
          </button>
        ))}
      </div>
      {signals.data?.map((signal, index) => (
        <div key={index} className="row">
          <span>
            {signal.name}
            <small>{signal.kind}</small>
          </span>
          {SIGNAL_TYPES.map(({ label, field, control }) => {
            const value = signal[field];
            return (
              value && (
                <button
                  key={label}
                  aria-label={`Present ${label} of ${signal.name}`}
                  onClick={() => controls[control](value)}
                >
                  {label}
                </button>
              )
            );
          })}
        </div>
      ))}
    </Section>
  );
}
