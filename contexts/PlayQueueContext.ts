import { createContext } from 'react';

import type { GameQueue } from '@/services/playQueue/GameQueue';
import type { PlayQueue } from '@/services/playQueue/PlayQueue';

export type PlayQueueState = {
  /** The current user's queue. Null while signed out, and until storage has been read. */
  queue: PlayQueue | null;
  hasLoadFailed: boolean;
};

export const PlayQueueContext = createContext<PlayQueueState>({
  queue: null,
  hasLoadFailed: false,
});

/** The open game, which LocalGameGate provides once it has been downloaded. */
export const GameQueueContext = createContext<GameQueue | null>(null);
