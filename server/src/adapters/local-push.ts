import type { LiveHub } from '../core/live/hub';
import type { PushSender } from '../core/ports';

const isValid = (token: string) => /^(local:|Expo(nent)?PushToken\[)/.test(token);

/** Delivers over the socket, and the app shows it as a local notification. */
export function localPush(live: LiveHub): PushSender {
  return {
    async send(messages) {
      // One broadcast reaches all of her open apps, however many tokens she has.
      const notifications = new Map(
        messages
          .filter(({ token }) => isValid(token))
          .map((message) => [message.push.notificationId, message]),
      );
      live.publish([...notifications.values()].map(({ userId, push }) => ({ type: 'push', userId, push })));
      const invalidTokens = messages.map(({ token }) => token).filter((token) => !isValid(token));
      return { invalidTokens, tickets: [], problems: [] };
    },
    receipts: async () => ({ invalidTokens: [], tickets: [], problems: [] }),
  };
}
