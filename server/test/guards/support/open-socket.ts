import { once } from 'node:events';
import WebSocket from 'ws';

/** A socket that has said nothing yet. */
export async function openSocket({ url }, options = {}) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`, options);
  const events = [];
  socket.on('message', (message) => events.push(JSON.parse(message)));
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  return { socket, events, closed };
}
