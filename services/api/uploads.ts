import type { AxiosInstance } from 'axios';

import { FILE_TRANSFER_TIMEOUT_MS } from '../apiClient';
import type { LocalFile, Services } from '../types';

/** Builds a multipart body with one part named `file`. */
export async function createFileForm({ appendFile }: Services, file: LocalFile): Promise<FormData> {
  const formData = new FormData();
  await appendFile(formData, 'file', file);
  return formData;
}

export async function postFileForm<Result>(api: AxiosInstance, path: string, formData: FormData) {
  const response = await api.post<Result>(path, formData, { timeout: FILE_TRANSFER_TIMEOUT_MS });
  return response.data;
}
