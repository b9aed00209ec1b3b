import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useManageMutation } from '@/hooks/Manage/useManageMutation';
import {
  createEvent,
  deleteEvent,
  importSchedule,
  previewScheduleImport,
  setCourtScorers,
  updateEvent,
} from '@/services/api/events';
import type { Schema } from '@/types/api';

export function useCreateEvent() {
  return useManageMutation(createEvent);
}

export function useUpdateEvent(eventId: string) {
  return useManageMutation((api, fields: Schema<'EventFields'>) =>
    updateEvent(api, eventId, fields),
  );
}

/** `onDeleted` runs before the refetch, so that the editor closes before its record is gone. */
export function useDeleteEvent(eventId: string, onDeleted: () => void) {
  return useManageMutation((api) => deleteEvent(api, eventId).then(onDeleted));
}

export function useSetCourtScorers(eventId: string) {
  return useManageMutation((api, update: Schema<'CourtScorersUpdate'>) =>
    setCourtScorers(api, eventId, update),
  );
}

/** Its `variables` hold the previewed file, which saving uploads again. */
export function useSchedulePreview(eventId: string) {
  const api = useApiClient();
  return useMutation({
    mutationFn: (fileForm: FormData) => previewScheduleImport(api, eventId, fileForm),
  });
}

export function useImportSchedule(eventId: string) {
  return useManageMutation((api, fileForm: FormData) => importSchedule(api, eventId, fileForm));
}
