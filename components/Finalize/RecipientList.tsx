import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { radius } from '@/constants/tokens';
import { useSheetRecipients } from '@/hooks/Scoring/useFinalizeQueries';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';

function Recipients() {
  const game = useLocalGame((localGame) => localGame.game);
  const { data, error, fetchStatus, refetch } = useSheetRecipients(game.id);
  if (!data) {
    if (fetchStatus === 'paused') return <Notice message="Recipients show once you’re online." />;
    if (!error) return <Skeleton height={128} borderRadius={radius.lg} />;
    const action = { label: 'Try again', onPress: refetch };
    return <Notice message="Couldn’t load the recipients." action={action} />;
  }
  return (
    <ListGroup>
      {[game.awayTeam, game.homeTeam].map((team) => (
        <ListRow
          key={team.id}
          leading={<TeamBadge team={team} />}
          title={team.name}
          description={
            data.find(({ teamId }) => teamId === team.id)?.emails.join('\n') ||
            'No coach e-mail on file'
          }
        />
      ))}
    </ListGroup>
  );
}

export function RecipientList() {
  return (
    <Section title="Stat sheets go to">
      <Recipients />
    </Section>
  );
}
