import { GameSectionList } from '@/components/Browse/GameSectionList';
import { buildPagedSection } from '@/components/Browse/pagedSection';
import { StateView } from '@/components/ui/StateView';
import type { Schema } from '@/types/api';

import { TeamActions } from './TeamActions';

type TeamGamesProps = { team: Schema<'TeamPage'>; onRefresh: () => Promise<unknown> };

export function TeamGames({ team, onRefresh }: TeamGamesProps) {
  const { id: teamId, schedule, results } = team;
  const startedGames = schedule.items.filter(({ status }) => status === 'live');
  const upcomingGames = schedule.items.filter(({ status }) => status === 'scheduled');
  const upcomingPage = { ...schedule, items: upcomingGames };
  return (
    <GameSectionList
      header={<TeamActions team={team} />}
      sections={[
        { key: 'started', heading: { title: 'In progress' }, games: startedGames },
        buildPagedSection('Upcoming', upcomingPage, { status: 'scheduled', teamId }),
        buildPagedSection('Results', results, { status: 'final', teamId }),
      ]}
      emptyState={
        <StateView
          icon="calendar-outline"
          title="No games yet"
          message="Follow this team to hear when it plays."
        />
      }
      onRefresh={onRefresh}
    />
  );
}
