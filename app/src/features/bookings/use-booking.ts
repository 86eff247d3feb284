import type { Booking } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { apiQuery } from '@/lib/queries';

/** The booking that the route names. */
export function useBooking() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useQuery(apiQuery('GET /bookings/:id', { params: { id } }));
}

export function bookingTitle(booking: Booking | undefined): string {
  return booking ? t('words.visitNumber', { number: booking.number }) : t('bookings.title');
}
