import { View } from 'react-native';

import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { OverlayButton } from '@/components/Capture/controls/OverlayButton';

import { ActionButton, ALL_ACTIONS } from './ActionButton';

/** The tablet's single row of actions. */
export function ActionBar({ isCompact }: { isCompact?: boolean }) {
  return (
    <View style={layoutStyles.tabletRow}>
      {ALL_ACTIONS.map((action) => (
        <ActionButton key={action} action={action} isCompact={isCompact} />
      ))}
      <OverlayButton
        label="More"
        overlay={{ name: 'playMenu' }}
        isCompact={isCompact}
        style={layoutStyles.fill}
      />
    </View>
  );
}
