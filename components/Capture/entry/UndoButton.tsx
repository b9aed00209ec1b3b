import {
  ConsoleButton,
  type ConsoleButtonProps,
} from '@/components/Capture/controls/ConsoleButton';
import { useDispatch } from '@/hooks/Capture/useConsole';
import { useGameActions, useLocalGame } from '@/hooks/Scoring/useLocalGame';

export function UndoButton(props: Pick<ConsoleButtonProps, 'isCompact' | 'style'>) {
  const actions = useGameActions();
  const dispatch = useDispatch();
  const undo = useLocalGame((state) => state.undo);

  function handlePress() {
    dispatch({ type: 'undoTapped' });
    actions.undo();
  }

  return (
    <ConsoleButton
      {...props}
      label={undo?.verb ?? 'Undo'}
      detail={undo?.label}
      icon={undo?.verb === 'Redo' ? 'arrow-redo' : 'arrow-undo'}
      tone="outline"
      accessibilityLabel={undo ? `${undo.verb}: ${undo.label}` : 'Undo'}
      disabled={!undo}
      onPress={handlePress}
    />
  );
}
