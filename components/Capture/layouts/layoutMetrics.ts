import { PHONE_GAP, TABLET_GAP } from '@/components/Capture/controls/layoutStyles';
import { CONSOLE_TARGET_SIZE, LINEUP_SIZE } from '@/constants/console';
import type { Side } from '@/utils/scoring/types';

/** The window inside its safe area. */
export type Size = { width: number; height: number };
export type LayoutName = 'tabletLandscape' | 'tabletPortrait' | 'phoneLandscape' | 'phonePortrait';

export const PHONE_ROW_HEIGHT = CONSOLE_TARGET_SIZE + PHONE_GAP;
export const TABLET_ROW_HEIGHT = CONSOLE_TARGET_SIZE + TABLET_GAP;

/** Depends on the size alone, because tablets ignore orientation locks and can split the screen. */
export function getLayoutName({ width, height }: Size): LayoutName {
  if (width >= 940 && height >= 660) return 'tabletLandscape';
  if (width >= 720 && height >= 900) return 'tabletPortrait';
  return width > height && width >= 600 ? 'phoneLandscape' : 'phonePortrait';
}

function countRows(slotCount: number): number {
  return Math.max(1, Math.ceil(slotCount / LINEUP_SIZE));
}

/** Shares at most `maxRowCount` rows of five tiles between the teams, with at least one each. */
export function allocateTileRows(slotCounts: Record<Side, number>, maxRowCount: number) {
  const rowCounts = { away: countRows(slotCounts.away), home: countRows(slotCounts.home) };
  while (rowCounts.away + rowCounts.home > Math.max(2, maxRowCount)) {
    rowCounts[rowCounts.away > rowCounts.home ? 'away' : 'home'] -= 1;
  }
  return rowCounts;
}
