import { randomUUID } from 'expo-crypto';

import type { PushGateway, PushPermission } from '@/services/pushGateway';

/** A device in memory, whose user gives `promptAnswer` when asked for permission. */
export function createFakePushGateway(
  promptAnswer: PushPermission = 'granted',
): PushGateway & { tapNotification(data: unknown): void } {
  const token = `fake-device-${randomUUID()}`;
  const tapListeners = new Set<(data: unknown) => void>();
  let permission: PushPermission = 'undetermined';

  return {
    getPermission: async () => permission,
    requestPermission: async () => (permission = promptAnswer),
    register: async () => token,
    unregister: async () => {},
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    tapNotification: (data) => tapListeners.forEach((listener) => listener(data)),
  };
}
