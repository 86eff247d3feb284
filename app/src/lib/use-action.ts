import type { Reply, RouteKey } from '@home-saree/domain/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { randomId } from '@/platform/random-id';
import { toast } from '@/platform/toast';
import { api, type ApiArgs, type ApiInput } from './api';
import { ApiError } from './api-error';
import { topicOf } from './queries';
import { refetchTopics } from './query-client';

/** An `onError` for a screen that shows the error itself. */
export const noToast = () => undefined;

/** Keys that begin with the time lie together in the shop's index, so that a busy shop writes less to disk. */
const newKey = () => `${Date.now()}-${randomId()}`;

interface Options<Key extends RouteKey> {
  onSuccess?: (reply: Reply<Key>, input: ApiInput<Key>) => void;
  /** Replaces the toast. */
  onError?: (error: Error, input: ApiInput<Key>) => void;
  /** Topics to refetch besides the route's own. */
  alsoRefetch?: string[];
}

/**
 * A write. It is refused while offline, and repeating it after a lost reply or a double tap acts only once.
 * Whatever the outcome, the screen then shows what the server holds.
 */
export function useAction<Key extends RouteKey>(key: Key, options: Options<Key> = {}) {
  const client = useQueryClient();
  const unanswered = useRef(new Map<string, string>());

  return useMutation({
    mutationFn: async (input: ApiInput<Key>): Promise<Reply<Key>> => {
      const request = JSON.stringify(input);
      const idempotencyKey = unanswered.current.get(request) ?? newKey();
      if (!input.form) unanswered.current.set(request, idempotencyKey);
      try {
        const reply = await api(key, ...([{ idempotencyKey, ...input }] as ApiArgs<Key>));
        unanswered.current.delete(request);
        return reply;
      } catch (error) {
        if (error instanceof ApiError && !error.isUnanswered) unanswered.current.delete(request);
        throw error;
      }
    },
    onSuccess: options.onSuccess,
    onError: options.onError ?? ((error) => toast.error(error.message)),
    onSettled: (_reply, error) => {
      const refetched = refetchTopics(client, [topicOf(key), ...(options.alsoRefetch ?? [])]);
      // Staying busy until then keeps the old button from being offered again.
      return error ? undefined : refetched;
    },
  });
}
