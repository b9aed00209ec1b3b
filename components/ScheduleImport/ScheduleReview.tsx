import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';
import { getTimeZoneLabel } from '@/utils/timeZones';

import { ImportedGameList } from './ImportedGameList';

type ScheduleImport = Schema<'ScheduleImport'>;

/** What saving will do besides adding the listed games. */
function listNotes({ games, newCourts, existingGameCount, skippedRowCount }: ScheduleImport) {
  const unknownTeams = games
    .flatMap(({ home, away }) => [home, away])
    .filter((team) => !team.teamId);
  const unknownCount = new Set(unknownTeams.map(({ name }) => name.toLowerCase())).size;
  return [
    unknownCount > 0 &&
      `${formatCount(unknownCount, 'team')} will be added by name only. You can swap in a team with a roster until tip-off.`,
    newCourts.length > 0 &&
      `Adds ${formatCount(newCourts.length, 'court')}: ${newCourts.join(', ')}.`,
    existingGameCount > 0 &&
      `Leaves out ${formatCount(existingGameCount, 'game')} that the event already has.`,
    skippedRowCount > 0 && `Skipped ${formatCount(skippedRowCount, 'row')} with no game.`,
  ].filter(Boolean);
}

type ScheduleReviewProps = { preview: ScheduleImport; onStartOver: () => void };

export function ScheduleReview({ preview, onStartOver }: ScheduleReviewProps) {
  const gameCount = preview.games.length;
  const notes = listNotes(preview);
  return (
    <Section
      title={gameCount > 0 ? `${formatCount(gameCount, 'game')} found` : 'No new games'}
      subtitle={`Start times are in ${getTimeZoneLabel(preview.timeZone)}`}
      action={{ label: 'Start over', onPress: onStartOver }}
    >
      {notes.length > 0 && <Notice message={notes.join('\n')} />}
      <ImportedGameList {...preview} />
    </Section>
  );
}
