import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/tokens';
import type { StatSheet } from '@/services/api/sheets';
import { formatShortDate } from '@/utils/scheduleDates';
import { getSheetResult } from '@/utils/sheetResult';

import { getMailChip } from './mailStatus';
import { ResendNotice } from './ResendNotice';

export function SheetRow({ sheet, onPress }: { sheet: StatSheet; onPress: () => void }) {
  const { opponent, matchup, result } = getSheetResult(sheet);
  const mailChip = getMailChip(sheet);
  const date = formatShortDate(sheet.game.startAt, sheet.game.timeZone);
  const caption = [date, sheet.isCorrection && 'Corrected', sheet.game.event?.name];
  return (
    <>
      <Touchable onPress={onPress} style={styles.row}>
        <TeamBadge team={opponent} size={40} />
        <View style={styles.details}>
          <AppText variant="label" numberOfLines={2}>
            {matchup}
          </AppText>
          <AppText variant="cell" color="textSecondary" numberOfLines={1}>
            {caption.filter(Boolean).join(' · ')}
          </AppText>
          {(mailChip || sheet.verifiedCopy) && (
            <View style={styles.chips}>
              {mailChip && <Chip {...mailChip} />}
              {sheet.verifiedCopy && <Chip label="Verified" tone="green" icon="shield-checkmark" />}
            </View>
          )}
        </View>
        <AppText variant="heading">{result}</AppText>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
      {sheet.failedTo.length > 0 && <ResendNotice sheet={sheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  details: { flex: 1, gap: 2, paddingLeft: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
