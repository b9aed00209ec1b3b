import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useConsole } from '@/hooks/Capture/useConsole';
import { isAwaitingResult, isSuggested } from '@/store/entry/targets';
import type { Target } from '@/store/entry/types';

type RowLayersProps = { target: Target; button: ReactNode; resultButtons: ReactNode };

/** Marks a row that answers the open prompt. */
function SuggestionOutline({ target }: { target: Target }) {
  const styles = useStyles();
  const isVisible = useConsole(({ entry }) => isSuggested(entry, target));
  return <View style={isVisible ? styles.outline : styles.hiddenOutline} />;
}

/**
 * Shows a row's button, or its Made and Miss buttons while a shot waits for its result. Both stay
 * mounted and fill the parent, one above the other, because every row switches on each shot.
 */
export function RowLayers({ target, button, resultButtons }: RowLayersProps) {
  const styles = useStyles();
  const isSplit = useConsole(({ entry }) => isAwaitingResult(entry, target));
  return (
    <>
      <View aria-hidden={isSplit} style={styles.buttonLayer}>
        {button}
        <SuggestionOutline target={target} />
      </View>
      <View aria-hidden={!isSplit} style={isSplit ? styles.frontLayer : styles.backLayer}>
        {resultButtons}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => {
  const layer = { position: 'absolute', inset: 0, backgroundColor: colors.page } as const;
  const outline = {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: 2.5,
    borderRadius: radius.md,
  } as const;
  return {
    buttonLayer: { ...layer, zIndex: 1 },
    frontLayer: { ...layer, zIndex: 2 },
    backLayer: { ...layer, zIndex: 0 },
    outline: { ...outline, borderColor: colors.green },
    hiddenOutline: { ...outline, borderColor: colors.transparent },
  };
});
