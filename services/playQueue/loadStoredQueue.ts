import { groupBy } from '@/utils/groupBy';

import { getUserPrefix, parseRecord } from './storageFormat';
import type { DeviceRecord, GameRecord, QueueDependencies } from './types';

const DEVICE_KEY = 'device';
// Every stored play repeats the id, and it only has to differ among one game's scorers.
const DEVICE_ID_LENGTH = 12;

export type StoredQueue = { device: DeviceRecord; recordsByGameId: Map<string, GameRecord> };

export function writeDeviceRecord(
  { storage, userId }: QueueDependencies,
  device: DeviceRecord,
): Promise<void> {
  return storage.setItem(getUserPrefix(userId) + DEVICE_KEY, JSON.stringify(device));
}

async function createDeviceRecord(dependencies: QueueDependencies): Promise<DeviceRecord> {
  const deviceId = dependencies.createId().slice(-DEVICE_ID_LENGTH);
  const device = { deviceId, clockOffsetMs: 0, assignedGameIds: [] };
  await writeDeviceRecord(dependencies, device);
  return device;
}

/** Reads the user's keys. It rejects if any is unreadable, so that none gets overwritten. */
export async function loadStoredQueue(dependencies: QueueDependencies): Promise<StoredQueue> {
  const { storage, userId } = dependencies;
  const prefix = getUserPrefix(userId);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = (await storage.multiGet(keys)).flatMap(([key, value]) => {
    const [owner = '', ...suffixParts] = key.slice(prefix.length).split('/');
    return value === null ? [] : [{ owner, suffix: suffixParts.join('/'), value }];
  });

  const entriesByOwner = groupBy(entries, (entry) => entry.owner);
  const storedDevice = entriesByOwner.get(DEVICE_KEY)?.[0]?.value;
  entriesByOwner.delete(DEVICE_KEY);
  const recordsByGameId = new Map<string, GameRecord>();
  for (const [gameId, gameEntries] of entriesByOwner) {
    const values = new Map(gameEntries.map(({ suffix, value }) => [suffix, value]));
    recordsByGameId.set(gameId, parseRecord(values));
  }
  const device = storedDevice ? JSON.parse(storedDevice) : await createDeviceRecord(dependencies);
  return { device, recordsByGameId };
}
