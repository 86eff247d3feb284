import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { WebSocket } from 'ws';
import type { Authenticate } from '../http/handlers';
import type { Shop } from '../shop';
import { signedOutCode } from './hub';

const maxInboundBytes = 4 * 1024;
const helloWithinMs = 5_000;
const pingEveryMs = 25_000;
const goodbyeWithinMs = 1_000;

const Hello = v.pipe(v.string(), v.parseJson(), v.object({ token: v.string() }));

function dropWhenSilent(socket: WebSocket, hasExpired: () => boolean): void {
  let answered = true;
  socket.on('pong', () => (answered = true));
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    if (hasExpired()) return socket.close(signedOutCode);
    answered = false;
    socket.ping();
  }, pingEveryMs);
  socket.once('close', () => clearInterval(timer));
}

/** Each app then connects again, proves its session and refetches. */
export function closeSockets(app: FastifyInstance): void {
  for (const socket of app.websocketServer.clients) {
    socket.close(1012);
    // A phone that has lost its signal never answers, and would hold up a stop.
    setTimeout(() => socket.terminate(), goodbyeWithinMs).unref();
  }
}

/** The token comes in the first message, since a URL would put it in proxies' logs. */
export async function serveLive(app: FastifyInstance, shop: Shop, authenticate: Authenticate): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: maxInboundBytes },
    errorHandler(error: NodeJS.ErrnoException, socket, request) {
      // ws itself closes a socket that breaks the protocol or a limit. Any stranger can, so it is not logged.
      if (error.code?.startsWith('WS_ERR_')) return;
      request.log.error(error);
      socket.terminate();
    },
    preClose: async () => closeSockets(app),
  });

  async function admit(socket: WebSocket, message: string) {
    const hello = v.safeParse(Hello, message);
    const findCaller = async () => (hello.success ? authenticate(hello.output.token) : undefined);
    const caller = await findCaller();
    if (!caller) return socket.close(signedOutCode);
    if (socket.readyState !== socket.OPEN) return;
    dropWhenSilent(socket, () => shop.clock.now() >= caller.expiresAt);
    shop.live.join(socket, caller, shop.clock.now());
    // A sign-out between the first look and the joining was told to nobody.
    if (!(await findCaller())) socket.close(signedOutCode);
  }

  app.get('/live', { websocket: true }, (socket) => {
    // Not the signed-out code: a slow network must not cost her the session.
    const deadline = setTimeout(() => socket.close(1008, 'Send {token} first'), helloWithinMs);
    socket.once('close', () => clearTimeout(deadline));
    socket.once('message', (message) => {
      clearTimeout(deadline);
      admit(socket, String(message)).catch((error: unknown) => {
        shop.log.error(error);
        socket.close(1011);
      });
    });
  });
}
