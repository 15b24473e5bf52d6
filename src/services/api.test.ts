import { createApi, readData } from './api';
import { isRefusal, NetworkError } from './errors';

// Each request starts a timeout that would outlive the test.
jest.useFakeTimers();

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

test.each([
  [404, 'application/json', '{"code":"not_found","message":"","params":{}}', true],
  [404, 'text/plain', '404 page not found', false],
  [403, 'application/json', '{"message":"Forbidden"}', false],
  [413, 'text/html', '<h1>Request Entity Too Large</h1>', true],
])('status %i with the %s body %s gives isRefusal=%s', async (status, type, body, expected) => {
  const fetch = async () => new Response(body, { status, headers: { 'Content-Type': type } });
  const api = createApi({ apiUrl: 'https://api.test', fetch });

  const error = await readData(api.GET('/home')).catch((reason) => reason);

  expect(isRefusal(error)).toBe(expected);
});
