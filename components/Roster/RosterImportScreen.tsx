import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ImportSourceForm } from '@/components/Import/ImportSourceForm';
import { EditorGate } from '@/components/Portal/EditorGate';
import { AppText } from '@/components/ui/AppText';
import { LeaveGuard } from '@/components/ui/form/LeaveGuard';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { FORM_MAX_WIDTH } from '@/constants/tokens';
import { useRosterImportDraft } from '@/hooks/Roster/useRosterImportDraft';
import { useImportRoster } from '@/hooks/Roster/useRosterMutations';
import { useTeamRecord } from '@/hooks/TeamEditor/useTeamRecord';
import { getErrorMessage } from '@/services/apiError';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';

import { RosterImportReview } from './RosterImportReview';

const TITLE = 'Import roster';

function describeResult({
  addedCount,
  updatedCount,
  unchangedCount,
}: Schema<'RosterImportResult'>) {
  return [
    `${formatCount(addedCount, 'player')} added`,
    updatedCount > 0 && `${updatedCount} updated`,
    unchangedCount > 0 && `${unchangedCount} already on the roster`,
  ]
    .filter(Boolean)
    .join(', ');
}

function RosterImport({ team }: { team: Schema<'TeamRecord'> }) {
  const [text, setText] = useState('');
  const { draft, loadDraft, clearDraft, swapNames, removePlayer } = useRosterImportDraft();
  const saving = useImportRoster(team.id);
  const players = draft?.players ?? [];
  const hasInput = text !== '' || draft !== null;

  function savePlayers() {
    saving.mutate(players, {
      onSuccess: (result) => {
        showToast(describeResult(result));
        router.dismissTo(`/teams/${team.id}/roster`);
      },
    });
  }

  return (
    <Screen title={TITLE}>
      <ScreenScrollView maxWidth={FORM_MAX_WIDTH}>
        {draft ? (
          <RosterImportReview
            draft={draft}
            color={team.color}
            onRemove={removePlayer}
            onSwapNames={swapNames}
            onStartOver={clearDraft}
          />
        ) : (
          <>
            <AppText variant="bodyLarge" color="textSecondary">
              Use the list you already have. We read only names and jersey numbers, and you check
              them before anything is saved.
            </AppText>
            <ImportSourceForm
              label="Paste your roster"
              placeholder={'12 Maya Rivera\n3 Zoë Kim\n00 Lucía Peña'}
              text={text}
              onChangeText={setText}
              onPreview={loadDraft}
            />
          </>
        )}
      </ScreenScrollView>
      {players.length > 0 && (
        <ScreenFooter>
          <SubmitButton
            label={`Import ${formatCount(players.length, 'player')}`}
            submit={savePlayers}
            isSubmitting={saving.isPending}
            errorMessage={saving.error && getErrorMessage(saving.error)}
          />
        </ScreenFooter>
      )}
      <LeaveGuard hasUnsavedInput={hasInput && (saving.isIdle || saving.isError)} />
    </Screen>
  );
}

export function RosterImportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorGate title={TITLE} query={useTeamRecord(id)}>
      {(team) => <RosterImport team={team} />}
    </EditorGate>
  );
}
