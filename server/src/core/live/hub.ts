import type { LiveEvent, Push, SignedOutCloseCode, Topic } from '@home-saree/domain/contract';
import type { Instant } from '@home-saree/domain/rules/india-time';
import type { WebSocket } from 'ws';
import type { Caller } from '../http/handlers';

/** `desk` is every operator. Nulls are skipped, so optional ids can be passed as they are. */
export type Audience = 'everyone' | { userIds?: (string | null)[]; desk?: boolean };

export type Broadcast =
  /** `soldIds` is for a change to `sarees` that only took pieces of these off the rack. */
  | { type: 'changed'; topic: Topic; audience: Audience; soldIds?: string[] }
  | { type: 'push'; userId: string; push: Push }
  | { type: 'resync'; now: Instant }
  /** Without a session id, all of her sessions. */
  | { type: 'revoke'; userId: string; sessionId?: string };

export const signedOutCode: SignedOutCloseCode = 4401;
const socketsPerUser = 10;
const socketsPerTurn = 100;
const maxBacklogBytes = 1024 * 1024;
// Every sale concerns every shopper, so a busy shop tells them at most this often.
const everyoneGapMs = 1_000;
const mostSoldIds = 50;

interface Listener {
  socket: WebSocket;
  caller: Caller;
}

function send({ socket }: Listener, event: LiveEvent): void {
  if (socket.bufferedAmount > maxBacklogBytes) socket.terminate();
  else socket.send(JSON.stringify(event));
}

/** Thousands of sockets take longer to write to than a request should wait. */
function sendInTurns(listeners: Listener[], event: LiveEvent): void {
  for (const listener of listeners.splice(-socketsPerTurn)) send(listener, event);
  if (listeners.length > 0) setImmediate(sendInTurns, listeners, event);
}

function together(known: string[] | undefined, more: string[] | undefined): string[] | undefined {
  const ids = known && more && [...new Set([...known, ...more])];
  return ids && ids.length <= mostSoldIds ? ids : undefined;
}

export function createLiveHub() {
  const byUser = new Map<string, Set<Listener>>();
  const operators = new Set<Listener>();
  const everyone = () => [...byUser.values()].flatMap((listeners) => [...listeners]);
  const of = (userId: string | null) => [...((userId && byUser.get(userId)) || [])];

  const waitingForEveryone = new Set<Topic>();
  /** Undefined once the sarees have changed in some other way, or too many have sold to name. */
  let soldIds: string[] | undefined = [];
  let gap: NodeJS.Timeout | undefined;
  function tellEveryone() {
    if (gap || waitingForEveryone.size === 0) return;
    const topics = [...waitingForEveryone];
    waitingForEveryone.clear();
    sendInTurns(everyone(), { type: 'changed', topics, soldIds: soldIds?.length ? soldIds : undefined });
    soldIds = [];
    gap = setTimeout(() => {
      gap = undefined;
      tellEveryone();
    }, everyoneGapMs).unref();
  }

  function publish(broadcasts: Broadcast[]): void {
    const topicsFor = new Map<Listener, Set<Topic>>();
    for (const broadcast of broadcasts) {
      if (broadcast.type === 'resync') {
        for (const listener of everyone()) send(listener, broadcast);
      } else if (broadcast.type === 'push') {
        for (const listener of of(broadcast.userId)) send(listener, { type: 'push', push: broadcast.push });
      } else if (broadcast.type === 'revoke') {
        for (const { socket, caller } of of(broadcast.userId)) {
          if (caller.sessionId === (broadcast.sessionId ?? caller.sessionId)) socket.close(signedOutCode);
        }
      } else if (broadcast.audience === 'everyone') {
        waitingForEveryone.add(broadcast.topic);
        if (broadcast.topic === 'sarees') soldIds = together(soldIds, broadcast.soldIds);
      } else {
        const { userIds = [], desk } = broadcast.audience;
        for (const listener of [...userIds.flatMap(of), ...(desk ? operators : [])]) {
          topicsFor.set(listener, (topicsFor.get(listener) ?? new Set<Topic>()).add(broadcast.topic));
        }
      }
    }
    for (const [listener, topics] of topicsFor) send(listener, { type: 'changed', topics: [...topics] });
    tellEveryone();
  }

  function join(socket: WebSocket, caller: Caller, now: Instant): void {
    const listeners = byUser.get(caller.id) ?? new Set();
    if (listeners.size >= socketsPerUser) return socket.close(1008, 'Too many sockets for one account');
    const listener = { socket, caller };
    byUser.set(caller.id, listeners.add(listener));
    if (caller.role === 'operator') operators.add(listener);
    socket.once('close', () => {
      operators.delete(listener);
      listeners.delete(listener);
      if (listeners.size === 0) byUser.delete(caller.id);
    });
    send(listener, { type: 'resync', now });
  }

  return { publish, join };
}

export type LiveHub = ReturnType<typeof createLiveHub>;
