import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { ConfirmRow } from '@/components/ui/ConfirmRow';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import {
  useDeleteOrganization,
  useUpdateOrganization,
} from '@/hooks/Manage/useOrganizationMutations';
import { organizationFormSchema } from '@/schemas/organization';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';
import { returnToPortal } from '@/utils/navigation';

import { OrganizationFields } from './OrganizationFields';
import { OrganizationGate } from './OrganizationGate';
import { OwnersSection } from './OwnersSection';

function OrganizationForm({ organization }: { organization: Schema<'OrganizationRecord'> }) {
  const { id, name, type } = organization;
  const kind = type === 'club' ? 'club' : 'school';
  const form = useForm({
    resolver: zodResolver(organizationFormSchema),
    mode: 'onTouched',
    defaultValues: { name, type },
  });
  const update = useUpdateOrganization(id);
  const deletion = useDeleteOrganization(id, () => {
    form.reset();
    showToast(`${name} is deleted`);
    returnToPortal();
  });

  async function saveOrganization(fields: Schema<'OrganizationFields'>) {
    await update.mutateAsync(fields);
    showToast('Changes saved');
    returnToPortal();
  }

  return (
    <FormScreen title={name} form={form} onSubmit={saveOrganization} submitLabel="Save">
      <OrganizationFields control={form.control} />
      <OwnersSection organization={organization} />
      <ListGroup>
        <ConfirmRow
          isDestructive
          icon="trash-outline"
          title={`Delete ${kind}`}
          confirmation={{
            title: `Delete ${name}?`,
            message:
              'Its teams, rosters, events and games are deleted. Other clubs keep the games they played against you. This can’t be undone.',
            confirmationText: name,
            confirmLabel: 'Delete',
            onConfirm: () => deletion.mutateAsync(name),
          }}
        />
      </ListGroup>
    </FormScreen>
  );
}

export function OrganizationEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizationGate title="Club or school" organizationId={id}>
      {(organization) => <OrganizationForm organization={organization} />}
    </OrganizationGate>
  );
}
