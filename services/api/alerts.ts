import type { AxiosInstance } from 'axios';

import type { Schema } from '@/types/api';

const ALERT_PAGE_SIZE = 30;

export async function fetchAlerts(api: AxiosInstance, offset: number) {
  const params = { offset, limit: ALERT_PAGE_SIZE };
  return (await api.get<Schema<'Page_Alert_'>>('/me/alerts', { params })).data;
}

export async function fetchUnreadAlertCount(api: AxiosInstance) {
  return (await api.get<Schema<'UnreadAlerts'>>('/me/alerts/unread')).data.count;
}

export async function markAlertsRead(api: AxiosInstance, body: Schema<'AlertsRead'>) {
  await api.post('/me/alerts/read', body);
}

export async function addPushToken(api: AxiosInstance, body: Schema<'DeviceToken'>) {
  await api.post('/me/push-tokens', body);
}

export async function removePushToken(api: AxiosInstance, body: Schema<'DeviceToken'>) {
  await api.post('/me/push-tokens/remove', body);
}
