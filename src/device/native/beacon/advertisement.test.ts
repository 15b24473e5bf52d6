import { listAdvertisedUuids } from './advertisement';

const UUID = 'f7826da6-4fa2-4e98-8024-bc5b71e0893e';
const UUID_HEX = UUID.replaceAll('-', '');
const EDDYSTONE_SERVICE = '0000feaa-0000-1000-8000-00805f9b34fb';

function encodeHex(hex) {
  return Buffer.from(hex, 'hex').toString('base64');
}

function listUuids(fields) {
  return listAdvertisedUuids({
    serviceUUIDs: null,
    serviceData: null,
    manufacturerData: null,
    ...fields,
  });
}

test('a service UUID is lowercased', () => {
  expect(listUuids({ serviceUUIDs: [UUID.toUpperCase()] })).toEqual([UUID]);
});

test('an Eddystone-UID frame yields its namespace and instance', () => {
  const serviceData = { [EDDYSTONE_SERVICE]: encodeHex(`00e7${UUID_HEX}0000`) };
  expect(listUuids({ serviceData })).toEqual([UUID]);
});

test('an Eddystone-URL frame yields nothing', () => {
  const serviceData = { [EDDYSTONE_SERVICE]: encodeHex(`10e7${UUID_HEX}`) };
  expect(listUuids({ serviceData })).toEqual([]);
});

test('an iBeacon frame yields its proximity UUID', () => {
  expect(listUuids({ manufacturerData: encodeHex(`4c000215${UUID_HEX}00010002c5`) })).toEqual([
    UUID,
  ]);
});

test('a truncated iBeacon frame yields nothing', () => {
  expect(listUuids({ manufacturerData: encodeHex('4c000215f7826da6') })).toEqual([]);
});
