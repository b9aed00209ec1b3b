import { useMemo, useSyncExternalStore } from 'react';

import { GameQueueContext } from '@/contexts/PlayQueueContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { GameActions } from '@/services/playQueue/gameActions';
import type { GameQueue } from '@/services/playQueue/GameQueue';
import type { LocalGame } from '@/services/playQueue/types';

export function useGameQueue(): GameQueue {
  return useRequiredContext(GameQueueContext, 'GameQueueContext');
}

export function useGameActions(): GameActions {
  return useGameQueue().actions;
}

function getLocalGame(gameQueue: GameQueue): LocalGame {
  const localGame = gameQueue.getLocalGame();
  if (!localGame) throw new Error('The game was read outside LocalGameGate.');
  return localGame;
}

/** Reads the open game without subscribing to it, such as in a press handler. */
export function useLocalGameStore(): { getState: () => LocalGame } {
  const gameQueue = useGameQueue();
  return useMemo(() => ({ getState: () => getLocalGame(gameQueue) }), [gameQueue]);
}

/** Re-renders when the selected value changes. `selector` must not build a new object. */
export function useLocalGame<Value>(selector: (game: LocalGame) => Value): Value {
  const gameQueue = useGameQueue();
  return useSyncExternalStore(gameQueue.store.state.subscribe, () =>
    selector(getLocalGame(gameQueue)),
  );
}
