import { createFakeDevice } from './device';

const { signal } = new AbortController();

test('a tag that was presented before the read is delivered, normalized', async () => {
  const { adapters, controls } = createFakeDevice();
  controls.presentTag('04:a1:b2');
  expect(await adapters.nfcReader.readTag(signal)).toBe('04A1B2');
});

test('a denied sensor rejects', async () => {
  const { adapters, controls } = createFakeDevice();
  controls.setAvailability('location', 'denied');
  await expect(adapters.location.getCurrentFix()).rejects.toMatchObject({ reason: 'denied' });
});

test('airplane mode fails requests', async () => {
  const { controls, network } = createFakeDevice({ fetch: jest.fn() });
  controls.setAirplaneMode(true);
  await expect(network.fetch(new Request('https://api.test'))).rejects.toThrow('offline');
});

test('airplane mode closes open sockets', () => {
  const socket = { close: jest.fn(), addEventListener: jest.fn() };
  const { controls, network } = createFakeDevice({ createWebSocket: () => socket });
  network.createWebSocket('wss://api.test');
  controls.setAirplaneMode(true);
  expect(socket.close).toHaveBeenCalledTimes(1);
});

test('a presented file can be picked, persisted and opened', async () => {
  const { adapters, controls } = createFakeDevice();
  controls.presentFile(new File(['%PDF'], 'rules.pdf', { type: 'application/pdf' }));
  const pickedFile = await adapters.filePicker.pickDocument(['application/pdf']);
  const blob = await adapters.fileStore.openFile(await adapters.fileStore.persistFile(pickedFile));
  expect(await blob.text()).toBe('%PDF');
});
