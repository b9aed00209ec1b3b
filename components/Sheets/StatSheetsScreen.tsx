import { router, useLocalSearchParams } from 'expo-router';

import { SignInGate } from '@/components/SignIn/SignInGate';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Select } from '@/components/ui/Select';
import { StateView } from '@/components/ui/StateView';
import { useSession } from '@/contexts/SessionContext';
import { useStaffedTeams } from '@/hooks/Sheets/useSheetQueries';
import type { Schema } from '@/types/api';

import { TeamSheets } from './TeamSheets';

function NoTeamsState() {
  const email = useSession().user?.email ?? 'your verified e-mail address';
  return (
    <ScreenScrollView>
      <StateView
        icon="document-text-outline"
        title="No team lists you as a coach"
        message={`Ask your club or school to add ${email} as a coach. The team’s stat sheets will appear here.`}
      />
    </ScreenScrollView>
  );
}

function SelectedTeamSheets({ teams }: { teams: Schema<'TeamSummary'>[] }) {
  const { teamId } = useLocalSearchParams<{ teamId?: string }>();
  const team = teams.find(({ id }) => id === teamId) ?? teams[0];
  if (!team) return <NoTeamsState />;
  const options = teams.map(({ id, name, ageGroup, season }) => ({
    value: id,
    label: [name, ageGroup, season].filter(Boolean).join(' · '),
  }));
  return (
    <TeamSheets team={team}>
      <Select
        label="Team"
        options={options}
        value={team.id}
        onChange={(id) => router.setParams({ teamId: id })}
      />
    </TeamSheets>
  );
}

function StatSheets() {
  return (
    <QueryState query={useStaffedTeams()}>
      {(teams) => <SelectedTeamSheets teams={teams} />}
    </QueryState>
  );
}

export function StatSheetsScreen() {
  return (
    <Screen title="Stat sheets">
      <SignInGate
        icon="document-text-outline"
        title="Your team’s stat sheets"
        message="Sign in with the e-mail address that your club or school lists for you as a coach."
      >
        <StatSheets />
      </SignInGate>
    </Screen>
  );
}
