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
import { useImportSchedule, useSchedulePreview } from '@/hooks/EventEditor/useEventMutations';
import { useEventRecord } from '@/hooks/EventEditor/useEventRecord';
import { getErrorMessage } from '@/services/apiError';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';
import { getTimeZoneLabel } from '@/utils/timeZones';

import { ScheduleProblems } from './ScheduleProblems';
import { ScheduleReview } from './ScheduleReview';

const TITLE = 'Import schedule';

function buildExample({ startDate }: Schema<'EventRecord'>): string {
  return `Date, Time, Court, Home, Away\n${startDate}, 9:00 AM, 1, Hawks, Storm`;
}

function ScheduleImport({ event }: { event: Schema<'EventRecord'> }) {
  const [text, setText] = useState('');
  const previewing = useSchedulePreview(event.id);
  const saving = useImportSchedule(event.id);
  const problems = previewing.data?.problems ?? [];
  const reviewedPreview = problems.length === 0 ? previewing.data : undefined;
  const gameCount = reviewedPreview?.games.length ?? 0;
  const hasInput = text !== '' || gameCount > 0;

  function saveGames() {
    if (!previewing.variables) return;
    saving.mutate(previewing.variables, {
      onSuccess: ({ games }) => {
        showToast(`${formatCount(games.length, 'game')} added`);
        router.dismissTo(`/events/${event.id}`);
      },
    });
  }

  function startOver() {
    previewing.reset();
    saving.reset();
  }

  return (
    <Screen title={TITLE}>
      <ScreenScrollView maxWidth={FORM_MAX_WIDTH}>
        {reviewedPreview ? (
          <ScheduleReview preview={reviewedPreview} onStartOver={startOver} />
        ) : (
          <>
            {problems.length > 0 ? (
              <ScheduleProblems problems={problems} />
            ) : (
              <AppText variant="bodyLarge" color="textSecondary">
                Use the spreadsheet you already have, with a column each for date, time, court, home
                and away. Times are read as {getTimeZoneLabel(event.timeZone)}, and you check every
                game before anything is saved.
              </AppText>
            )}
            <ImportSourceForm
              label="Paste your schedule"
              placeholder={buildExample(event)}
              text={text}
              onChangeText={setText}
              onPreview={previewing.mutateAsync}
            />
          </>
        )}
      </ScreenScrollView>
      {gameCount > 0 && (
        <ScreenFooter>
          <SubmitButton
            label={`Import ${formatCount(gameCount, 'game')}`}
            submit={saveGames}
            isSubmitting={saving.isPending}
            errorMessage={saving.error && getErrorMessage(saving.error)}
          />
        </ScreenFooter>
      )}
      <LeaveGuard hasUnsavedInput={hasInput && (saving.isIdle || saving.isError)} />
    </Screen>
  );
}

export function ScheduleImportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorGate title={TITLE} query={useEventRecord(id)}>
      {(event) => <ScheduleImport event={event} />}
    </EditorGate>
  );
}
