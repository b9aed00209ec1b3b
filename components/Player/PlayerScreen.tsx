import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { BANNER_BADGE_SIZE, PageBanner } from '@/components/Browse/PageBanner';
import { PageSkeleton } from '@/components/Browse/PageSkeleton';
import { RefreshFailureNotice } from '@/components/Browse/RefreshFailureNotice';
import { UnavailableState } from '@/components/Browse/UnavailableState';
import { PlayerPrivacyRow } from '@/components/PlayerPrivacy/PlayerPrivacyRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { JerseyDisc } from '@/components/ui/JerseyDisc';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { getAvailableData } from '@/hooks/Browse/availableData';
import { usePlayerPage } from '@/hooks/Browse/useBrowseQueries';
import type { Schema } from '@/types/api';

import { PlayerStats } from './PlayerStats';

function PlayerBanner({ player: { displayName, jersey, team } }: { player: Schema<'PlayerPage'> }) {
  const styles = useStyles();
  return (
    <PageBanner
      color={team.color}
      badge={
        <View style={styles.ring}>
          <JerseyDisc jersey={jersey} color={team.color} size={BANNER_BADGE_SIZE} />
        </View>
      }
      title={displayName}
      subtitle={
        <Touchable
          role="link"
          disabled={!team.hasPage}
          onPress={() => router.push(`/t/${team.id}`)}
          style={styles.teamLink}
        >
          <AppText variant="bodyMedium" color="onTeam" numberOfLines={1} style={styles.teamName}>
            {team.name}
          </AppText>
          {team.hasPage && <Icon name="chevron-forward" size={14} color="onTeam" />}
        </Touchable>
      }
    />
  );
}

export function PlayerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlayerPage(id);
  const availablePlayer = getAvailableData(query);
  return (
    <Screen
      title="Player"
      headerColor={availablePlayer?.team.color}
      subheader={availablePlayer && <PlayerBanner player={availablePlayer} />}
    >
      <QueryState
        query={query}
        skeleton={<PageSkeleton />}
        notFound={<UnavailableState noun="player" />}
      >
        {(player) => (
          <>
            <RefreshFailureNotice query={query} />
            <ScreenScrollView onRefresh={query.refetch}>
              <PlayerStats player={player} />
              <PlayerPrivacyRow title="Is this your child?" />
            </ScreenScrollView>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: { borderWidth: 2, borderColor: colors.onTeam, borderRadius: radius.full },
  // The negative margin keeps a full-size touch target from spreading the two lines apart.
  teamLink: {
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -spacing.md + 2,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  teamName: { flexShrink: 1 },
}));
