import type { AxiosInstance } from 'axios';

import type { Schema } from '@/types/api';

import { postFileForm } from './uploads';

type Team = Schema<'TeamRecord'>;

export async function fetchTeamRecord(api: AxiosInstance, teamId: string) {
  return (await api.get<Team>(`/manage/teams/${teamId}`)).data;
}

export async function createTeam(api: AxiosInstance, fields: Schema<'TeamCreate'>) {
  return (await api.post<Team>('/teams', fields)).data;
}

export async function updateTeam(api: AxiosInstance, teamId: string, fields: Schema<'TeamFields'>) {
  return (await api.put<Team>(`/teams/${teamId}`, fields)).data;
}

export async function deleteTeam(api: AxiosInstance, teamId: string, confirmationName: string) {
  await api.delete(`/teams/${teamId}`, { params: { confirmationName } });
}

export async function startNextSeason(api: AxiosInstance, teamId: string) {
  return (await api.post<Team>(`/teams/${teamId}/next-season`)).data;
}

export async function uploadLogo(api: AxiosInstance, teamId: string, fileForm: FormData) {
  await postFileForm(api, `/teams/${teamId}/logo`, fileForm);
}

export async function deleteLogo(api: AxiosInstance, teamId: string) {
  await api.delete(`/teams/${teamId}/logo`);
}

export async function regenerateInviteCode(api: AxiosInstance, teamId: string) {
  await api.post(`/teams/${teamId}/invite-code`);
}

export async function revokeGrant(api: AxiosInstance, teamId: string, organizationId: string) {
  await api.delete(`/teams/${teamId}/grants/${organizationId}`);
}
