import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GameCard } from '@/components/Game/GameCard';
import { SectionHeading, type SectionHeadingProps } from '@/components/ui/SectionHeading';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { CONTENT_MAX_WIDTH, spacing } from '@/constants/tokens';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Schema } from '@/types/api';

type Game = Schema<'GameSummary'>;

export type GameSection = {
  key: string;
  heading?: SectionHeadingProps;
  games: Game[];
  /** Shown when `games` is empty. A section without games or this is left out. */
  emptyState?: ReactElement;
};

type GameSectionListProps = {
  sections: GameSection[];
  header?: ReactElement;
  footer?: ReactElement;
  /** Shown when no section is. */
  emptyState?: ReactElement;
  /** Defaults to two on a tablet and one on a phone. */
  columnCount?: number;
  getCaption?: (game: Game) => string;
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
};

function splitIntoRows(games: Game[], columnCount: number) {
  return Array.from({ length: Math.ceil(games.length / columnCount) }, (_, rowIndex) => {
    const rowGames = games.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    return { key: rowGames.map(({ id }) => id).join(), games: rowGames };
  });
}

/** A virtualized list of game cards under headings, with pull to refresh. */
export function GameSectionList(props: GameSectionListProps) {
  const defaultColumnCount = useIsTablet() ? 2 : 1;
  const { sections, columnCount = defaultColumnCount, getCaption, onRefresh } = props;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <SectionList
      sections={sections
        .filter(({ games, emptyState }) => games.length > 0 || emptyState)
        .map((section) => ({ ...section, data: splitIntoRows(section.games, columnCount) }))}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      renderSectionHeader={({ section: { heading } }) =>
        heading ? (
          <View style={styles.heading}>
            <SectionHeading {...heading} />
          </View>
        ) : null
      }
      renderItem={({ item: { games } }) => (
        <View style={styles.row}>
          {Array.from({ length: columnCount }, (_, index) => games[index]).map((game, index) => (
            <View key={index} style={styles.cell}>
              {game && <GameCard game={game} caption={getCaption?.(game)} />}
            </View>
          ))}
        </View>
      )}
      renderSectionFooter={({ section }) =>
        (section.games.length === 0 && section.emptyState) || null
      }
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.emptyState}
      onEndReached={props.onEndReached}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  heading: { paddingTop: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.md },
  cell: { flex: 1 },
});
