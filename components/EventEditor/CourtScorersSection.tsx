import { router } from 'expo-router';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import type { Schema } from '@/types/api';

function describeScorers({ scorerEmails, scorerCode }: Schema<'CourtScorerAccess'>): string {
  const scorers = [...(scorerCode?.scorerNames ?? []), ...scorerEmails];
  if (scorers.length > 0) return scorers.join(', ');
  return scorerCode ? 'Code ready, nobody has used it yet' : 'No scorer yet';
}

export function CourtScorersSection({ event }: { event: Schema<'EventRecord'> }) {
  const { id, courtScorers } = event;
  return (
    <Section title="Scorers by court" subtitle="One code or e-mail covers every game on a court">
      {courtScorers.length > 0 ? (
        <ListGroup>
          {courtScorers.map((access) => (
            <ListRow
              key={access.court}
              icon="qr-code-outline"
              title={access.court}
              description={describeScorers(access)}
              onPress={() =>
                router.push({
                  pathname: '/events/[id]/scorers',
                  params: { id, court: access.court },
                })
              }
            />
          ))}
        </ListGroup>
      ) : (
        <StateView
          icon="qr-code-outline"
          title="No courts yet"
          message="Add your courts, then give each table its own scorer code."
          action={{ label: 'Add courts', onPress: () => router.push(`/events/${id}/edit`) }}
        />
      )}
    </Section>
  );
}
