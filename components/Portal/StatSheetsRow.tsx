import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';

export function StatSheetsRow() {
  return (
    <ListRow
      icon="document-text-outline"
      title="Stat sheets"
      description="A PDF for every final game"
      onPress={() => router.push('/sheets')}
    />
  );
}
