import type { AxiosInstance } from 'axios';

import type { Schema } from '@/types/api';

import { fetchAllPages } from './pagination';

type Organization = Schema<'OrganizationRecord'>;
type OrganizationFields = Schema<'OrganizationFields'>;

export type ManagedGameFilter = { teamId?: string; eventId?: string; teamName?: string };

export function fetchOrganizations(api: AxiosInstance) {
  return fetchAllPages<Organization>(api, '/manage/organizations');
}

export async function createOrganization(api: AxiosInstance, fields: OrganizationFields) {
  return (await api.post<Organization>('/organizations', fields)).data;
}

export async function updateOrganization(
  api: AxiosInstance,
  id: string,
  fields: OrganizationFields,
) {
  return (await api.put<Organization>(`/organizations/${id}`, fields)).data;
}

export async function deleteOrganization(api: AxiosInstance, id: string, confirmationName: string) {
  await api.delete(`/organizations/${id}`, { params: { confirmationName } });
}

export async function addOwner(api: AxiosInstance, organizationId: string, email: string) {
  await api.post(`/organizations/${organizationId}/owners`, { email });
}

export async function removeOwner(api: AxiosInstance, organizationId: string, ownerId: string) {
  await api.delete(`/organizations/${organizationId}/owners/${ownerId}`);
}

export function fetchManagedEvents(api: AxiosInstance, organizationId: string) {
  const path = `/manage/organizations/${organizationId}/events`;
  return fetchAllPages<Schema<'ManagedEvent'>>(api, path);
}

export async function fetchManagedGames(
  api: AxiosInstance,
  organizationId: string,
  params: ManagedGameFilter & { offset: number; limit: number },
) {
  const path = `/manage/organizations/${organizationId}/games`;
  return (await api.get<Schema<'Page_ManagedGame_'>>(path, { params })).data;
}
