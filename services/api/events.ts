import type { AxiosInstance } from 'axios';

import type { Schema } from '@/types/api';

import { postFileForm } from './uploads';

type EventRecord = Schema<'EventRecord'>;
type ScheduleImport = Schema<'ScheduleImport'>;

export async function fetchEventRecord(api: AxiosInstance, eventId: string) {
  return (await api.get<EventRecord>(`/manage/events/${eventId}`)).data;
}

export async function fetchSlugSuggestion(api: AxiosInstance, name: string) {
  const response = await api.get<Schema<'SlugSuggestion'>>('/manage/event-slug', {
    params: { name },
  });
  return response.data.slug;
}

export async function createEvent(api: AxiosInstance, fields: Schema<'EventCreate'>) {
  return (await api.post<EventRecord>('/events', fields)).data;
}

export async function updateEvent(
  api: AxiosInstance,
  eventId: string,
  fields: Schema<'EventFields'>,
) {
  await api.put(`/events/${eventId}`, fields);
}

export async function deleteEvent(api: AxiosInstance, eventId: string) {
  await api.delete(`/events/${eventId}`);
}

export async function setCourtScorers(
  api: AxiosInstance,
  eventId: string,
  update: Schema<'CourtScorersUpdate'>,
) {
  await api.put(`/events/${eventId}/scorers`, update);
}

export function previewScheduleImport(api: AxiosInstance, eventId: string, fileForm: FormData) {
  return postFileForm<ScheduleImport>(api, `/events/${eventId}/schedule-imports/preview`, fileForm);
}

export function importSchedule(api: AxiosInstance, eventId: string, fileForm: FormData) {
  return postFileForm<ScheduleImport>(api, `/events/${eventId}/schedule-imports`, fileForm);
}
