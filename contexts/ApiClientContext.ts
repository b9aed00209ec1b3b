import type { AxiosInstance } from 'axios';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const ApiClientContext = createContext<AxiosInstance | null>(null);

export function useApiClient(): AxiosInstance {
  return useRequiredContext(ApiClientContext, 'ApiClientContext');
}
