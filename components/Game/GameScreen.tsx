import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { RefreshFailureNotice } from '@/components/Browse/RefreshFailureNotice';
import { ShareButton } from '@/components/Browse/ShareButton';
import { UnavailableState } from '@/components/Browse/UnavailableState';
import { FollowButton } from '@/components/Following/FollowButton';
import { MatchupBackground } from '@/components/ui/MatchupBackground';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { getAvailableData } from '@/hooks/Browse/availableData';
import { useLiveGame } from '@/hooks/Game/useLiveGame';
import type { Schema } from '@/types/api';
import { getMatchupName } from '@/utils/gameStatus';
import { getTeamInitials } from '@/utils/teamInitials';

import { BoxTab } from './box/BoxTab';
import { EventTitle } from './EventTitle';
import { GameSkeleton } from './GameSkeleton';
import { GameWithoutPlays } from './GameWithoutPlays';
import { LastUpdated } from './LastUpdated';
import { LineupsTab } from './lineups/LineupsTab';
import { PlaysTab } from './plays/PlaysTab';
import { ScoreHeader } from './ScoreHeader';
import { ShotsTab } from './shots/ShotsTab';

type Game = Schema<'GameDocument'>;

const TABS = [
  { value: 'box', label: 'Box' },
  { value: 'plays', label: 'Plays' },
  { value: 'shots', label: 'Shots' },
  { value: 'lineups', label: 'Lineups' },
];

function GameTabs({ game }: { game: Game }) {
  const [tab, setTab] = useState('box');
  return (
    <>
      <UnderlineTabs label="Game views" options={TABS} value={tab} onChange={setTab} />
      {tab === 'box' && <BoxTab game={game} />}
      {tab === 'plays' && <PlaysTab game={game} />}
      {tab === 'shots' && <ShotsTab game={game} />}
      {tab === 'lineups' && <LineupsTab game={game} />}
    </>
  );
}

function GameContent({ game }: { game: Game }) {
  const hasPlayLog = game.status !== 'scheduled' && game.resultType === 'plays';
  return (
    <>
      <ScoreHeader game={game} />
      <LastUpdated game={game} />
      {hasPlayLog ? <GameTabs game={game} /> : <GameWithoutPlays game={game} />}
    </>
  );
}

function buildHeaderProps(game: Game): ScreenHeaderProps {
  const { awayTeam, homeTeam } = game;
  return {
    title: `${getTeamInitials(awayTeam.name)} @ ${getTeamInitials(homeTeam.name)}`,
    titleContent: game.event && <EventTitle event={game.event} />,
    headerBackground: <MatchupBackground awayColor={awayTeam.color} homeColor={homeTeam.color} />,
    actions: (
      <>
        <FollowButton target={{ type: 'game', id: game.id }} variant="icon" color="onTeam" />
        <ShareButton
          label="Share game"
          subject={getMatchupName(game)}
          path={`/g/${game.shareSlug}`}
        />
      </>
    ),
  };
}

export function GameScreen() {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  const query = useLiveGame(slug);
  const availableGame = getAvailableData(query);
  return (
    <Screen {...(availableGame ? buildHeaderProps(availableGame) : { title: 'Game' })}>
      <RefreshFailureNotice query={query} />
      <QueryState
        query={query}
        skeleton={<GameSkeleton />}
        notFound={<UnavailableState noun="game" />}
      >
        {(game) => <GameContent game={game} />}
      </QueryState>
    </Screen>
  );
}
