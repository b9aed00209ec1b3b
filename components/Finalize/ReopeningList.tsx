import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useReopenings } from '@/hooks/Scoring/useFinalizeQueries';
import type { Schema } from '@/types/api';
import { formatShortDate, formatStartTime } from '@/utils/scheduleDates';

function describeReopening(reopening: Schema<'Reopening'>, timeZone: string): string {
  const { createdAt, awayScore, homeScore, reason } = reopening;
  const time = `${formatShortDate(createdAt, timeZone)}, ${formatStartTime(createdAt, timeZone)}`;
  return [`${time} · was ${awayScore}–${homeScore}`, reason].filter(Boolean).join('\n');
}

/** For operators only: the API refuses this list to a scorer. */
export function ReopeningList({ game }: { game: Schema<'ScorerGame'> }) {
  const { data, error, refetch } = useReopenings(game.id);
  if (error && !data) {
    const action = { label: 'Try again', onPress: refetch };
    return <Notice message="Couldn’t load this game’s reopen history." action={action} />;
  }
  if (!data?.length) return null;
  return (
    <Section title="Reopen history">
      <ListGroup>
        {data.map((reopening) => (
          <ListRow
            key={reopening.id}
            icon="lock-open-outline"
            title={`Reopened by ${reopening.operatorName ?? 'an operator'}`}
            description={describeReopening(reopening, game.timeZone)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
