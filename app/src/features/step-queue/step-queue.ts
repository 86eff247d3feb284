import { t } from '@home-saree/domain/text';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { atom, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { api } from '@/lib/api';
import { ApiError, hasCode } from '@/lib/api-error';
import { useOnline } from '@/lib/connection';
import { refetchTopics } from '@/lib/query-client';
import { sessionAtom, useUser } from '@/lib/session-state';
import { store } from '@/lib/store';
import { randomId } from '@/platform/random-id';
import { storage } from '@/platform/storage';
import { toast } from '@/platform/toast';
import { sendStep, type Step } from './steps';

/** `problem` is set once the shop has refused it. From then on it only waits to be passed to the desk. */
type Queued = Step & { key: string; place: number; takenAt: string; problem?: string };

const retrySeconds = 15;
/** How long a tap waits for the shop before the step counts as not sent. */
const patienceMs = 3_000;

// One entry for each step, so that two browser tabs cannot overwrite each other's. Signing out leaves them.
const prefixOf = (userId: string) => `step:${userId}:`;
const currentPrefix = () => prefixOf(store.get(sessionAtom)?.user.id ?? '');
const storedAtom = atom<Queued[]>([]);

/** The steps whose tap is still waiting, each with the way to tell it of a refusal. */
const watchers = new Map<string, (refusal?: ApiError) => void>();

async function load(): Promise<Queued[]> {
  const keys = (await storage.keys()).filter((key) => key.startsWith(currentPrefix()));
  const saved = await Promise.all(keys.map((key) => storage.getItem(key)));
  const steps = saved
    .flatMap((json) => (json ? [JSON.parse(json) as Queued] : []))
    .sort((a, b) => a.place - b.place);
  store.set(storedAtom, steps);
  return steps;
}

const save = (step: Queued) => storage.setItem(step.key, JSON.stringify(step));
const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && !error.isUnanswered && !hasCode(error, 'signed_out', 'too_many_requests');

/** Throws if the step has to be tried again later. */
async function deliver(step: Queued): Promise<ApiError | undefined> {
  if (step.problem) {
    await api('POST /bookings/:id/refused-steps', {
      params: { id: step.bookingId },
      idempotencyKey: `${step.key}:refused`,
      body: { ...step, problem: step.problem },
    });
    toast.error(t('visits.queue.refused'), { description: step.problem });
    return undefined;
  }
  try {
    await sendStep(step, step.key);
    return undefined;
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // She is still looking at it, so she is told and the desk need not be.
    if (watchers.has(step.key)) return error;
    const refused = { ...step, problem: error.message };
    await save(refused);
    return deliver(refused);
  }
}

async function sendInOrder(client: QueryClient): Promise<void> {
  for (let [step] = await load(); step; [step] = await load()) {
    const refusal = await deliver(step);
    if (refusal) watchers.get(step.key)?.(refusal);
    // First, or the screen would slip back a step for a moment. A refetch that is waiting for signal is not awaited.
    else
      await Promise.race([
        refetchTopics(client, ['bookings']),
        new Promise((resolve) => setTimeout(resolve, patienceMs)),
      ]);
    await storage.removeItem(step.key);
    watchers.get(step.key)?.();
  }
}

let sending: Promise<void> = Promise.resolve();
let isWaiting = false;

/** One run at a time, and at most one more behind it. */
function flush(client: QueryClient): Promise<void> {
  if (isWaiting) return sending;
  isWaiting = true;
  sending = sending
    .then(() => {
      isWaiting = false;
      return sendInOrder(client);
    })
    // What is left is on the device, and shown as not sent.
    .catch(() => undefined);
  return sending;
}

/** The step is on the device before anything is sent. This throws only if the shop refuses it straight away. */
export async function takeStep(client: QueryClient, step: Step, takenAt: string): Promise<void> {
  const key = currentPrefix() + randomId();
  const answered = new Promise<ApiError | undefined>((resolve) => watchers.set(key, resolve));
  await save({ ...step, key, takenAt, place: ((await load()).at(-1)?.place ?? 0) + 1 });
  const impatience = new Promise<void>((resolve) => setTimeout(resolve, patienceMs));
  const refusal = await Promise.race([answered, flush(client), impatience]);
  watchers.delete(key);
  if (refusal) throw refusal;
  await load();
}

export function useUnsentSteps(): Queued[] {
  const prefix = prefixOf(useUser()?.id ?? '');
  const steps = useAtomValue(storedAtom);
  useEffect(() => void load(), [prefix]);
  return steps.filter(({ key }) => key.startsWith(prefix) && !watchers.has(key));
}

/** Keeps sending, for as long as it is mounted. */
export function StepSender() {
  const client = useQueryClient();
  const online = useOnline();
  useEffect(() => {
    void flush(client);
    const timer = setInterval(() => void flush(client), retrySeconds * 1000);
    return () => clearInterval(timer);
  }, [client, online]);
  return null;
}
