import { router } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useServices } from '@/contexts/ServicesContext';
import { useBeforeSignOut } from '@/contexts/SessionContext';
import { removePushToken } from '@/services/api/alerts';

import { usePushRegistration } from './usePushRegistration';

const notificationDataSchema = z.object({ gameId: z.uuid() });

function openNotifiedGame(data: unknown): void {
  const result = notificationDataSchema.safeParse(data);
  if (result.success) router.push(`/g/${result.data.gameId}`);
}

/** Keeps the device registered until sign-out, and opens the game of a tapped notification. */
export function usePushNotifications(): void {
  const api = useApiClient();
  const { pushGateway } = useServices();
  const token = usePushRegistration()?.token;

  useEffect(() => pushGateway.subscribeToTaps(openNotifiedGame), [pushGateway]);
  useBeforeSignOut(() =>
    Promise.allSettled([pushGateway.unregister(), token && removePushToken(api, { token })]),
  );
}
