import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useServices } from '@/contexts/ServicesContext';
import { subscriptionKeys } from '@/hooks/Subscription/subscriptionKeys';
import { exportVerifiedCopy, resendSheet } from '@/services/api/sheets';
import { getVerifiedCopyFile, type ExportFile } from '@/services/exportFiles';

import { sheetKeys } from './sheetKeys';

export function useShareFile() {
  const api = useApiClient();
  const { shareFile } = useServices();
  return useMutation({ mutationFn: (file: ExportFile) => shareFile({ api, ...file }) });
}

/** Exports a sheet by id and opens the share sheet. Fails with status 402 past the quota. */
export function useExportVerifiedCopy() {
  const api = useApiClient();
  const { shareFile } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(sheetId: string) {
      const copy = await exportVerifiedCopy(api, { sheetId });
      void queryClient.invalidateQueries({ queryKey: sheetKeys.all });
      void queryClient.invalidateQueries({ queryKey: subscriptionKeys.status });
      await shareFile({ api, ...getVerifiedCopyFile(copy) });
    },
  });
}

export function useResendSheet(sheetId: string) {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => resendSheet(api, sheetId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: sheetKeys.all }),
  });
}
