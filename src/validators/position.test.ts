import * as fc from 'fast-check';

import {
  EMPTY_POSITION,
  optionalPositionField,
  positionField,
  splitPositionPair,
  toPositionText,
} from './position';

test('coordinates accept either decimal mark and a minus sign', () => {
  expect(positionField.parse({ lat: '-33,86', lng: '151.2' })).toEqual({ lat: -33.86, lng: 151.2 });
});

test.each([
  ['91', '0'],
  ['0', '-181'],
  ['52.5', ''],
  ['north', '13'],
])('lat=%p and lng=%p are refused', (lat, lng) => {
  expect(optionalPositionField.safeParse({ lat, lng }).success).toBe(false);
});

test('an empty optional position is null', () => {
  expect(optionalPositionField.parse(EMPTY_POSITION)).toBeNull();
});

test('an empty required position says how to choose one', () => {
  expect(positionField.safeParse(EMPTY_POSITION).error.issues).toMatchObject([
    { path: [], message: 'Tap the map, use your location or type the coordinates.' },
  ]);
});

test.each([
  ['52.53, 13.37', { lat: '52.53', lng: '13.37' }],
  ['52.53,-13.37', { lat: '52.53', lng: '-13.37' }],
  ['-52,53, 13,37', { lat: '-52,53', lng: '13,37' }],
  [' 52,53; 13,37 ', { lat: '52,53', lng: '13,37' }],
  ['52,53', null],
  ['52.53,', null],
])('splitting %p gives %p', (text, expected) => {
  expect(splitPositionPair(text)).toEqual(expected);
});

test('any position from the map survives formatting to within 0.00001 degrees', () => {
  const buildDegrees = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(buildDegrees(90), buildDegrees(180), (lat, lng) => {
      const parsed = positionField.parse(toPositionText({ lat, lng }));
      expect(parsed).toEqual({ lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) });
    }),
    { seed: 1 },
  );
});
