import { Sheet } from '@/components/ui/Sheet';

import { GameLog } from './GameLog';

export function GameLogSheet(props: { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet {...props} isFullHeight title="Play log" subtitle="Tap a play to correct it.">
      <GameLog />
    </Sheet>
  );
}
