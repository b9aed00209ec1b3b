import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { JerseyDisc } from '@/components/ui/JerseyDisc';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/tokens';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';
import { getFullName } from '@/utils/playerRecords';

const DISC_SIZE = 36;

type RosterImportReviewProps = {
  draft: Schema<'RosterImportPreview'>;
  color: string;
  onRemove: (player: Schema<'ImportedPlayer'>) => void;
  onSwapNames: () => void;
  onStartOver: () => void;
};

function ColumnHeadings() {
  return (
    <View aria-hidden style={[styles.row, styles.headings]}>
      <AppText variant="overline" color="textSecondary" style={styles.name}>
        First name
      </AppText>
      <AppText variant="overline" color="textSecondary" style={styles.name}>
        Last name
      </AppText>
    </View>
  );
}

export function RosterImportReview(props: RosterImportReviewProps) {
  const { draft, color, onRemove, onSwapNames, onStartOver } = props;
  const { players, skippedRowCount } = draft;
  return (
    <Section
      title={`${formatCount(players.length, 'player')} found`}
      subtitle="Anyone already on the roster isn’t added twice"
      action={{ label: 'Start over', onPress: onStartOver }}
    >
      {skippedRowCount > 0 && (
        <Notice
          message={`Skipped ${formatCount(skippedRowCount, 'row')} with no player, such as coaches or totals.`}
        />
      )}
      <Button
        variant="outline"
        size="compact"
        icon="swap-horizontal"
        label="Swap first and last names"
        onPress={onSwapNames}
      />
      <ListGroup>
        <ColumnHeadings />
        {players.map((player, index) => (
          <View key={index} style={styles.row}>
            <JerseyDisc jersey={player.jersey} color={color} size={DISC_SIZE} />
            <AppText variant="label" style={styles.name}>
              {player.firstName}
            </AppText>
            <AppText variant="label" style={styles.name}>
              {player.lastName}
            </AppText>
            <IconButton
              icon="close"
              color="textSecondary"
              label={`Leave out ${getFullName(player)}`}
              onPress={() => onRemove(player)}
            />
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
  },
  headings: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg + DISC_SIZE + spacing.md,
    paddingRight: spacing.md + MIN_TOUCH_TARGET,
  },
  name: { flex: 1 },
});
