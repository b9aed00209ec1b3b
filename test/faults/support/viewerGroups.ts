import { createApiClient, getData } from '@/dev/api/client';
import { waitUntil } from '@/dev/stack/waitUntil';

import { Viewer } from './Viewer';

export function createViewers(count: number, apiUrls: string[], gameId: string): Viewer[] {
  return Array.from({ length: count }, () => new Viewer(apiUrls, gameId));
}

export function closeViewers(viewers: Viewer[]): void {
  for (const viewer of viewers) viewer.close();
}

/** Resolves once every viewer has at least the version that `apiUrl` serves now. */
export async function waitForLatestVersion(apiUrl: string, viewers: Viewer[]): Promise<void> {
  for (const gameId of new Set(viewers.map((viewer) => viewer.gameId))) {
    const params = { path: { slug_or_id: gameId } };
    const { gameVersion } = await getData(
      createApiClient(apiUrl).GET('/games/{slug_or_id}/feed', { params }),
    );
    await waitUntil(
      `every viewer of game ${gameId} has version ${gameVersion}`,
      () =>
        viewers.every((viewer) => viewer.gameId !== gameId || viewer.gameVersion >= gameVersion),
      60_000,
    );
  }
}
