import type { LogRow, PlaySyncState } from '@/services/playQueue/types';
import { getPeriodLabel } from '@/utils/periods';
import { describePlay, type PlayContext } from '@/utils/scoring/describePlay';

const SYNC_STATE_LABELS: Record<PlaySyncState, string> = {
  synced: 'Sent',
  pending: 'Not sent yet',
  rejected: 'Needs review',
  setAside: 'Set aside',
};

const KIND_PREFIXES: Record<LogRow['kind'], string> = {
  play: '',
  correction: 'Corrected: ',
  void: 'Voided: ',
  restore: 'Restored: ',
};

export function getRowText({ kind, subject }: LogRow, context: PlayContext): string {
  const isAboutCorrection = kind !== 'correction' && subject.replacesPlayId !== null;
  const qualifier = isAboutCorrection ? 'correction to ' : '';
  return KIND_PREFIXES[kind] + qualifier + describePlay(subject, context);
}

/** "4th · Scored by you · Sent", with what has happened to the entry since. */
export function getRowDetail(row: LogRow, periodCount: number, deviceId: string): string {
  const { entry } = row;
  const scorer = entry.deviceId === deviceId ? 'you' : (entry.scorerName ?? 'another scorer');
  return [
    getPeriodLabel(entry.period, periodCount),
    `Scored by ${scorer}`,
    SYNC_STATE_LABELS[row.syncState],
    entry.insertAfterPlayId && 'Added later',
    row.isCorrected && 'Corrected',
    row.isVoided && (row.kind === 'void' ? 'Reversed' : 'Voided'),
  ]
    .filter(Boolean)
    .join(' · ');
}
