import { act, renderHook } from '@testing-library/react-native';

import { fitRegion, useFittedRegion } from './region';

function createContent(lat) {
  return { markers: [{ id: '1', title: 'Gate', variant: 'pin', lat, lng: 0 }] };
}

test('the region spans a circle with padding', () => {
  const region = fitRegion({ markers: [], circle: { lat: 0, lng: 0, radiusM: 1113.2 } });
  expect(region.latitudeDelta).toBeCloseTo(0.028, 4);
});

test('an empty map is centered on defaultCenter', () => {
  const region = fitRegion({ markers: [], defaultCenter: { lat: 10, lng: 20 } });
  expect(region).toMatchObject({ latitude: 10, longitude: 20 });
});

test('the region follows a marker that moves', () => {
  const { result, rerender } = renderHook(useFittedRegion, { initialProps: createContent(1) });
  rerender(createContent(2));
  expect(result.current.region.latitude).toBe(2);
});

test('the region stays when a tap moves the marker', () => {
  const { result, rerender } = renderHook(useFittedRegion, { initialProps: createContent(1) });
  act(() => result.current.skipNextFit());
  rerender(createContent(2));
  expect(result.current.region.latitude).toBe(1);
});
