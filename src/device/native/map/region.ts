import { getBounds, getBoundsOfDistance } from 'geolib';
import { useState } from 'react';
import type { Region } from 'react-native-maps';

import type { Coordinates } from '../../sensors';
import type { MapViewProps } from '../../views';

type MapContent = Pick<MapViewProps, 'markers' | 'lines' | 'circle' | 'defaultCenter'>;

const WORLD_REGION: Region = {
  latitude: 20,
  longitude: 0,
  latitudeDelta: 120,
  longitudeDelta: 120,
};
/** About 130 m, so that a single marker is shown with its surroundings. */
const MIN_DELTA_DEGREES = 0.0012;
const EMPTY_DELTA_DEGREES = 0.005;
const PADDING_FACTOR = 1.4;

export function toLatLng({ lat, lng }: Coordinates): { latitude: number; longitude: number } {
  return { latitude: lat, longitude: lng };
}

export function fitRegion({ markers, lines = [], circle, defaultCenter }: MapContent): Region {
  const points = [
    ...[...markers, ...lines.flatMap((line) => line.points)].map(toLatLng),
    ...(circle ? getBoundsOfDistance(toLatLng(circle), circle.radiusM) : []),
  ];
  if (points.length === 0) {
    if (!defaultCenter) return WORLD_REGION;
    return {
      ...toLatLng(defaultCenter),
      latitudeDelta: EMPTY_DELTA_DEGREES,
      longitudeDelta: EMPTY_DELTA_DEGREES,
    };
  }
  const { minLat, maxLat, minLng, maxLng } = getBounds(points);
  return {
    latitude: (minLat + maxLat) / 2,
    longitude: (minLng + maxLng) / 2,
    latitudeDelta: Math.max((maxLat - minLat) * PADDING_FACTOR, MIN_DELTA_DEGREES),
    longitudeDelta: Math.max((maxLng - minLng) * PADDING_FACTOR, MIN_DELTA_DEGREES),
  };
}

interface FittedRegion {
  region: Region;
  /** Keeps `region` through the next change of content. Call it when a tap causes that change. */
  skipNextFit(): void;
}

/** `region` keeps its identity until the bounds of `content` change. */
export function useFittedRegion(content: MapContent): FittedRegion {
  const fittedRegion = fitRegion(content);
  const boundsKey = JSON.stringify(fittedRegion);
  const [state, setState] = useState({ boundsKey, region: fittedRegion, isFitSkipped: false });
  if (state.boundsKey !== boundsKey) {
    const region = state.isFitSkipped ? state.region : fittedRegion;
    setState({ boundsKey, region, isFitSkipped: false });
  }
  return {
    region: state.region,
    skipNextFit: () => setState((current) => ({ ...current, isFitSkipped: true })),
  };
}
