import { PlayRow } from '@/components/Game/PlayRow';
import { Icon } from '@/components/ui/Icon';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { LogRow } from '@/services/playQueue/types';
import { findPlayTeam, getPlayCategory } from '@/utils/scoring/describePlay';

import { getRowDetail, getRowText } from './describeLogRow';
import { usePlayContext } from './usePlayContext';

type LogRowViewProps = { row: LogRow; onPress?: (row: LogRow) => void };

export function LogRowView({ row, onPress }: LogRowViewProps) {
  const context = usePlayContext();
  const deviceId = useLocalGame((game) => game.deviceId);
  const tracksClock = useLocalGame((game) => game.tracking.tracksClock);
  const { entry, subject, score, syncState } = row;
  return (
    <PlayRow
      isInConsole
      category={row.kind === 'play' ? getPlayCategory(subject.type) : 'other'}
      text={getRowText(row, context)}
      detail={getRowDetail(row, context.game.periods, deviceId)}
      clockSec={tracksClock ? entry.clockSec : null}
      team={findPlayTeam(subject, context.game)}
      score={score ? { awayScore: score.away, homeScore: score.home } : undefined}
      isVoided={row.isVoided || syncState === 'rejected' || syncState === 'setAside'}
      trailing={syncState === 'rejected' && <Icon name="alert-circle" size={20} color="red" />}
      onPress={onPress && (() => onPress(row))}
    />
  );
}
