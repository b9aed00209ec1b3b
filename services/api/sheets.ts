import type { AxiosInstance } from 'axios';

import type { Schema } from '@/types/api';

import { fetchAllPages } from './pagination';

export type StatSheet = Schema<'SheetDetails'>;

const SHEET_PAGE_SIZE = 30;

export function fetchStaffedTeams(api: AxiosInstance) {
  return fetchAllPages<Schema<'TeamSummary'>>(api, '/me/staffed-teams');
}

export async function fetchSheets(api: AxiosInstance, teamId: string, offset: number) {
  const params = { teamId, offset, limit: SHEET_PAGE_SIZE };
  return (await api.get<Schema<'Page_SheetDetails_'>>('/sheets', { params })).data;
}

export async function resendSheet(api: AxiosInstance, sheetId: string) {
  await api.post(`/sheets/${sheetId}/resend`);
}

export async function exportVerifiedCopy(api: AxiosInstance, body: Schema<'ExportRequest'>) {
  return (await api.post<Schema<'SheetFile'>>('/sheets/export', body)).data;
}
