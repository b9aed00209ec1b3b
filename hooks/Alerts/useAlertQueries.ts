import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useSession } from '@/contexts/SessionContext';
import { fetchAlerts, fetchUnreadAlertCount, markAlertsRead } from '@/services/api/alerts';
import { mergePages } from '@/services/api/pagination';
import type { Schema } from '@/types/api';

import { alertKeys } from './alertKeys';

const ALERT_POLL_INTERVAL_MS = 30_000;

export function useAlerts() {
  const api = useApiClient();
  return useInfiniteQuery({
    queryKey: alertKeys.list,
    queryFn: ({ pageParam }) => fetchAlerts(api, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => mergePages(pages),
    subscribed: useIsFocused(),
    refetchInterval: ALERT_POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useUnreadAlertCount(): number {
  const api = useApiClient();
  const { data } = useQuery({
    queryKey: alertKeys.unreadCount,
    queryFn: () => fetchUnreadAlertCount(api),
    enabled: useSession().status === 'signedIn',
    subscribed: useIsFocused(),
    refetchInterval: ALERT_POLL_INTERVAL_MS,
  });
  return data ?? 0;
}

/** Clears the bell for the alerts on screen. The list keeps its unread marks until it refetches. */
export function useMarkAlertsRead(alerts: Schema<'Alert'>[]): void {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (latestAlertId: number) => markAlertsRead(api, { latestAlertId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: alertKeys.unreadCount }),
  });
  const latestUnreadId = alerts.find((alert) => !alert.isRead)?.id;

  useEffect(() => {
    if (latestUnreadId) mutate(latestUnreadId);
  }, [latestUnreadId, mutate]);
}
