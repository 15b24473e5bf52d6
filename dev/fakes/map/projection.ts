import type { Region } from 'react-native-maps';

import type { Coordinates } from '@/device';

const METERS_PER_DEGREE = 111_320;

export interface Size {
  width: number;
  height: number;
}

interface Pixel {
  x: number;
  y: number;
}

export interface Projection {
  pixelsPerMeter: number;
  toPixel(coordinates: Coordinates): Pixel;
  toCoordinates(pixel: Pixel): Coordinates;
}

/** An equirectangular projection that shows all of `region` in a view of the given size. */
export function createProjection(region: Region, { width, height }: Size): Projection {
  const lngRatio = Math.cos((region.latitude * Math.PI) / 180);
  const pixelsPerLat = Math.min(
    height / region.latitudeDelta,
    width / (region.longitudeDelta * lngRatio),
  );
  const pixelsPerLng = pixelsPerLat * lngRatio;
  return {
    pixelsPerMeter: pixelsPerLat / METERS_PER_DEGREE,
    toPixel: ({ lat, lng }) => ({
      x: width / 2 + (lng - region.longitude) * pixelsPerLng,
      y: height / 2 - (lat - region.latitude) * pixelsPerLat,
    }),
    toCoordinates: ({ x, y }) => ({
      lat: region.latitude - (y - height / 2) / pixelsPerLat,
      lng: region.longitude + (x - width / 2) / pixelsPerLng,
    }),
  };
}
