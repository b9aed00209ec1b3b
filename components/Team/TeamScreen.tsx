import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { BANNER_BADGE_SIZE, PageBanner } from '@/components/Browse/PageBanner';
import { PageSkeleton } from '@/components/Browse/PageSkeleton';
import { RefreshFailureNotice } from '@/components/Browse/RefreshFailureNotice';
import { ShareButton } from '@/components/Browse/ShareButton';
import { UnavailableState } from '@/components/Browse/UnavailableState';
import { FollowButton } from '@/components/Following/FollowButton';
import { AppText } from '@/components/ui/AppText';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { PROGRAM_TYPE_OPTIONS } from '@/constants/programs';
import { LIMITED_FONT_SCALE } from '@/constants/tokens';
import { getAvailableData } from '@/hooks/Browse/availableData';
import { useTeamPage } from '@/hooks/Browse/useBrowseQueries';
import type { Schema } from '@/types/api';
import { describeRecord, formatRecord } from '@/utils/statFormat';
import { getTeamCaption } from '@/utils/teamCaption';

import { TeamGames } from './TeamGames';
import { TeamRoster } from './TeamRoster';
import { TeamStats } from './TeamStats';

type Team = Schema<'TeamPage'>;

const TABS = [
  { value: 'games', label: 'Games' },
  { value: 'roster', label: 'Roster' },
  { value: 'stats', label: 'Stats' },
];

function TeamBanner({ team }: { team: Team }) {
  const program = PROGRAM_TYPE_OPTIONS.find(({ value }) => value === team.programType);
  const subtitle = `${program?.label} · ${getTeamCaption(team)}`;
  return (
    <PageBanner
      color={team.color}
      badge={<TeamBadge team={team} size={BANNER_BADGE_SIZE} hasOutline />}
      title={team.name}
      subtitle={
        <AppText color="onTeam" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {subtitle}
        </AppText>
      }
      trailing={
        <View accessible aria-label={`Record: ${describeRecord(team.record)}`}>
          <AppText variant="display" color="onTeam" align="center">
            {formatRecord(team.record)}
          </AppText>
          <AppText
            variant="overline"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            color="onTeam"
            align="center"
          >
            Record
          </AppText>
        </View>
      }
    />
  );
}

function TeamHeaderActions({ team }: { team: Team }) {
  return (
    <>
      <FollowButton target={{ type: 'team', id: team.id }} variant="icon" color="onTeam" />
      <ShareButton label="Share team" subject={team.name} path={`/t/${team.id}`} />
    </>
  );
}

export function TeamScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [tab, setTab] = useState('games');
  const query = useTeamPage(id);
  const availableTeam = getAvailableData(query);
  return (
    <Screen
      title="Team"
      headerColor={availableTeam?.color}
      subheader={availableTeam && <TeamBanner team={availableTeam} />}
      actions={availableTeam && <TeamHeaderActions team={availableTeam} />}
    >
      <QueryState
        query={query}
        skeleton={<PageSkeleton />}
        notFound={<UnavailableState noun="team" />}
      >
        {(team) => (
          <>
            <RefreshFailureNotice query={query} />
            <UnderlineTabs label="Team views" options={TABS} value={tab} onChange={setTab} />
            {tab === 'games' ? (
              <TeamGames team={team} onRefresh={query.refetch} />
            ) : (
              <ScreenScrollView key={tab} onRefresh={query.refetch}>
                {tab === 'roster' ? <TeamRoster team={team} /> : <TeamStats team={team} />}
              </ScreenScrollView>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
