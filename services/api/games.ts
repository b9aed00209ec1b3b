import type { AxiosInstance } from 'axios';

import type { Schema } from '@/types/api';

import { fetchAllPages } from './pagination';

type Game = Schema<'GameRecord'>;
type SchedulableTeam = Schema<'SchedulableTeam'>;

export async function fetchGameRecord(api: AxiosInstance, gameId: string) {
  return (await api.get<Game>(`/manage/games/${gameId}`)).data;
}

export async function createGame(api: AxiosInstance, fields: Schema<'GameCreate'>) {
  return (await api.post<Game>('/games', fields)).data;
}

export async function updateGame(api: AxiosInstance, gameId: string, fields: Schema<'GameFields'>) {
  await api.put(`/games/${gameId}`, fields);
}

export async function deleteGame(api: AxiosInstance, gameId: string) {
  await api.delete(`/games/${gameId}`);
}

export async function enterResult(
  api: AxiosInstance,
  gameId: string,
  result: Schema<'GameResult'>,
) {
  await api.put(`/games/${gameId}/result`, result);
}

export function fetchSchedulableTeams(api: AxiosInstance, organizationId: string) {
  const path = `/manage/organizations/${organizationId}/schedulable-teams`;
  return fetchAllPages<SchedulableTeam>(api, path);
}

export async function redeemInviteCode(api: AxiosInstance, organizationId: string, code: string) {
  const path = `/organizations/${organizationId}/invited-teams`;
  return (await api.post<SchedulableTeam>(path, { code })).data;
}
