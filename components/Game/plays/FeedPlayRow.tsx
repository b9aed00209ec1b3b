import type { Schema } from '@/types/api';
import { getTeam } from '@/utils/gameSides';

import { PlayRow } from '../PlayRow';

type FeedPlayRowProps = { game: Schema<'GameSummary'>; play: Schema<'FeedRow'> };

export function FeedPlayRow({ game, play }: FeedPlayRowProps) {
  const showsScore =
    play.category === 'score' || play.type === 'score_adjustment' || play.type === 'period_end';
  return (
    <PlayRow
      category={play.category}
      text={play.text}
      detail={play.detail}
      clockSec={play.clockSec}
      team={play.side && getTeam(game, play.side)}
      score={showsScore ? play : undefined}
    />
  );
}
