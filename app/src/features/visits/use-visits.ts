import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useBooking } from '@/features/bookings';
import { takeStep, useUnsentSteps, withSteps, type Step } from '@/features/step-queue';
import { useNow } from '@/lib/clock';
import { useOnline } from '@/lib/connection';
import { photoProps } from '@/lib/photo-url';
import { apiList } from '@/lib/queries';
import { keepPictures } from '@/ui/picture';

const visitsQuery = apiList('GET /visits');

/** Her day, with the steps that have not been sent yet. */
export function useVisits() {
  const query = useQuery(visitsQuery);
  const steps = useUnsentSteps();
  const { error, fetchStatus, refetch } = query;
  return { error, fetchStatus, refetch, data: query.data?.map((visit) => withSteps(visit, steps)) };
}

/** The visit that the route names. Her day has it too, so one that she never opened still opens without signal. */
export function useVisit() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [day, own] = [useQuery(visitsQuery), useBooking()];
  const steps = useUnsentSteps();
  const listed = day.data?.find((visit) => visit.id === id);
  const latest = listed && day.dataUpdatedAt > own.dataUpdatedAt ? listed : own.data;
  const { error, fetchStatus, refetch, isFetching } = own;
  return { error, fetchStatus, refetch, isFetching, data: latest && withSteps(latest, steps) };
}

export function useTakeStep(onSuccess?: () => void) {
  const client = useQueryClient();
  const now = useNow();
  return useMutation({ mutationFn: (step: Step) => takeStep(client, step, now), onSuccess });
}

/** Fetches each suitcase's pictures while there is signal. */
export function useKeepPictures(): void {
  const online = useOnline();
  const pieces = useQuery(visitsQuery).data?.flatMap((visit) => visit.pieces) ?? [];
  const uris = pieces.flatMap(({ photo }) => photoProps(photo, 'thumb').uri ?? []).join(' ');
  useEffect(() => {
    if (online && uris) keepPictures(uris.split(' '));
  }, [online, uris]);
}
