import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSessionStore } from '@/contexts/SessionContext';
import { deleteAccount } from '@/services/api/accounts';
import { clearSession } from '@/services/sessionStore';
import { showToast } from '@/store/toastStore';

export function useDeleteAccount() {
  const api = useApiClient();
  const store = useSessionStore();
  const { tokenStore } = useServices();
  return useMutation({
    mutationFn: async () => {
      await deleteAccount(api);
      await clearSession(store, tokenStore);
    },
    onSuccess: () => showToast('Your account is deleted'),
  });
}
