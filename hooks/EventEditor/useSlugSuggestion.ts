import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { manageKeys } from '@/hooks/Manage/manageKeys';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { nameSchema } from '@/schemas/fields';
import { fetchSlugSuggestion } from '@/services/api/events';

const TYPING_DELAY_MS = 300;

/** An unused slug for `name`, which is the one that the server assigns when none is typed. */
export function useSlugSuggestion(name: string): string | undefined {
  const api = useApiClient();
  const debouncedName = useDebouncedValue(name.trim(), TYPING_DELAY_MS);
  const isValidName = nameSchema.safeParse(debouncedName).success;
  const { data } = useQuery({
    queryKey: manageKeys.slugSuggestion(debouncedName),
    queryFn: () => fetchSlugSuggestion(api, debouncedName),
    enabled: isValidName,
    placeholderData: keepPreviousData,
  });
  return isValidName ? data : undefined;
}
