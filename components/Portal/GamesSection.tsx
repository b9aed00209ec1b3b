import { router } from 'expo-router';

import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import { useManagedGames } from '@/hooks/Manage/useManagedGames';
import { useAssignedGames } from '@/hooks/Scoring/useAssignedGames';

import { AssignedGames } from './AssignedGames';
import { ManagedGameList } from './ManagedGameList';

type GamesSectionProps = { organizationId: string; teamId?: string };

export function GamesSection({ organizationId, teamId }: GamesSectionProps) {
  const games = useManagedGames(organizationId, { teamId });
  const assignedGames = useAssignedGames().data ?? [];
  // When the list cannot load, the games stored for offline scoring stand in for it.
  const isListUnavailable = !games.data && games.fetchStatus !== 'fetching';
  const otherGames = assignedGames.filter(({ id, isOperator }) => {
    const isListed = games.data?.some((game) => game.id === id);
    return isListUnavailable || (!isOperator && !isListed);
  });

  function openGameSetup() {
    router.push({ pathname: '/games/new', params: { organizationId, ...(teamId && { teamId }) } });
  }

  return (
    <>
      <AssignedGames games={otherGames} />
      <Section title="Games" action={{ label: 'New game', onPress: openGameSetup }}>
        <ManagedGameList
          games={games}
          emptyState={
            <StateView
              icon="basketball-outline"
              title="No games yet"
              message="Your opponent doesn’t need Tallyhoop. Just type their name."
              action={{ label: 'Schedule a game', onPress: openGameSetup }}
            />
          }
        />
      </Section>
    </>
  );
}
