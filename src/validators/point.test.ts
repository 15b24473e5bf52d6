import { buildPointSchema, NEW_POINT_VALUES } from './point';

function parsePoint(overrides) {
  const values = { ...NEW_POINT_VALUES, name: 'North Gate', ...overrides };
  return buildPointSchema(values.methods).safeParse(values);
}

test.each([
  [[], 'methods'],
  [['gps'], 'position'],
  [['nfc'], 'nfcTagId'],
  [['bluetooth'], 'beaconUuid'],
])('methods=%p require %s', (methods, field) => {
  expect(parsePoint({ methods }).error.issues[0].path).toEqual([field]);
});

test('the fields of a method that is off are neither checked nor sent', () => {
  expect(parsePoint({ nfcTagId: 'invalid' }).data).toEqual({ name: 'North Gate', methods: ['qr'] });
});

test('a radius under 10 m is refused', () => {
  const result = parsePoint({ methods: ['gps'], position: { lat: '1', lng: '2' }, radiusM: '9' });
  expect(result.error.issues).toMatchObject([{ path: ['radiusM'] }]);
});
