import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { LIMITED_FONT_SCALE, radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import type { Schema } from '@/types/api';
import { DISPLAY_SIDES, getTeam } from '@/utils/gameSides';
import { addAlpha } from '@/utils/teamColors';
import { compareTeams, type ComparedValue, type ComparisonRow } from '@/utils/teamComparison';

type Game = Schema<'GameDocument'>;

function ValueText({ value, isMirrored }: { value: ComparedValue; isMirrored?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.half, isMirrored && styles.mirrored]}>
      <AppText
        variant={value.isWorse ? 'body' : 'bodyBold'}
        color={value.isWorse ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {value.text}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={LIMITED_FONT_SCALE} color="textSecondary">
        {value.detail}
      </AppText>
    </View>
  );
}

function Comparison({ game, row }: { game: Game; row: ComparisonRow }) {
  const styles = useStyles();
  const phrases = DISPLAY_SIDES.map((side) => `${getTeam(game, side).name} ${row[side].text}`);
  return (
    <View accessible aria-label={`${row.label}: ${phrases.join(', ')}`} style={styles.comparison}>
      <View style={styles.row}>
        <ValueText value={row.away} />
        <AppText
          variant="captionMedium"
          color="textSecondary"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {row.label}
        </AppText>
        <ValueText value={row.home} isMirrored />
      </View>
      <View style={styles.row}>
        {DISPLAY_SIDES.map((side) => {
          const { barRatio, isWorse } = row[side];
          const backgroundColor = addAlpha(getTeam(game, side).color, isWorse ? 0.45 : 1);
          return (
            <View key={side} style={[styles.track, side === 'away' && styles.mirrored]}>
              {barRatio > 0 && <View style={[styles.bar, { flex: barRatio, backgroundColor }]} />}
              <View style={{ flex: 1 - barRatio }} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

export function TeamComparison({ game }: { game: Game }) {
  const styles = useStyles();
  return (
    <Section title="Team stats">
      <Panel style={styles.panel}>
        <View aria-hidden style={styles.row}>
          {DISPLAY_SIDES.map((side) => (
            <View key={side} style={[styles.half, side === 'home' && styles.mirrored]}>
              <TeamBadge team={getTeam(game, side)} size={28} />
              <AppText variant="captionMedium" numberOfLines={1} style={styles.teamName}>
                {getTeam(game, side).name}
              </AppText>
            </View>
          ))}
        </View>
        {compareTeams(game.away.totals, game.home.totals).map((row) => (
          <Comparison key={row.label} game={game} row={row} />
        ))}
      </Panel>
    </Section>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  panel: { gap: spacing.lg, padding: spacing.md, paddingBottom: spacing.lg },
  comparison: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  half: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mirrored: { flexDirection: 'row-reverse' },
  teamName: { flexShrink: 1 },
  track: {
    flex: 1,
    height: 8,
    flexDirection: 'row',
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
  bar: { borderRadius: radius.full, borderWidth: isDark ? 1 : 0, borderColor: colors.teamOutline },
}));
