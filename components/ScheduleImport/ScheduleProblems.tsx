import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';

const MAX_VISIBLE_COUNT = 20;

export function ScheduleProblems({ problems }: { problems: Schema<'RowProblem'>[] }) {
  const hiddenCount = problems.length - MAX_VISIBLE_COUNT;
  return (
    <Section
      title={`${formatCount(problems.length, 'problem')} to fix`}
      subtitle="Nothing was saved. Correct these rows and review again."
    >
      <ListGroup>
        {problems.slice(0, MAX_VISIBLE_COUNT).map(({ rowNumber, cause }) => (
          <ListRow
            key={`${rowNumber} ${cause}`}
            leading={<Icon name="alert-circle" size={22} color="red" />}
            title={`Row ${rowNumber}`}
            description={cause}
          />
        ))}
      </ListGroup>
      {hiddenCount > 0 && (
        <Notice message={`${hiddenCount} more will show once these are fixed.`} />
      )}
    </Section>
  );
}
