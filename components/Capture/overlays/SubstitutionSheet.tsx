import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConsoleButton } from '@/components/Capture/controls/ConsoleButton';
import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { PlayerGrid } from '@/components/Capture/controls/PlayerGrid';
import { TeamSwitch } from '@/components/Capture/controls/TeamSwitch';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LINEUP_SIZE } from '@/constants/console';
import { spacing } from '@/constants/tokens';
import { useGameActions, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { playHaptic } from '@/services/haptics';
import type { RosterPlayer } from '@/services/playQueue/types';
import type { Side } from '@/utils/scoring/types';
import { toggleItem } from '@/utils/toggleItem';

import { AddPlayerButton } from './AddPlayerButton';
import { EditJerseysButton } from './EditJerseysButton';
import { buildSubstitutionDrafts, planSubstitution, type TeamSubstitution } from './substitution';
import { TallSheet } from './TallSheet';

function PlanSummary({ onCourt, leaving, entering }: TeamSubstitution) {
  const resultCount = onCourt.length - leaving.length + entering.length;
  const summary = `${leaving.length} out · ${entering.length} in · ${resultCount} on court`;
  useChangeAnnouncement(summary);
  return (
    <AppText
      variant="bodyMedium"
      color={resultCount === LINEUP_SIZE ? 'textSecondary' : 'red'}
      align="center"
    >
      {summary}
    </AppText>
  );
}

type SubstitutionSheetProps = { initialSide: Side; onClose: () => void };

/** Any number of changes, for either team or both, are one action and one Undo. */
export function SubstitutionSheet({ initialSide, onClose }: SubstitutionSheetProps) {
  const actions = useGameActions();
  const [side, setSide] = useState(initialSide);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { players, rosters, teams } = useLocalGame((state) => state);
  const onCourtIds = { away: teams.away.onCourtPlayerIds, home: teams.home.onCourtPlayerIds };
  const lineups = { players, rosters, onCourtIds };
  const plans = {
    away: planSubstitution(lineups, 'away', selectedIds),
    home: planSubstitution(lineups, 'home', selectedIds),
  };
  const drafts = buildSubstitutionDrafts(plans);

  function togglePlayer({ id }: Pick<RosterPlayer, 'id'>) {
    setSelectedIds((ids) => toggleItem(ids, id));
  }

  function confirmSubstitution() {
    actions.recordAction(drafts);
    playHaptic('recorded');
    onClose();
  }

  const gridProps = {
    side,
    checkedIds: selectedIds,
    checkedTone: 'inverse',
    onPress: togglePlayer,
  } as const;
  const footer = (
    <>
      <PlanSummary {...plans[side]} />
      <Button
        size="large"
        label="Confirm substitution"
        disabled={drafts.length === 0}
        onPress={confirmSubstitution}
      />
    </>
  );
  return (
    <TallSheet onClose={onClose} title="Substitution" footer={footer}>
      <TeamSwitch value={side} onChange={setSide} />
      {plans[side].onCourt.length > 0 && (
        <View style={styles.group}>
          <AppText variant="overline" color="textSecondary">
            On court · tap who goes out
          </AppText>
          <PlayerGrid {...gridProps} players={plans[side].onCourt} tone="team" />
        </View>
      )}
      <View style={styles.group}>
        <AppText variant="overline" color="textSecondary">
          {plans[side].bench.length > 0 ? 'Bench · tap who comes in' : 'Nobody on the bench'}
        </AppText>
        <PlayerGrid {...gridProps} players={plans[side].bench} tone="muted" />
      </View>
      <View style={layoutStyles.tabletRow}>
        <ConsoleButton
          label="All out"
          icon="swap-vertical"
          disabled={onCourtIds[side].length === 0}
          onPress={() => setSelectedIds([...new Set([...selectedIds, ...onCourtIds[side]])])}
          style={layoutStyles.fill}
        />
        <AddPlayerButton side={side} onAdded={(id) => togglePlayer({ id })} />
        <EditJerseysButton side={side} />
      </View>
    </TallSheet>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
