import { router } from 'expo-router';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';

import { ScorerCodeRow } from './ScorerCodeRow';
import { StatSheetsRow } from './StatSheetsRow';

type OrganizationSectionProps = { organization: Schema<'OrganizationRecord'> };

export function OrganizationSection({ organization }: OrganizationSectionProps) {
  const { id, name, owners } = organization;
  const kind = organization.type === 'club' ? 'Club' : 'School';
  return (
    <Section title={kind}>
      <ListGroup>
        <ListRow
          icon="business-outline"
          title={`${kind} settings`}
          description={`${name} · ${formatCount(owners.length, 'owner')}`}
          onPress={() => router.push(`/organizations/${id}/edit`)}
        />
        <ListRow
          icon="add-circle-outline"
          title="Add a team"
          onPress={() => router.push(`/teams/new?organizationId=${id}`)}
        />
        <StatSheetsRow />
        <ScorerCodeRow />
      </ListGroup>
    </Section>
  );
}
