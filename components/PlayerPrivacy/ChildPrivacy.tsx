import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { JerseyDisc } from '@/components/ui/JerseyDisc';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import {
  PRIVACY_MODE_DESCRIPTIONS,
  PRIVACY_MODE_LABELS,
  PRIVACY_MODES,
} from '@/constants/privacyModes';
import { spacing } from '@/constants/tokens';
import { useSetPrivacyMode, type ClaimedChild } from '@/hooks/PlayerPrivacy/useClaimedChildren';
import { getErrorMessage } from '@/services/apiError';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';
import { getFullName, getPublicName } from '@/utils/playerRecords';

import { LinkEntriesButton } from './LinkEntriesButton';

type ChildPrivacyProps = { child: ClaimedChild; otherChildren: ClaimedChild[] };

export function ChildPrivacy({ child, otherChildren }: ChildPrivacyProps) {
  const change = useSetPrivacyMode(child.id);
  const name = getFullName(child);
  const selectedMode = change.isPending ? change.variables : child.privacyMode;

  function selectMode(mode: Schema<'PrivacyMode'>) {
    if (change.isPending) return;
    change.mutate(mode, { onSuccess: () => showToast('Saved. It applies to past games too.') });
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <JerseyDisc jersey={child.jersey} color={child.team.color} size={56} />
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          {child.entries.map(({ id, team }) => (
            <AppText key={id} variant="cell" color="textSecondary">
              {team.name} · {team.season}
            </AppText>
          ))}
        </View>
      </View>
      {change.error && (
        <Notice tone="error" message={`Not saved. ${getErrorMessage(change.error)}`} />
      )}
      <View role="radiogroup" aria-label={`Privacy of ${name}`}>
        <ListGroup>
          {PRIVACY_MODES.map((mode) => (
            <ListRow
              key={mode}
              title={`${PRIVACY_MODE_LABELS[mode]}: “${getPublicName(child, mode)}”`}
              description={PRIVACY_MODE_DESCRIPTIONS[mode]}
              isSelected={mode === selectedMode}
              onPress={() => selectMode(mode)}
            />
          ))}
        </ListGroup>
      </View>
      {otherChildren.length > 0 && (
        <LinkEntriesButton child={child} otherChildren={otherChildren} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
