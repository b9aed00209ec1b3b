import type { AxiosInstance } from 'axios';

import type { Schema } from '@/types/api';

export async function takeOverDevice(api: AxiosInstance, gameId: string, body: Schema<'TakeOver'>) {
  await api.post(`/games/${gameId}/take-over`, body);
}

export async function fetchSheetRecipients(api: AxiosInstance, gameId: string) {
  return (await api.get<Schema<'FinalizePreview'>>(`/games/${gameId}/finalize`)).data.recipients;
}

export async function finalizeGame(
  api: AxiosInstance,
  gameId: string,
  body: Schema<'FinalizeRequest'>,
) {
  await api.post(`/games/${gameId}/finalize`, body);
}

export async function reopenGame(
  api: AxiosInstance,
  gameId: string,
  body: Schema<'ReopenRequest'>,
) {
  await api.post(`/games/${gameId}/reopen`, body);
}

export async function fetchReopenings(api: AxiosInstance, gameId: string) {
  return (await api.get<Schema<'Page_Reopening_'>>(`/games/${gameId}/reopenings`)).data.items;
}
