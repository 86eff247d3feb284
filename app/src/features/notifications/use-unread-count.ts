import { useQuery } from '@tanstack/react-query';
import { apiQuery } from '@/lib/queries';

export function useUnreadCount(): number {
  return useQuery(apiQuery('GET /notifications/unread')).data?.count ?? 0;
}
