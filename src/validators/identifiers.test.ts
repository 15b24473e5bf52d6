import { beaconUuidField, tagIdField } from './identifiers';

const BEACON_UUID = 'f7826da6-4fa2-4e98-8024-bc5b71e0893e';

test.each(['04:a2:3b:91', '04 A2 3B 91', '04-a2-3B-91'])('tag id %p is normalized', (text) => {
  expect(tagIdField.parse(text)).toBe('04A23B91');
});

test.each(['', '04A23B', '04A23B911', '04A23B9G', 'AB'.repeat(11)])(
  'tag id %p is refused',
  (text) => {
    expect(tagIdField.safeParse(text).success).toBe(false);
  },
);

test.each([BEACON_UUID.toUpperCase(), BEACON_UUID.replaceAll('-', '')])(
  'beacon UUID %p is normalized',
  (text) => {
    expect(beaconUuidField.parse(text)).toBe(BEACON_UUID);
  },
);

test('a truncated beacon UUID is refused', () => {
  expect(beaconUuidField.safeParse(BEACON_UUID.slice(1)).success).toBe(false);
});
