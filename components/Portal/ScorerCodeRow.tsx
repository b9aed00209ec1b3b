import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';

export function ScorerCodeRow() {
  return (
    <ListRow
      icon="key-outline"
      title="Enter a scorer code"
      description="Score a game that someone else set up"
      onPress={() => router.push('/join')}
    />
  );
}
