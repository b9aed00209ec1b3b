import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/tokens';
import type { StatSheet } from '@/services/api/sheets';
import { getGameCsvFile, getMaxPrepsFile, getSheetFile } from '@/services/exportFiles';
import { formatShortDate } from '@/utils/scheduleDates';
import { getSheetResult } from '@/utils/sheetResult';

import { FileRow } from './FileRow';
import { DELIVERY_CHIPS, DELIVERY_FIELDS } from './mailStatus';
import { VerifiedCopyRow } from './VerifiedCopyRow';

function Recipients({ sheet }: { sheet: StatSheet }) {
  const rows = DELIVERY_FIELDS.flatMap((field) =>
    sheet[field].map((email) => (
      <View key={email} accessible style={styles.recipient}>
        <AppText numberOfLines={1} ellipsizeMode="middle" style={styles.email}>
          {email}
        </AppText>
        <Chip {...DELIVERY_CHIPS[field]} />
      </View>
    )),
  );
  return (
    <View style={styles.recipients}>
      <AppText role="heading" variant="overline" color="textSecondary">
        E-mail to coaches
      </AppText>
      {rows.length > 0 ? (
        rows
      ) : (
        <AppText color="textSecondary">The team had no coach e-mails when this game ended.</AppText>
      )}
    </View>
  );
}

/** A bottom sheet with one game's files and the state of its mail. */
export function SheetActions({ sheet, onClose }: { sheet: StatSheet; onClose: () => void }) {
  const { matchup, result } = getSheetResult(sheet);
  const date = formatShortDate(sheet.game.startAt, sheet.game.timeZone);

  function openSubscription() {
    onClose();
    router.push({ pathname: '/subscription', params: { blockedSheetId: sheet.id } });
  }

  return (
    <Sheet isOpen onClose={onClose} title={matchup} subtitle={`${result} · ${date}`}>
      <ListGroup>
        <FileRow
          icon="document-text-outline"
          title="Stat sheet PDF"
          description="Box scores, shot charts and lineups"
          file={getSheetFile(sheet)}
        />
        <VerifiedCopyRow sheet={sheet} onQuotaExceeded={openSubscription} />
      </ListGroup>
      <ListGroup>
        <FileRow
          icon="grid-outline"
          title="Game spreadsheet"
          description="CSV for Excel, Numbers or Sheets"
          file={getGameCsvFile(sheet)}
        />
        <FileRow
          icon="cloud-upload-outline"
          title="MaxPreps file"
          description="For the stat import on MaxPreps"
          file={getMaxPrepsFile(sheet)}
        />
      </ListGroup>
      <Recipients sheet={sheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  recipients: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  recipient: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  email: { flex: 1 },
});
