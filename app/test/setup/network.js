// Real requests and sockets, but only to a server on this machine, and only while the mocked phone is online.
import { device, sockets } from './device';

const { fetch: nodeFetch, WebSocket: NodeWebSocket, ...classes } = globalThis.nodeNetworking;

// Tests that start a server set its address before loading the app. The rest must not find one by accident.
process.env.EXPO_PUBLIC_SERVER_URL ??= 'https://shop.invalid';

const reachable = (url) => device.online && ['127.0.0.1', 'localhost'].includes(new URL(url).hostname);

async function fetch(input, options) {
  if (!reachable(input.url ?? input)) throw new TypeError('Network request failed');
  return nodeFetch(input, options);
}

class WebSocket extends NodeWebSocket {
  constructor(url, protocols) {
    const noRoute = () => ({
      createConnection: (_, done) => process.nextTick(done, new Error('Network request failed')),
    });
    super(url, protocols, reachable(url) ? {} : noRoute());
    sockets.add(this);
    this.on('close', () => sockets.delete(this));
    // Node throws an error that nobody listens for. A phone just closes the socket.
    this.on('error', () => {});
  }
}

for (const [name, value] of Object.entries({ ...classes, fetch, WebSocket })) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

afterAll(() => sockets.forEach((socket) => socket.terminate()));
