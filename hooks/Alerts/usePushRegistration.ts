import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { addPushToken } from '@/services/api/alerts';
import type { PushGateway, PushPermission } from '@/services/pushGateway';

import { alertKeys } from './alertKeys';

/** `token` is null without permission, and in a build that cannot receive pushes. */
type PushRegistration = { permission: PushPermission; token: string | null };

async function registerDevice(api: AxiosInstance, gateway: PushGateway): Promise<PushRegistration> {
  const permission = await gateway.getPermission();
  const token = permission === 'granted' ? await gateway.register().catch(() => null) : null;
  if (token) await addPushToken(api, { token });
  return { permission, token };
}

/**
 * Registers this device for the signed-in user, without prompting. As a query, it runs again on
 * each return to the app, which picks up a new token or a permission changed in Settings.
 */
export function usePushRegistration(): PushRegistration | undefined {
  const api = useApiClient();
  const { pushGateway } = useServices();
  return useQuery({
    queryKey: alertKeys.pushRegistration,
    queryFn: () => registerDevice(api, pushGateway),
    enabled: useSession().status === 'signedIn',
    refetchOnMount: false,
  }).data;
}

export function useRequestPushPermission(): () => Promise<PushPermission> {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    const permission = await pushGateway.requestPermission();
    await queryClient.cancelQueries({ queryKey: alertKeys.pushRegistration });
    void queryClient.invalidateQueries({ queryKey: alertKeys.pushRegistration });
    return permission;
  };
}
