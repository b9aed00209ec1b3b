import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { FormSheet } from '@/components/ui/form/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RemovableRow } from '@/components/ui/RemovableRow';
import { Section } from '@/components/ui/Section';
import { useAddOwner, useRemoveOwner } from '@/hooks/Manage/useOrganizationMutations';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { ownerFormSchema } from '@/schemas/organization';
import type { Schema } from '@/types/api';

type OrganizationProps = { organization: Schema<'OrganizationRecord'> };

function AddOwnerSheet({ organization, onClose }: OrganizationProps & { onClose: () => void }) {
  const addition = useAddOwner(organization.id);
  const form = useForm({ resolver: zodResolver(ownerFormSchema), defaultValues: { email: '' } });
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmit(form, ({ email }) => addition.mutateAsync(email).then(onClose));
  return (
    <FormSheet
      title="Add an owner"
      submitLabel="Add owner"
      submission={submission}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label="E-mail address"
        hint="They get access when they sign in with this address. We don’t e-mail them."
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="email-address"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}

function OwnerRow({ organization, owner }: OrganizationProps & { owner: Schema<'OwnerRecord'> }) {
  const removal = useRemoveOwner(organization.id);
  const name = owner.displayName ?? owner.email ?? 'Owner';
  const rowProps = {
    icon: 'person-outline',
    title: owner.isCurrentUser ? `${name} (you)` : name,
    description: (owner.displayName && owner.email) ?? undefined,
  } as const;

  if (organization.owners.length === 1) return <ListRow {...rowProps} />;
  return (
    <RemovableRow
      {...rowProps}
      confirmation={{
        title: owner.isCurrentUser ? `Leave ${organization.name}?` : `Remove ${name}?`,
        message: `${owner.isCurrentUser ? 'You' : 'They'} will no longer manage its teams, rosters or games.`,
        confirmLabel: owner.isCurrentUser ? 'Leave' : 'Remove',
        onConfirm: () => removal.mutateAsync(owner.id),
      }}
    />
  );
}

export function OwnersSection({ organization }: OrganizationProps) {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section
      title="Owners"
      subtitle="They manage every team and see full names"
      action={{ label: 'Add an owner', onPress: () => setIsAdding(true) }}
    >
      <ListGroup>
        {organization.owners.map((owner) => (
          <OwnerRow key={owner.id} organization={organization} owner={owner} />
        ))}
      </ListGroup>
      {isAdding && <AddOwnerSheet organization={organization} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
