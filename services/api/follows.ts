import type { AxiosInstance } from 'axios';

import type { Schema } from '@/types/api';

import { fetchAllPages } from './pagination';

export type Follow = Schema<'FollowDetails'>;
export type FollowTarget = { type: Schema<'FollowTargetType'>; id: string };
export type AlertToggles = Schema<'AlertToggles'>;

function getFollowPath({ type, id }: FollowTarget): string {
  return `/me/follows/${type}/${id}`;
}

export function fetchFollows(api: AxiosInstance) {
  return fetchAllPages<Follow>(api, '/me/follows');
}

export async function addFollow(api: AxiosInstance, target: FollowTarget) {
  await api.put(getFollowPath(target));
}

export async function removeFollow(api: AxiosInstance, target: FollowTarget) {
  await api.delete(getFollowPath(target));
}

export async function fetchFollowedGames(api: AxiosInstance) {
  return (await api.get<Schema<'FollowedGames'>>('/me/followed-games')).data;
}

export async function fetchAlertSettings(api: AxiosInstance) {
  return (await api.get<AlertToggles>('/me/alert-settings')).data;
}

/** Without `target`, the change applies to every present and future follow. */
export async function changeAlertToggles(
  api: AxiosInstance,
  change: Partial<AlertToggles>,
  target?: FollowTarget,
) {
  await api.patch(target ? getFollowPath(target) : '/me/alert-settings', change);
}
