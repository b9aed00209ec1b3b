import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useManagedGames } from '@/hooks/Manage/useManagedGames';
import { useTeamRecord } from '@/hooks/TeamEditor/useTeamRecord';
import type { Schema } from '@/types/api';

type ChecklistKey = keyof Schema<'TeamChecklist'>;

const ITEMS: { key: ChecklistKey; title: string; description: string }[] = [
  { key: 'logo', title: 'Team logo', description: 'Shown on box scores and stat sheets' },
  { key: 'social', title: 'Social links', description: 'Shown on your team page' },
  { key: 'roster', title: 'Roster', description: 'Type it, paste it or import a file' },
  { key: 'game', title: 'First game', description: 'Pick an opponent and a start time' },
  { key: 'scorer', title: 'Scorer assigned', description: 'Invite one by e-mail or with a code' },
];

function useItemPaths({ id, organizationId }: Schema<'TeamRecord'>): Record<ChecklistKey, string> {
  const games = useManagedGames(organizationId, { teamId: id }).data;
  const upcomingGame = games?.find((game) => game.canEdit && game.status !== 'final');
  const newGamePath = `/games/new?organizationId=${organizationId}&teamId=${id}`;
  return {
    logo: `/teams/${id}/edit`,
    social: `/teams/${id}/edit`,
    roster: `/teams/${id}/roster`,
    game: newGamePath,
    scorer: upcomingGame ? `/games/${upcomingGame.id}/edit` : newGamePath,
  };
}

function ChecklistProgress({ completeCount }: { completeCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          Team setup
        </AppText>
        <AppText color="textSecondary">{`${completeCount} of ${ITEMS.length} complete`}</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * completeCount) / ITEMS.length}%` }]} />
      </View>
    </View>
  );
}

function Checklist({ team }: { team: Schema<'TeamRecord'> }) {
  const itemPaths = useItemPaths(team);
  const [isExpanded, setIsExpanded] = useState(false);
  const completeCount = ITEMS.filter(({ key }) => team.checklist[key]).length;

  if (completeCount === ITEMS.length && !isExpanded) {
    return (
      <ListGroup>
        <ListRow
          leading={<Icon name="checkmark-circle" size={28} color="green" />}
          title="Setup complete"
          trailing={<Icon name="chevron-down" size={18} color="textMuted" />}
          onPress={() => setIsExpanded(true)}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <ChecklistProgress completeCount={completeCount} />
      {ITEMS.map(({ key, title, description }) => {
        const isComplete = team.checklist[key];
        return (
          <ListRow
            key={key}
            leading={
              <Icon
                name={isComplete ? 'checkmark-circle' : 'ellipse-outline'}
                size={28}
                color={isComplete ? 'green' : 'outline'}
              />
            }
            title={title}
            description={isComplete ? undefined : description}
            accessibilityLabel={`${title}, ${isComplete ? 'complete' : 'to do'}`}
            onPress={() => router.push(itemPaths[key])}
          />
        );
      })}
    </ListGroup>
  );
}

export function SetupChecklist({ teamId }: { teamId: string }) {
  const team = useTeamRecord(teamId);
  return (
    <QueryState query={team} skeleton={<SkeletonList rowCount={1} rowHeight={56} />}>
      {(record) => <Checklist team={record} />}
    </QueryState>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: spacing.sm, padding: spacing.lg },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  track: { height: 4, borderRadius: radius.full, backgroundColor: colors.divider },
  progress: { height: 4, borderRadius: radius.full, backgroundColor: colors.green },
}));
