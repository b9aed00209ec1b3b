import type { AxiosInstance } from 'axios';

import type { Schema } from '@/types/api';

export async function fetchSubscription(api: AxiosInstance) {
  return (await api.get<Schema<'Subscription'>>('/me/subscription')).data;
}

export async function submitReceipt(api: AxiosInstance, body: Schema<'PurchaseReceipt'>) {
  return (await api.post<Schema<'Subscription'>>('/me/subscription', body)).data;
}
