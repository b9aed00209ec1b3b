import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/tokens';
import { useGameQueue, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { LocalGame, QueuedAction } from '@/services/playQueue/types';
import { formatClock } from '@/utils/gameClock';
import { groupBy } from '@/utils/groupBy';
import { getPeriodLabel } from '@/utils/periods';
import { findPlayTeam } from '@/utils/scoring/describePlay';

import { getRowText } from '../describeLogRow';

const PAGE_SIZE = 10;

function describeAction({ plays, rosterChange }: QueuedAction, localGame: LocalGame) {
  const { game, tracking } = localGame;
  const row = localGame.getLogRows().find(({ entry }) => entry.id === plays[0]?.id);
  if (!row) {
    const title = rosterChange?.jersey
      ? `Jersey #${rosterChange.jersey}`
      : 'Player without a jersey';
    return { title, description: rosterChange && findPlayTeam(rosterChange, game)?.name };
  }
  const parts = [
    getPeriodLabel(row.entry.period, game.periods),
    tracking.tracksClock && formatClock(row.entry.clockSec),
    plays.length > 1 && `with ${plays.length - 1} more`,
  ];
  return { title: getRowText(row, localGame), description: parts.filter(Boolean).join(' · ') };
}

/** Lists actions that were refused for the same reason, a page at a time. */
function ReasonGroup({ reason, actions }: { reason?: string; actions: QueuedAction[] }) {
  const gameQueue = useGameQueue();
  const localGame = useLocalGame((game) => game);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <AppText color="textSecondary">{reason}</AppText>
      <ListGroup>
        {actions.slice(0, visibleCount).map((action) => {
          const { title, description } = describeAction(action, localGame);
          const resendButton = (
            <Button
              variant="outline"
              size="compact"
              label="Resend"
              accessibilityLabel={`Resend ${title}`}
              onPress={() => gameQueue.resendActions([action])}
            />
          );
          return (
            <ListRow
              key={action.index}
              title={title}
              description={description}
              trailing={resendButton}
            />
          );
        })}
        {actions.length > visibleCount && (
          <ListRow
            title={`Show more (${actions.length - visibleCount})`}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </>
  );
}

function ReasonGroups({ actions }: { actions: QueuedAction[] }) {
  return [...groupBy(actions, (action) => action.reason)].map(([reason, reasonActions]) => (
    <ReasonGroup key={reason} reason={reason} actions={reasonActions} />
  ));
}

/** The actions that the server refused. None is ever deleted: each can be sent again. */
export function ReviewList() {
  const gameQueue = useGameQueue();
  const actions = useLocalGame((game) => game.reviewActions);
  const rejected = actions.filter((action) => action.status === 'rejected');
  const setAside = actions.filter((action) => action.status === 'setAside');
  return (
    <>
      {rejected.length > 0 && (
        <Section title="Needs review">
          <ReasonGroups actions={rejected} />
          <View style={styles.buttons}>
            <Button
              variant="outline"
              label="Set all aside"
              onPress={() => gameQueue.setActionsAside(rejected)}
              style={styles.button}
            />
            <Button
              label="Resend all"
              onPress={() => gameQueue.resendActions(rejected)}
              style={styles.button}
            />
          </View>
        </Section>
      )}
      {setAside.length > 0 && (
        <Section title="Set aside" subtitle="Kept on this device, and not counted">
          <ReasonGroups actions={setAside} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
