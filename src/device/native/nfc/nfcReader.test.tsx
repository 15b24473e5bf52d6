import { Platform } from 'react-native';
import manager, { NfcError } from 'react-native-nfc-manager';

import { nfcReader } from './nfcReader';

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: {},
  NfcAdapter: {
    FLAG_READER_NFC_A: 1,
    FLAG_READER_NFC_B: 2,
    FLAG_READER_NFC_F: 4,
    FLAG_READER_NFC_V: 8,
  },
  NfcError: jest.requireActual('react-native-nfc-manager/dist/src/NfcError'),
  NfcEvents: { DiscoverTag: 'NfcManagerDiscoverTag' },
  NfcTech: { Ndef: 'Ndef' },
}));

let controller;

function createPendingMock() {
  return jest.fn(() => new Promise(() => {}));
}

function readTag() {
  return nfcReader.readTag(controller.signal).catch((error) => error.reason);
}

async function startContinuousRead() {
  const tagIds = [];
  const outcome = nfcReader
    .readTagsContinuously((tagId) => tagIds.push(tagId), controller.signal)
    .catch((error) => error.reason);
  await jest.advanceTimersByTimeAsync(0);
  return { tagIds, outcome };
}

beforeEach(() => {
  jest.useFakeTimers();
  controller = new AbortController();
  Object.assign(manager, {
    isSupported: jest.fn().mockResolvedValue(true),
    isEnabled: jest.fn().mockResolvedValue(true),
    start: jest.fn(),
    setEventListener: jest.fn(),
    registerTagEvent: jest.fn().mockResolvedValue(),
    unregisterTagEvent: jest.fn().mockResolvedValue(),
    requestTechnology: createPendingMock(),
    restartTechnologyRequestIOS: createPendingMock(),
    getTag: jest.fn(),
    cancelTechnologyRequest: jest.fn(),
  });
});

test('a phone without NFC is unsupported', async () => {
  manager.isSupported.mockResolvedValue(false);
  expect(await readTag()).toBe('unsupported');
});

test('aborting cancels the read and closes the session', async () => {
  const { outcome } = await startContinuousRead();
  controller.abort();
  expect(await outcome).toBe('cancelled');
  const closeSession =
    Platform.OS === 'ios' ? manager.cancelTechnologyRequest : manager.unregisterTagEvent;
  expect(closeSession).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  async function discoverTag(tag) {
    await jest.advanceTimersByTimeAsync(0);
    manager.setEventListener.mock.lastCall[1](tag);
  }

  test('NFC that is switched off is disabled', async () => {
    manager.isEnabled.mockResolvedValue(false);
    expect(await nfcReader.getAvailability()).toBe('disabled');
  });

  test('reader mode polls for every tag type', async () => {
    await startContinuousRead();
    expect(manager.registerTagEvent).toHaveBeenCalledWith({
      isReaderModeEnabled: true,
      readerModeFlags: 0b1111,
    });
  });

  test.each([
    ['android.nfc.tech.NfcA', '04A1B2C3', '04A1B2C3'],
    ['android.nfc.tech.NfcV', '78563412500104E0', 'E004015012345678'],
  ])('a tag of type %s with id %s reads as %s', async (techType, id, expected) => {
    const outcome = readTag();
    await discoverTag({ id, techTypes: [techType] });
    expect(await outcome).toBe(expected);
  });
}

if (Platform.OS === 'ios') {
  test('a read polls again after a tag without an id', async () => {
    manager.requestTechnology.mockResolvedValue('Ndef');
    manager.restartTechnologyRequestIOS.mockResolvedValueOnce('Ndef');
    manager.getTag.mockResolvedValueOnce({}).mockResolvedValueOnce({ id: '04A1' });
    expect(await readTag()).toBe('04A1');
  });

  test.each([
    ['UserCancel', 'cancelled'],
    ['Timeout', 'timeout'],
    ['Unexpected', 'failed'],
  ])('the error %s ends a single read as %s', async (errorName, expected) => {
    manager.requestTechnology.mockRejectedValue(new NfcError[errorName]());
    expect(await readTag()).toBe(expected);
  });

  test('a continuous read resumes after the session times out', async () => {
    manager.requestTechnology
      .mockResolvedValueOnce('Ndef')
      .mockRejectedValueOnce(new NfcError.SystemBusy())
      .mockResolvedValueOnce('Ndef');
    manager.restartTechnologyRequestIOS.mockRejectedValueOnce(new NfcError.Timeout());
    manager.getTag.mockResolvedValueOnce({ id: '04A1' }).mockResolvedValueOnce({ id: '04B2' });
    const { tagIds } = await startContinuousRead();
    await jest.advanceTimersByTimeAsync(2_000);
    expect(tagIds).toEqual(['04A1', '04B2']);
  });

  test('an aborted read does not resume', async () => {
    manager.requestTechnology.mockRejectedValueOnce(new NfcError.Timeout());
    await startContinuousRead();
    controller.abort();
    await jest.advanceTimersByTimeAsync(2_000);
    expect(manager.requestTechnology).toHaveBeenCalledTimes(1);
  });
}
