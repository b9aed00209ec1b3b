import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { useLocalGame } from './useLocalGame';

const RECENT_SYNC_MS = 60_000;

export type OtherDevice = ReturnType<typeof useOtherDevices>[number];

/** The game's devices other than this one, as of this device's own latest sync. */
export function useOtherDevices() {
  const devices = useLocalGame((game) => game.devices);
  const ownDeviceId = useLocalGame((game) => game.deviceId);
  const latestSyncMs = Math.max(...devices.map((device) => Date.parse(device.lastSyncAt)));
  return devices
    .filter((device) => device.deviceId !== ownDeviceId)
    .map(({ deviceId, scorerName, lastSyncAt, isRetired }) => {
      const isRecent = latestSyncMs - Date.parse(lastSyncAt) < RECENT_SYNC_MS;
      return {
        deviceId,
        isRetired,
        isRecent,
        name: scorerName ?? 'Another scorer',
        lastSyncText: isRecent
          ? 'just now'
          : formatDistanceStrict(lastSyncAt, latestSyncMs, { addSuffix: true }),
      };
    });
}
