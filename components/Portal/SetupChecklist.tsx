import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { radius } from '@/constants/tokens';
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

function Checklist({ team }: { team: Schema<'TeamRecord'> }) {
  const styles = useStyles();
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
    <Section title="Team setup" subtitle={`${completeCount} of ${ITEMS.length} complete`}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * completeCount) / ITEMS.length}%` }]} />
      </View>
      <ListGroup>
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
    </Section>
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
  track: { height: 4, borderRadius: radius.full, backgroundColor: colors.card },
  progress: { height: 4, borderRadius: radius.full, backgroundColor: colors.green },
}));
