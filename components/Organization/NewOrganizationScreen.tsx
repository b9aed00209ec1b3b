import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { EditorGate } from '@/components/Portal/EditorGate';
import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useCreateOrganization } from '@/hooks/Manage/useOrganizationMutations';
import { useOrganizations } from '@/hooks/Manage/useOrganizations';
import { organizationFormSchema } from '@/schemas/organization';
import { selectPortalScope } from '@/store/portalStore';
import type { Schema } from '@/types/api';

import { OrganizationFields } from './OrganizationFields';

const TITLE = 'New club or school';

function NewOrganizationForm() {
  const creation = useCreateOrganization();
  const form = useForm<Schema<'OrganizationFields'>>({
    resolver: zodResolver(organizationFormSchema),
    mode: 'onTouched',
    defaultValues: { name: '', type: 'club' },
  });

  async function saveOrganization(fields: Schema<'OrganizationFields'>) {
    const { id } = await creation.mutateAsync(fields);
    selectPortalScope(id);
    router.replace(`/teams/new?organizationId=${id}`);
  }

  return (
    <FormScreen title={TITLE} form={form} onSubmit={saveOrganization} submitLabel="Continue">
      <AppText variant="bodyLarge" color="textSecondary">
        Your teams, games and events all live here. Next, you’ll add your first team.
      </AppText>
      <OrganizationFields control={form.control} />
    </FormScreen>
  );
}

export function NewOrganizationScreen() {
  return (
    <EditorGate title={TITLE} query={useOrganizations()}>
      {() => <NewOrganizationForm />}
    </EditorGate>
  );
}
