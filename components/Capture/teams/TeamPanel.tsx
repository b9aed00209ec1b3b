import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ConsoleText } from '@/components/Capture/controls/ConsoleText';
import { layoutStyles, TABLET_GAP } from '@/components/Capture/controls/layoutStyles';
import { TileGrid } from '@/components/Capture/controls/TileGrid';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { useTeam } from '@/hooks/Capture/useTeam';
import type { TeamSlot } from '@/hooks/Capture/useTeamSlots';
import type { Side } from '@/utils/scoring/types';

import { PanelLayers } from './PanelLayers';
import { DENSE_DISC_SIZE, DISC_SIZE, PlayerRow } from './PlayerRow';
import { QuickPlayTile } from './QuickPlayTile';
import { ResultButtons } from './ResultButtons';
import { SubstitutionButton } from './SubstitutionButton';
import { TargetRow } from './TargetRow';
import { TimeoutButton } from './TimeoutButton';
import { VacancyButton } from './VacancyButton';

type SlotRowProps = { side: Side; slot: TeamSlot; isDense: boolean; isSplit: boolean };

function SlotRow({ side, slot, isDense, isSplit }: SlotRowProps) {
  switch (slot.kind) {
    case 'player': {
      const Row = isSplit ? ResultButtons : PlayerRow;
      return <Row side={side} player={slot.player} isDense={isDense} />;
    }
    case 'vacancy':
      return <VacancyButton side={side} />;
    case 'quickPlay':
      return <QuickPlayTile side={side} playType={slot.playType} />;
  }
}

function TeamRow({ side, isDense, isSplit }: Omit<SlotRowProps, 'slot'>) {
  const team = useTeam(side);
  if (isSplit) return <ResultButtons side={side} player={null} isDense={isDense} />;
  return (
    <TargetRow side={side} player={null} isDense={isDense}>
      <TeamBadge team={team} size={isDense ? DENSE_DISC_SIZE : DISC_SIZE} />
      <ConsoleText variant={isDense ? 'bodyMedium' : 'label'}>Team</ConsoleText>
    </TargetRow>
  );
}

type TeamPanelProps = {
  side: Side;
  slots: TeamSlot[];
  columnCount: number;
  /** The rows are too narrow for a name beside the points. */
  isDense: boolean;
  /** Puts Subs and Timeout in the grid's last cells, instead of in a row of their own. */
  hasInlineTools?: boolean;
  style: StyleProp<ViewStyle>;
};

/** A team's buttons on a tablet. They scroll only when a whole roster does not fit. */
export function TeamPanel(props: TeamPanelProps) {
  const { side, slots, columnCount, isDense, hasInlineTools, style } = props;
  const tools = [
    <SubstitutionButton key="substitution" side={side} />,
    <TimeoutButton key="timeout" side={side} />,
  ];
  const renderGrid = (isSplit: boolean) => (
    <TileGrid columnCount={columnCount} gap={TABLET_GAP}>
      {slots.map((slot) => (
        <SlotRow key={slot.key} side={side} slot={slot} isDense={isDense} isSplit={isSplit} />
      ))}
      <TeamRow side={side} isDense={isDense} isSplit={isSplit} />
      {hasInlineTools && tools}
    </TileGrid>
  );
  return (
    <View style={[styles.panel, style]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={layoutStyles.fill}
        contentContainerStyle={styles.content}
      >
        <PanelLayers buttons={renderGrid(false)} resultButtons={renderGrid(true)} />
      </ScrollView>
      {!hasInlineTools && <View style={layoutStyles.tabletRow}>{tools}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: TABLET_GAP }, content: { flexGrow: 1 } });
