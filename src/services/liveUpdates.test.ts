import { connectLiveUpdates } from './liveUpdates';

function connectToFakeSockets() {
  const sockets = [];
  const onChange = jest.fn().mockResolvedValue(undefined);
  const createWebSocket = (url) => {
    const socket = {
      url,
      send: jest.fn(),
      close: jest.fn(),
      receiveChanges: (...collections) =>
        socket.onmessage({ data: JSON.stringify({ collections }) }),
    };
    sockets.push(socket);
    return socket;
  };
  const disconnect = connectLiveUpdates(
    { apiUrl: 'https://api.test', createWebSocket },
    'secret',
    onChange,
  );
  return { sockets, onChange, disconnect };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('the token travels in the first message, not in the URL', () => {
  const [socket] = connectToFakeSockets().sockets;

  socket.onopen();

  expect([socket.url, socket.send.mock.calls]).toEqual([
    'wss://api.test/live',
    [['{"token":"secret"}']],
  ]);
});

test('a burst causes one immediate and one merged refetch', async () => {
  const { sockets, onChange } = connectToFakeSockets();

  ['shifts', 'shifts', 'points', 'shifts'].forEach((collection) =>
    sockets[0].receiveChanges(collection),
  );
  await jest.advanceTimersByTimeAsync(5000);

  expect(onChange.mock.calls).toEqual([[['shifts']], [['shifts', 'points']]]);
});

test('everything is refetched after a reconnect', async () => {
  const { sockets, onChange } = connectToFakeSockets();
  sockets[0].onclose({ code: 1006 });
  await jest.advanceTimersByTimeAsync(1000);

  sockets[1].receiveChanges();

  expect(onChange.mock.calls).toEqual([['all']]);
});

test('a socket without heartbeats is replaced', async () => {
  const { sockets } = connectToFakeSockets();

  await jest.advanceTimersByTimeAsync(62_000);

  expect(sockets).toHaveLength(2);
});

test('disconnecting cancels a pending reconnect', async () => {
  const { sockets, disconnect } = connectToFakeSockets();
  sockets[0].onclose({ code: 1006 });

  disconnect();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets).toHaveLength(1);
});
