import { Redirect } from 'expo-router';

import { LocalGameGate } from '@/components/GameLog/LocalGameGate';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';

import { CaptureConsole } from './CaptureConsole';
import { StartScreen } from './start/StartScreen';

function GameStage({ gameId }: { gameId: string }) {
  const isFinal = useLocalGame(({ game }) => game.status === 'final');
  const hasStarted = useLocalGame((state) => state.hasStarted);
  if (isFinal) return <Redirect href={`/score/${gameId}/finalize`} />;
  return hasStarted ? <CaptureConsole /> : <StartScreen />;
}

export function CaptureScreen({ gameId }: { gameId: string }) {
  return (
    <LocalGameGate gameId={gameId}>
      <GameStage gameId={gameId} />
    </LocalGameGate>
  );
}
