import type { LiveEvent, SignedOutCloseCode } from '@home-saree/domain/contract';
import { serverUrl } from '@/platform/server-url';
import { markEnded } from './api';

const signedOut: SignedOutCloseCode = 4401;
const retryMs = { first: 500, longest: 10_000 };

/** Keeps a socket open until the returned function is called. */
export function listenLive(token: string, onEvent: (event: LiveEvent) => void): () => void {
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let waitMs = retryMs.first;

  function connect() {
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (message) => {
      waitMs = retryMs.first;
      onEvent(JSON.parse(String(message.data)) as LiveEvent);
    };
    socket.onclose = ({ code }) => {
      if (code === signedOut) return markEnded(token);
      // The random share keeps every phone from returning at once after a restart.
      retry = setTimeout(connect, waitMs * (0.5 + Math.random() / 2));
      waitMs = Math.min(waitMs * 2, retryMs.longest);
    };
  }

  connect();
  return () => {
    clearTimeout(retry);
    const closing = socket;
    closing.onclose = closing.onmessage = null;
    // Browsers log an error when a socket is closed before it has opened.
    if (closing.readyState === WebSocket.CONNECTING) closing.onopen = () => closing.close();
    else closing.close();
  };
}
