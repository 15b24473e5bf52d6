import { createSocketPushGateway } from './socketPushGateway';

function attachFakeSocket(gateway) {
  const socket = {
    send: jest.fn(),
    addEventListener: (_, listener) => (socket.listener = listener),
  };
  socket.receiveMessage = (message) => socket.listener({ data: JSON.stringify(message) });
  return gateway.attachSocket(socket);
}

test('the token is registered once, after the greeting', () => {
  const gateway = createSocketPushGateway();
  const socket = attachFakeSocket(gateway);
  gateway.register('phone-1');

  socket.receiveMessage({ collections: [] });
  socket.receiveMessage({ collections: ['shifts'] });

  expect(socket.send.mock.calls).toEqual([['{"pushToken":"phone-1"}']]);
});

test('handlers receive notifications and no other messages', () => {
  const gateway = createSocketPushGateway();
  const socket = attachFakeSocket(gateway);
  const handler = jest.fn();
  gateway.onMessage(handler);

  socket.receiveMessage({ collections: ['notifications'] });
  socket.receiveMessage({ notification: { kind: 'task_assigned' } });

  expect(handler.mock.calls).toEqual([[{ kind: 'task_assigned' }]]);
});
