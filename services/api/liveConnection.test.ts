import { openLiveConnection } from './liveConnection';

let sockets;
let options;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
  options = {
    apiUrl: 'https://api.example',
    getAccessToken: () => 'access-1',
    renewAccessToken: jest.fn(async () => {}),
    onMessage: jest.fn(),
  };
});

afterEach(() => jest.useRealTimers());

test('the token goes in the first message and not in the URL', () => {
  openLiveConnection(options);

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"accessToken":"access-1"}');
});

test('a refused token is renewed', () => {
  openLiveConnection(options);

  sockets[0].onclose({ code: 4401 });

  expect(options.renewAccessToken).toHaveBeenCalledTimes(1);
});

test('the delay doubles with each failed connection', () => {
  openLiveConnection(options);
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1_000);
  sockets[1].onclose({ code: 1006 });

  jest.advanceTimersByTime(1_999);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

test('closing cancels a pending reconnection', () => {
  const closeConnection = openLiveConnection(options);
  sockets[0].onclose({ code: 1006 });

  closeConnection();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
