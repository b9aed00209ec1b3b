import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { spacing } from '@/constants/tokens';
import { useCoarseTime } from '@/hooks/useCoarseTime';
import type { Schema } from '@/types/api';
import { DISPLAY_SIDES } from '@/utils/gameSides';
import { groupBy } from '@/utils/groupBy';
import { formatStartDay, formatStartTime } from '@/utils/scheduleDates';

const PAGE_SIZE = 100;

type ImportedGame = Schema<'ImportedGame'>;

function GameRow({ game, timeZone }: { game: ImportedGame; timeZone: string }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.slot}>
        <AppText variant="bodyMedium">{formatStartTime(game.startAt, timeZone)}</AppText>
        <AppText variant="cell" color="textSecondary">
          {game.court ?? 'No court'}
        </AppText>
      </View>
      <View style={styles.teams}>
        {DISPLAY_SIDES.map((side) => (
          <View key={side} style={styles.team}>
            <AppText variant="label" style={styles.teamName}>
              {side === 'home' ? `at ${game.home.name}` : game.away.name}
            </AppText>
            {game[side].teamId && <Chip tone="green" icon="checkmark" label="Roster" />}
          </View>
        ))}
      </View>
    </View>
  );
}

export function ImportedGameList({ games, timeZone }: Schema<'ScheduleImport'>) {
  const nowMs = useCoarseTime();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleGames = [...games]
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt))
    .slice(0, visibleCount);
  const gamesByDay = groupBy(visibleGames, (game) => formatStartDay(game.startAt, timeZone, nowMs));
  return (
    <>
      {[...gamesByDay].map(([day, dayGames]) => (
        <View key={day} style={styles.day}>
          <AppText role="heading" variant="overline" color="textSecondary">
            {day}
          </AppText>
          <ListGroup>
            {dayGames.map((game) => (
              <GameRow key={game.rowNumber} game={game} timeZone={timeZone} />
            ))}
          </ListGroup>
        </View>
      ))}
      {games.length > visibleCount && (
        <Button
          variant="outline"
          label="Show more games"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  slot: { width: '30%', gap: 2 },
  teams: { flex: 1, gap: 2 },
  team: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  teamName: { flex: 1 },
});
