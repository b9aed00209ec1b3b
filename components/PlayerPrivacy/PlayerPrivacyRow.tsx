import { router } from 'expo-router';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

/** Links to Player Privacy from the public pages on which a parent finds their child's name. */
export function PlayerPrivacyRow({ title }: { title: string }) {
  return (
    <ListGroup>
      <ListRow
        icon="shield-checkmark-outline"
        title={title}
        description="Show only a number, or hide them"
        onPress={() => router.push('/player-privacy')}
      />
    </ListGroup>
  );
}
