import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { LogRow } from '@/services/playQueue/types';

import { SyncSheet } from '../SyncSheet';
import { CorrectionSheet } from './CorrectionSheet';

type LogRowSheetProps = { row: LogRow | null; onClose: () => void };

/** A void or a correction opens the play that it refers to, and a refused entry its review. */
export function LogRowSheet({ row, onClose }: LogRowSheetProps) {
  const playId = row && (row.subject.replacesPlayId ?? row.subject.id);
  const playRow = useLocalGame((game) =>
    playId ? game.getLogRows().find(({ entry }) => entry.id === playId) : undefined,
  );
  if (!row || !playRow) return null;
  if (row.syncState === 'rejected' || row.syncState === 'setAside') {
    return <SyncSheet isOpen onClose={onClose} />;
  }
  return <CorrectionSheet row={playRow} onClose={onClose} />;
}
