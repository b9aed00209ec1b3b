import {
  addOwner,
  createOrganization,
  deleteOrganization,
  removeOwner,
  updateOrganization,
} from '@/services/api/organizations';
import type { Schema } from '@/types/api';

import { useManageMutation } from './useManageMutation';

export function useCreateOrganization() {
  return useManageMutation(createOrganization);
}

export function useUpdateOrganization(organizationId: string) {
  return useManageMutation((api, fields: Schema<'OrganizationFields'>) =>
    updateOrganization(api, organizationId, fields),
  );
}

/** `onDeleted` runs before the refetch, so that the editor closes before its record is gone. */
export function useDeleteOrganization(organizationId: string, onDeleted: () => void) {
  return useManageMutation((api, confirmationName: string) =>
    deleteOrganization(api, organizationId, confirmationName).then(onDeleted),
  );
}

export function useAddOwner(organizationId: string) {
  return useManageMutation((api, email: string) => addOwner(api, organizationId, email));
}

export function useRemoveOwner(organizationId: string) {
  return useManageMutation((api, ownerId: string) => removeOwner(api, organizationId, ownerId));
}
