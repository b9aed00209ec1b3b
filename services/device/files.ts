import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { FILE_TRANSFER_TIMEOUT_MS } from '../apiClient';
import type { FileDownload, LocalFile } from '../types';

export async function downloadBytes({ api, path }: FileDownload): Promise<Uint8Array<ArrayBuffer>> {
  const { data } = await api.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(data);
}

/** expo-sharing takes only local files, so the download is written to the cache first. */
export async function shareFile(download: FileDownload): Promise<void> {
  const bytes = await downloadBytes(download);
  const file = new File(Paths.cache, download.fileName.replace(/[^\w.-]+/g, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  await Sharing.shareAsync(file.uri, { mimeType: download.mimeType });
}

export async function pickDocument(mimeTypes: string[]): Promise<LocalFile | null> {
  const { assets } = await DocumentPicker.getDocumentAsync({ type: mimeTypes });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType ?? 'application/octet-stream',
  };
}

export function createTextFile(text: string): LocalFile {
  const file = new File(Paths.cache, 'pasted.txt');
  file.create({ overwrite: true });
  file.write(text);
  return { uri: file.uri, name: file.name, mimeType: 'text/plain' };
}

export async function appendFile(formData: FormData, fieldName: string, file: LocalFile) {
  // React Native's FormData streams a part from its uri; the DOM typings only know Blob.
  const part = { uri: file.uri, name: file.name, type: file.mimeType };
  formData.append(fieldName, part as unknown as Blob);
}
