import { useMutation } from '@tanstack/react-query';

import { SignInButton } from '@/components/SignIn/SignInButton';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useGameQueue, useLocalGame } from '@/hooks/Scoring/useLocalGame';

import { describeSync } from './sync/describeSync';
import { ReviewList } from './sync/ReviewList';
import { ScorerList } from './sync/ScorerList';

function SyncSummary() {
  const gameQueue = useGameQueue();
  const sync = useLocalGame((game) => game.sync);
  const syncError = useLocalGame((game) => game.syncError);
  const { icon, color, label, explanation } = describeSync(sync);
  const retry = useMutation({ mutationFn: () => gameQueue.sync.run() });
  const isSignInRequired = sync.state === 'signInRequired';
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Icon name={icon} size={28} color={color} />}
          title={label}
          description={explanation}
        />
      </ListGroup>
      {isSignInRequired && <SignInButton />}
      {syncError && !isSignInRequired && (
        <>
          {syncError.kind !== 'network' && <Notice tone="warning" message={syncError.message} />}
          <Button
            variant="outline"
            label="Try again now"
            isBusy={retry.isPending}
            onPress={retry.mutate}
          />
        </>
      )}
    </>
  );
}

export function SyncSheet(props: { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet {...props} title="Sync and scorers">
      <SyncSummary />
      <ReviewList />
      <ScorerList />
    </Sheet>
  );
}
