import { downloadBytes } from '@/services/device/files';
import { SESSION_STORAGE_KEY } from '@/services/device/secureTokenStore';
import type { Services } from '@/services/types';

import { BrowserDateTimeInput } from './BrowserDateTimeInput';

/** What a browser lacks: a keychain, a share sheet, file URIs and the native date picker. */
export const browserServices = {
  tokenStore: {
    read: async () => localStorage.getItem(SESSION_STORAGE_KEY),
    write: async (session) => localStorage.setItem(SESSION_STORAGE_KEY, session),
    clear: async () => localStorage.removeItem(SESSION_STORAGE_KEY),
  },

  shareText: async (message) => console.info(`Share sheet: ${message}`),

  async shareFile(download) {
    const link = document.createElement('a');
    const bytes = await downloadBytes(download);
    link.href = URL.createObjectURL(new Blob([bytes], { type: download.mimeType }));
    link.download = download.fileName;
    link.click();
  },

  createTextFile(text) {
    const uri = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
    return { uri, name: 'pasted.txt', mimeType: 'text/plain' };
  },

  async appendFile(formData, fieldName, file) {
    const response = await fetch(file.uri);
    formData.append(fieldName, await response.blob(), file.name);
  },

  DateTimeInput: BrowserDateTimeInput,
} satisfies Partial<Services>;
