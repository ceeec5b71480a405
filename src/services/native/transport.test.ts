// axios looks for XMLHttpRequest when it loads.
global.XMLHttpRequest = class {};
const { openSocket } = require('./transport');

function openTestSocket() {
  const socket = { close: jest.fn(() => socket.onclose?.()) };
  global.WebSocket = jest.fn(() => socket);
  const handlers = { onMessage: jest.fn(), onClose: jest.fn() };
  const unsubscribe = openSocket('wss://parks.example/revisions', handlers);
  return { socket, handlers, unsubscribe };
}

test('delivers the text of a message', () => {
  const { socket, handlers } = openTestSocket();

  socket.onmessage({ data: '2027-07-03T22:30:00.000Z' });

  expect(handlers.onMessage).toHaveBeenCalledWith('2027-07-03T22:30:00.000Z');
});

test('reports that the server closed the connection', () => {
  const { socket, handlers } = openTestSocket();

  socket.onclose();

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

test('unsubscribing closes the socket without calling onClose', () => {
  const { socket, handlers, unsubscribe } = openTestSocket();

  unsubscribe();

  expect(socket.close).toHaveBeenCalled();
  expect(handlers.onClose).not.toHaveBeenCalled();
});
