import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useOpenFinalize } from '@/hooks/Capture/useOpenFinalize';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { goBack } from '@/utils/navigation';

export function ExitSheet({ onClose }: { onClose: () => void }) {
  const openFinalize = useOpenFinalize();
  const isClockRunning = useLocalGame(({ clock }) => clock.isRunning);
  const clockNote = isClockRunning ? ' The clock keeps running.' : '';

  function leaveConsole() {
    onClose();
    goBack();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Leave the console?"
      subtitle={`The game stays open until you finish it, and you can come back at any time.${clockNote}`}
    >
      <Button size="large" label="Keep scoring" onPress={onClose} />
      <Button
        size="large"
        variant="outline"
        icon="flag-outline"
        label="Finish game"
        onPress={openFinalize}
      />
      <Button
        size="large"
        variant="outline"
        icon="exit-outline"
        label="Leave for now"
        onPress={leaveConsole}
      />
    </Sheet>
  );
}
