import { startTransition, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { GameQueueContext } from '@/contexts/PlayQueueContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { GameActions } from '@/services/playQueue/gameActions';
import type { GameQueue } from '@/services/playQueue/GameQueue';
import type { LocalGame } from '@/services/playQueue/types';

const DEFERRAL_MS = 50;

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
  return useSyncExternalStore(gameQueue.subscribe, () => selector(getLocalGame(gameQueue)));
}

/**
 * Returns the game up to `DEFERRAL_MS` late, in a render that a tap can interrupt. For views
 * that must not delay a tap's result. The changes of a quick upload arrive in one render.
 */
export function useDeferredLocalGame(): LocalGame {
  const gameQueue = useGameQueue();
  const [localGame, setLocalGame] = useState(() => getLocalGame(gameQueue));
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function scheduleUpdate() {
      if (timeoutId !== undefined) return;
      timeoutId = setTimeout(() => {
        timeoutId = undefined;
        const latestGame = gameQueue.getLocalGame();
        if (latestGame) startTransition(() => setLocalGame(latestGame));
      }, DEFERRAL_MS);
    }
    scheduleUpdate();
    const unsubscribe = gameQueue.subscribe(scheduleUpdate);
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [gameQueue]);
  return localGame;
}
