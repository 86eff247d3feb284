import type { Push } from '@home-saree/domain/contract';
import { Expo, type ExpoPushMessage } from 'expo-server-sdk';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import * as v from 'valibot';
import type { LiveHub } from '../core/live/hub';
import type { PushReport, PushSender } from '../core/ports';
import { callService } from './call-service';
import { localPush } from './local-push';

interface ExpoSettings {
  accessToken?: string;
  /** Such as https://exp.host */
  baseUrl: string;
}

// Six calls at once, each taking 10 ms for a message, stay within Expo's 600 a second.
const callsAtOnce = 6;
const msPerMessage = 10;
const retryWaitsMs = [1_000, 2_000];
// A push holds 4,096 bytes, and a character can take four. The app has the whole text.
const bodyCharacters = 500;

const Outcome = v.object({
  status: v.string(),
  id: v.optional(v.string()),
  details: v.nullish(v.object({ error: v.optional(v.string()) })),
});
const Tickets = v.object({ data: v.array(Outcome) });
const Receipts = v.object({ data: v.record(v.string(), Outcome) });
const Errors = v.object({ errors: v.array(v.object({ code: v.string() })) });
const MixedProjects = v.object({
  errors: v.tuple([
    v.object({
      code: v.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
      details: v.record(v.string(), v.array(v.string())),
    }),
  ]),
});

function toMessage(to: string, { notificationId, kind, title, body, path }: Push): ExpoPushMessage {
  const isOffer = kind === 'offer';
  return {
    to,
    title,
    body: [...body].slice(0, bodyCharacters).join(''),
    data: { notificationId, path },
    sound: 'default',
    channelId: isOffer ? 'offers' : 'bookings',
    priority: isOffer ? 'normal' : 'high',
    // So that a repeat, or the copy that came over the socket, is replaced.
    collapseId: notificationId,
    tag: notificationId,
  };
}

/** Only codes are kept, because Expo's messages quote the token. */
function noteFailure(report: PushReport, token: string, { details }: v.InferOutput<typeof Outcome>): void {
  if (details?.error === 'DeviceNotRegistered') report.invalidTokens.push(token);
  else report.problems.push(details?.error ?? 'UnknownError');
}

function failureOf({ status, body }: { status: number; body: unknown }): Error {
  const codes = v.is(Errors, body) ? body.errors.map(({ code }) => code).join(', ') : 'an unreadable reply';
  return new Error(`Expo answered HTTP ${status} with ${codes}`);
}

/** The SDK supplies the batch sizes and types. It makes no calls, since it takes no address or time-out. */
export function expoPush({ accessToken, baseUrl }: ExpoSettings, live: LiveHub): PushSender {
  const [sdk, overSocket, inTurn] = [new Expo(), localPush(live), pLimit(callsAtOnce)];
  const headers: Record<string, string> = accessToken ? { authorization: `Bearer ${accessToken}` } : {};

  async function post(action: string, body: unknown, [waitMs, ...laterWaits] = retryWaitsMs) {
    const reply = await callService(baseUrl, `/--/api/v2/push/${action}`, { method: 'POST', headers, body });
    if (!waitMs || (reply.status !== 429 && reply.status < 500)) return reply;
    await sleep(waitMs);
    return post(action, body, laterWaits);
  }

  async function sendBatch(batch: ExpoPushMessage[], report: PushReport): Promise<void> {
    const [reply] = await Promise.all([post('send', batch), sleep(batch.length * msPerMessage)]);
    // One token from somebody else's app gets the whole batch refused, so each app's go apart.
    if (v.is(MixedProjects, reply.body)) {
      for (const tokens of Object.values(reply.body.errors[0].details)) {
        const part = batch.filter(({ to }) => tokens.includes(String(to)));
        if (part.length < batch.length) await sendBatch(part, report).catch(noteError(report));
      }
      return;
    }
    if (!v.is(Tickets, reply.body) || reply.body.data.length !== batch.length) throw failureOf(reply);
    reply.body.data.forEach((ticket, index) => {
      const token = String(batch[index]?.to);
      if (ticket.status === 'ok' && ticket.id) report.tickets.push({ id: ticket.id, token });
      else noteFailure(report, token, ticket);
    });
  }
  const noteError = (report: PushReport) => (error: unknown) => void report.problems.push(String(error));

  return {
    async send(messages) {
      const report = await overSocket.send(messages);
      const forPhones = messages.flatMap(({ token, push }) =>
        Expo.isExpoPushToken(token) ? [toMessage(token, push)] : [],
      );
      await inTurn.map(sdk.chunkPushNotifications(forPhones), (batch) =>
        sendBatch(batch, report).catch(noteError(report)),
      );
      return report;
    },

    async receipts(tickets) {
      const receipts: v.InferOutput<typeof Receipts>['data'] = {};
      for (const ids of sdk.chunkPushNotificationReceiptIds(tickets.map(({ id }) => id))) {
        const reply = await post('getReceipts', { ids });
        if (!v.is(Receipts, reply.body)) throw failureOf(reply);
        Object.assign(receipts, reply.body.data);
      }
      const report: PushReport = { invalidTokens: [], tickets: [], problems: [] };
      for (const ticket of tickets) {
        const receipt = receipts[ticket.id];
        if (!receipt) report.tickets.push(ticket);
        else if (receipt.status !== 'ok') noteFailure(report, ticket.token, receipt);
      }
      return report;
    },
  };
}
