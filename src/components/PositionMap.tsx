import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDevice, type Coordinates } from '@/device';
import { t } from '@/i18n';
import { radii } from '@/theme';

interface PositionMapProps {
  /** The accessible name of the marker. */
  label: string;
  position: Coordinates | null;
  radiusM?: number | null;
  onPress?(position: Coordinates): void;
}

/** A map of one position, with an optional circle around it. */
export function PositionMap({ label, position, radiusM, onPress }: PositionMapProps): ReactElement {
  const { MapView } = useDevice();
  return (
    <MapView
      accessibilityLabel={t('points.location.map')}
      markers={position ? [{ ...position, id: 'position', title: label, variant: 'pin' }] : []}
      circle={position && radiusM ? { ...position, radiusM } : undefined}
      onPress={onPress}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 200, borderRadius: radii.field } });
