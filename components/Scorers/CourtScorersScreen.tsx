import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { EditorGate } from '@/components/Portal/EditorGate';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import { useSetCourtScorers } from '@/hooks/EventEditor/useEventMutations';
import { useEventRecord } from '@/hooks/EventEditor/useEventRecord';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';
import { goBack } from '@/utils/navigation';

import { ScorerCodeControl } from './ScorerCodeControl';
import { ScorerEmailsField } from './ScorerEmailsField';

type CourtScorersFormProps = { event: Schema<'EventRecord'>; access: Schema<'CourtScorerAccess'> };

function CourtScorersForm({ event, access }: CourtScorersFormProps) {
  const { court, scorerEmails, scorerCode } = access;
  const form = useForm({
    defaultValues: { scorerEmails },
    values: { scorerEmails },
    resetOptions: { keepDirtyValues: true },
  });
  const update = useSetCourtScorers(event.id);

  async function saveScorers(values: { scorerEmails: string[] }) {
    await update.mutateAsync({ court, ...values });
    showToast('Scorers saved');
    goBack();
  }

  return (
    <FormScreen title={court} form={form} onSubmit={saveScorers} submitLabel="Save">
      <Section title="Scorers" subtitle={`For every ${event.name} game on this court`}>
        <ScorerCodeControl
          scope={{ eventId: event.id, court }}
          scopeName={`${court} at ${event.name}`}
          scorerCode={scorerCode}
        />
        <ScorerEmailsField control={form.control} name="scorerEmails" />
      </Section>
    </FormScreen>
  );
}

export function CourtScorersScreen() {
  const { id, court } = useLocalSearchParams<{ id: string; court: string }>();
  return (
    <EditorGate title={court} query={useEventRecord(id)}>
      {(event) => {
        const access = event.courtScorers.find((each) => each.court === court);
        if (access) return <CourtScorersForm event={event} access={access} />;
        return (
          <Screen title={court}>
            <StateView
              icon="search-outline"
              title="This court was removed"
              message="Go back to see the event’s courts."
            />
          </Screen>
        );
      }}
    </EditorGate>
  );
}
