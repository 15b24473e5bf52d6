import { computeDestinationPoint } from 'geolib';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Coordinates } from '@/device';

import { usePanelConfig } from './context';
import { useSignals } from './devServer';
import { Section } from './Section';

const OFFSET_M = 240;
const NORTH_BEARING = 0;

function getOffsetPosition(origin: Coordinates): Coordinates {
  const { latitude, longitude } = computeDestinationPoint(origin, OFFSET_M, NORTH_BEARING);
  return { lat: latitude, lng: longitude };
}

export function PositionSection(): ReactElement {
  const { controls } = usePanelConfig().device;
  const position = useStore(controls.store, (state) => state.position);
  const signals = useSignals();

  return (
    <Section title="GPS position">
      <small>
        Now at {position.lat.toFixed(5)}, {position.lng.toFixed(5)}
      </small>
      {signals.data?.map(({ name, kind, lat, lng }, index) => {
        if (lat === null || lng === null) return null;
        return (
          <div key={index} className="row">
            <span>{name}</span>
            {kind === 'point' && (
              <button
                aria-label={`Move ${OFFSET_M} m away from ${name}`}
                onClick={() => controls.setPosition(getOffsetPosition({ lat, lng }))}
              >
                {OFFSET_M} m away
              </button>
            )}
            <button
              aria-label={`Move to ${name}`}
              aria-pressed={position.lat === lat && position.lng === lng}
              onClick={() => controls.setPosition({ lat, lng })}
            >
              Here
            </button>
          </div>
        );
      })}
    </Section>
  );
}
