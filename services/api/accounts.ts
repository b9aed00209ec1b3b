import type { AxiosInstance } from 'axios';

import type { Schema } from '@/types/api';

export async function fetchAuthProvider(api: AxiosInstance) {
  return (await api.get<Schema<'AuthProvider'>>('/auth/provider')).data;
}

export async function exchangeAuthorizationCode(api: AxiosInstance, body: Schema<'SignInRequest'>) {
  return (await api.post<Schema<'UserSession'>>('/auth/signin', body)).data;
}

export async function renewSession(api: AxiosInstance) {
  return (await api.post<Schema<'UserSession'>>('/auth/renew')).data;
}

export async function deleteAccount(api: AxiosInstance) {
  await api.delete('/me');
}
