import type { AxiosInstance } from 'axios';

import type { Schema } from '@/types/api';

import { fetchAllPages } from './pagination';
import { postFileForm } from './uploads';

export async function fetchRoster(api: AxiosInstance, teamId: string) {
  return (await api.get<Schema<'RosterRecord'>>(`/manage/teams/${teamId}/players`)).data.players;
}

export async function createPlayer(
  api: AxiosInstance,
  teamId: string,
  fields: Schema<'PlayerCreate'>,
) {
  return (await api.post<Schema<'PlayerRecord'>>(`/teams/${teamId}/players`, fields)).data;
}

export async function updatePlayer(
  api: AxiosInstance,
  playerId: string,
  fields: Schema<'PlayerFields'>,
) {
  await api.put(`/players/${playerId}`, fields);
}

export async function deletePlayer(api: AxiosInstance, playerId: string) {
  await api.delete(`/players/${playerId}`);
}

export async function setPrivacyMode(
  api: AxiosInstance,
  playerId: string,
  privacyMode: Schema<'PrivacyMode'>,
) {
  await api.put(`/players/${playerId}/privacy`, { privacyMode });
}

export async function regenerateClaimCode(api: AxiosInstance, playerId: string) {
  await api.post(`/players/${playerId}/claim-code`);
}

export async function removeGuardian(api: AxiosInstance, playerId: string, userId: string) {
  await api.delete(`/players/${playerId}/guardians/${userId}`);
}

export function previewRosterImport(api: AxiosInstance, fileForm: FormData) {
  return postFileForm<Schema<'RosterImportPreview'>>(api, '/roster-imports/preview', fileForm);
}

export async function importRoster(
  api: AxiosInstance,
  teamId: string,
  players: Schema<'PlayerFields'>[],
) {
  const path = `/teams/${teamId}/roster-imports`;
  return (await api.post<Schema<'RosterImportResult'>>(path, { players })).data;
}

export function fetchClaimedPlayers(api: AxiosInstance) {
  return fetchAllPages<Schema<'ClaimedPlayer'>>(api, '/me/players');
}

export async function claimPlayer(api: AxiosInstance, code: string) {
  return (await api.post<Schema<'ClaimedPlayer'>>('/me/players', { code })).data;
}

export async function linkPlayers(api: AxiosInstance, playerId: string, otherPlayerId: string) {
  await api.post(`/players/${playerId}/links`, { otherPlayerId });
}
