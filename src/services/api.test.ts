import { readData } from './api';
import { NetworkError } from './errors';

function createDownload(byteLength, headers) {
  const response = new Response(null, { headers });
  return Promise.resolve({ data: new ArrayBuffer(byteLength), response });
}

test('a file shorter than its Content-Length is a network error', async () => {
  const download = createDownload(99, { 'Content-Length': '100' });
  await expect(readData(download)).rejects.toBeInstanceOf(NetworkError);
});

test.each([
  ['an equal Content-Length', { 'Content-Length': '100' }],
  ['no Content-Length', {}],
  ['a longer compressed body', { 'Content-Length': '120', 'Content-Encoding': 'gzip' }],
])('a file with %s is returned', async (_description, headers) => {
  expect((await readData(createDownload(100, headers))).byteLength).toBe(100);
});
