import { router } from 'expo-router';
import { useState } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ShareSheet } from '@/components/ui/ShareSheet';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { getMatchupName } from '@/utils/gameStatus';

import { ReopenSheet } from './ReopenSheet';

function describeLock(isOperator: boolean, hasRejectedPlays: boolean): string {
  const remedy = hasRejectedPlays ? 'count the plays below' : 'correct it';
  return isOperator
    ? `This game is final and read-only. Reopen it to ${remedy}.`
    : `This game is final and read-only. Ask its organizer to reopen it to ${remedy}.`;
}

export function FinalActions() {
  const game = useLocalGame((localGame) => localGame.game);
  const hasRejectedPlays = useLocalGame(({ sync }) => sync.rejectedCount > 0);
  const [openSheet, setOpenSheet] = useState<'share' | 'reopen' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const path = `/g/${game.shareSlug}` as const;
  return (
    <>
      <Notice
        tone={hasRejectedPlays ? 'warning' : 'info'}
        message={describeLock(game.isOperator, hasRejectedPlays)}
      />
      <ListGroup>
        <ListRow
          icon="stats-chart-outline"
          title="View the public box score"
          onPress={() => router.push(path)}
        />
        <ListRow
          icon="share-outline"
          title="Share the final score"
          onPress={() => setOpenSheet('share')}
        />
        {game.isOperator && (
          <ListRow
            icon="lock-open-outline"
            title="Reopen game"
            onPress={() => setOpenSheet('reopen')}
          />
        )}
      </ListGroup>
      <ShareSheet
        isOpen={openSheet === 'share'}
        title="Share the final score"
        path={path}
        message={getMatchupName(game)}
        onClose={closeSheet}
      />
      <ReopenSheet isOpen={openSheet === 'reopen'} onClose={closeSheet} />
    </>
  );
}
