import { useEffect, useState } from 'react';

import { PROMPT_TIMEOUT_MS } from '@/constants/console';
import { useGameActions, useLocalGameStore } from '@/hooks/Scoring/useLocalGame';
import type { LocalGame } from '@/services/playQueue/types';
import { createConsoleStore, type ConsoleStore } from '@/store/consoleStore';
import { canExpire } from '@/store/entry/reduceEntry';
import type { EntryContext } from '@/store/entry/types';

function buildEntryContext({ game, rules, rosters, activePlays }: LocalGame): EntryContext {
  return {
    arc: rules.threePointArc,
    teams: {
      away: { id: game.awayTeam.id, hasRoster: rosters.away.length > 0 },
      home: { id: game.homeTeam.id, hasRoster: rosters.home.length > 0 },
    },
    activePlays,
  };
}

/** Expires each prompt after `PROMPT_TIMEOUT_MS`, until the returned function is called. */
function startPromptExpiry(store: ConsoleStore): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = store.subscribe(({ entry, dispatch }, previousState) => {
    if (entry === previousState.entry) return;
    clearTimeout(timeoutId);
    if (!canExpire(entry)) return;
    timeoutId = setTimeout(() => dispatch({ type: 'expired' }), PROMPT_TIMEOUT_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}

/** Creates the console's store for the open game. */
export function useConsoleStore(): ConsoleStore {
  const { recordAction } = useGameActions();
  const localGameStore = useLocalGameStore();
  const [store] = useState(() =>
    createConsoleStore({
      recordAction,
      getContext: () => buildEntryContext(localGameStore.getState()),
    }),
  );
  useEffect(() => startPromptExpiry(store), [store]);
  return store;
}
