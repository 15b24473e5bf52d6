import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileStore } from './fileStore';

// jest-expo provides an in-memory implementation of expo-file-system's native module.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REQUEST = { url: 'https://api.test/files/1', headers: {}, fileName: 'rules.pdf' };

function createPickedFile() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('photo');
  return { uri: file.uri, name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: 5 };
}

async function readText(file) {
  return (await fileStore.openFile(file)).text();
}

beforeEach(async () => {
  await fileStore.clearDownloads();
  File.downloadFileAsync = jest.fn(async (_url, file) => file.write('complete'));
});

test('a persisted file outlives the picked one', async () => {
  const pickedFile = createPickedFile();
  const persistedFile = await fileStore.persistFile(pickedFile);
  await fileStore.deleteFile(pickedFile);
  expect(await readText(persistedFile)).toBe('photo');
});

test("a persisted file is found after the app's container has moved", async () => {
  const file = await fileStore.persistFile(createPickedFile());
  const uri = file.uri.replace(Paths.document.uri, 'file:///previous-container/');
  expect(await readText({ ...file, uri })).toBe('photo');
});

test('deleting a missing file does nothing', async () => {
  const file = createPickedFile();
  await fileStore.deleteFile(file);
  await expect(fileStore.deleteFile(file)).resolves.toBeUndefined();
});

test('a cached file is not downloaded again', async () => {
  await fileStore.downloadFile(REQUEST);
  await fileStore.downloadFile(REQUEST);
  expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);
});

test('a partial download is not cached', async () => {
  File.downloadFileAsync.mockImplementationOnce(async (_url, file) => {
    file.write('partial');
    throw new Error('Connection reset');
  });
  await expect(fileStore.downloadFile(REQUEST)).rejects.toThrow('Connection reset');
  expect(await new File(await fileStore.downloadFile(REQUEST)).text()).toBe('complete');
});

test('a slash in a shared name does not form a path', async () => {
  await fileStore.shareFile({ name: 'A/B.png', mimeType: 'image/png', bytes: Uint8Array.of(1) });
  expect(new File(shareAsync.mock.lastCall[0]).name).toBe('A_B.png');
});

test('a shared name loses the characters that are illegal in a Java URI', async () => {
  const name = 'Gate [A|B^2].png';
  await fileStore.shareFile({ name, mimeType: 'image/png', bytes: Uint8Array.of(1) });
  expect(new File(shareAsync.mock.lastCall[0]).name).toBe('Gate _A_B_2_.png');
});
