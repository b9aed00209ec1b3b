import { router } from 'expo-router';

import { useLocalGame } from '@/hooks/Scoring/useLocalGame';

import { useCloseOverlay } from './useConsole';

export function useOpenFinalize(): () => void {
  const gameId = useLocalGame(({ game }) => game.id);
  const closeOverlay = useCloseOverlay();
  return function openFinalize() {
    closeOverlay();
    router.push(`/score/${gameId}/finalize`);
  };
}
