import { router } from 'expo-router';

import type { GameListFilter } from '@/services/api/browse';
import type { Schema } from '@/types/api';

import type { GameSection } from './GameSectionList';

/** A section with the first page of a list, and a link to the rest if there is more. */
export function buildPagedSection(
  title: string,
  page: Schema<'Page_GameSummary_'>,
  filter: GameListFilter,
): GameSection {
  const action = {
    label: 'See all',
    onPress: () => router.push({ pathname: '/games', params: filter }),
  };
  const heading = { title, action: page.nextOffset === null ? undefined : action };
  return { key: title, heading, games: page.items };
}
