import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { TrackingSwitches } from '@/components/Capture/overlays/TrackingSwitches';
import { SyncAlert } from '@/components/GameLog/SyncAlert';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MatchupBackground } from '@/components/ui/MatchupBackground';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { LINEUP_SIZE } from '@/constants/console';
import { FORM_MAX_WIDTH, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useGameActions, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { LocalGame } from '@/services/playQueue/types';
import { formatCount } from '@/utils/formatCount';
import { DISPLAY_SIDES, getTeam } from '@/utils/gameSides';

import { countStarters, StarterPicker } from './StarterPicker';

/** A warning only: a team may be short-handed, or left to a second scorer. */
function getStarterWarning(state: LocalGame): string | null {
  if (!state.tracking.tracksSubstitutions) return null;
  const side = DISPLAY_SIDES.find(
    (other) => state.rosters[other].length > 0 && countStarters(state, other) !== LINEUP_SIZE,
  );
  if (!side) return null;
  const { name } = getTeam(state.game, side);
  const starterCount = countStarters(state, side);
  return starterCount === 0
    ? `Tap five starters for ${name}, or start with their whole roster.`
    : `${formatCount(starterCount, 'starter')} for ${name}. A lineup is five.`;
}

function StartFooter() {
  const styles = useStyles();
  const actions = useGameActions();
  const warning = useLocalGame(getStarterWarning);
  useChangeAnnouncement(warning);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <AppText color={warning ? 'yellow' : 'textSecondary'} align="center">
        {warning ?? 'Start at tip-off. The game goes live for everyone who follows it.'}
      </AppText>
      <Button
        size="large"
        icon="basketball"
        label="Start game"
        onPress={actions.startGame}
        style={styles.button}
      />
    </View>
  );
}

/** What to track and who starts. Both stay a draft until the scorer starts the game. */
export function StartScreen() {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { awayTeam, homeTeam } = useLocalGame(({ game }) => game);
  const rules = useLocalGame((state) => state.rules);
  const rulesText = `${rules.periods} × ${rules.periodMinutes} min · foul out at ${rules.foulOutCount} · ${formatCount(rules.timeoutCount, 'timeout')}`;
  return (
    <Screen
      title="Before tip-off"
      headerBackground={<MatchupBackground awayColor={awayTeam.color} homeColor={homeTeam.color} />}
    >
      <SyncAlert />
      <ScreenScrollView>
        <Section title="What will you track?" subtitle={rulesText}>
          <TrackingSwitches />
          <AppText variant="cell" color="textSecondary">
            First time? Turn both off. You still get a box score. With two scorers, these apply to
            both.
          </AppText>
        </Section>
        <View style={[styles.teams, isTablet && styles.teamColumns]}>
          {DISPLAY_SIDES.map((side) => (
            <View key={side} style={isTablet && layoutStyles.fill}>
              <StarterPicker side={side} />
            </View>
          ))}
        </View>
      </ScreenScrollView>
      <StartFooter />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  teams: { gap: spacing.xl },
  teamColumns: { flexDirection: 'row' },
  footer: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  button: { width: '100%', maxWidth: FORM_MAX_WIDTH },
}));
