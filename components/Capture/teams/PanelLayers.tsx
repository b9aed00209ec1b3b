import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/contexts/ThemeContext';
import { useConsole } from '@/hooks/Capture/useConsole';
import { isAwaitingShooter } from '@/store/entry/targets';

type PanelLayersProps = { buttons: ReactNode; resultButtons: ReactNode };

/**
 * Shows a team's buttons, or their Made and Miss halves while a shot waits for its shooter. Both
 * stay mounted, one above the other, so that each shot changes two views instead of every row.
 */
export function PanelLayers({ buttons, resultButtons }: PanelLayersProps) {
  const styles = useStyles();
  const isSplit = useConsole(({ entry }) => isAwaitingShooter(entry));
  return (
    <>
      <View collapsable={false} aria-hidden={isSplit} style={styles.buttonLayer}>
        {buttons}
      </View>
      <View
        collapsable={false}
        aria-hidden={!isSplit}
        style={isSplit ? styles.frontLayer : styles.backLayer}
      >
        {resultButtons}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => {
  const resultLayer = { position: 'absolute', inset: 0, backgroundColor: colors.page } as const;
  return {
    buttonLayer: { flexGrow: 1, zIndex: 1, backgroundColor: colors.page },
    frontLayer: { ...resultLayer, zIndex: 2 },
    backLayer: { ...resultLayer, zIndex: 0 },
  };
});
