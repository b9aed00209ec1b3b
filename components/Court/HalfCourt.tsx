import { useRef, type PropsWithChildren } from 'react';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Svg from 'react-native-svg';

import { COURT, type ThreePointArc } from '@/constants/court';
import { radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { getCourtLocation, type CourtLocation } from '@/utils/court';

import { CourtLines } from './CourtLines';

type HalfCourtProps = PropsWithChildren<{
  arc: ThreePointArc;
  label: string;
  /** The feet from the baseline that always show. A taller view shows more. */
  visibleDepth?: number;
  onPress?: (location: CourtLocation) => void;
  /** Sizes the view. Without it the court fills the width and keeps its proportions. */
  style?: StyleProp<ViewStyle>;
}>;

/** Its children, such as ShotMarkers, are drawn over the lines, in feet. */
export function HalfCourt(props: HalfCourtProps) {
  const { arc, label, visibleDepth = COURT.depth, onPress } = props;
  const styles = useStyles();
  const viewSize = useRef<{ width: number; height: number }>(null);
  const touchPoint = useRef<{ x: number; y: number }>(null);

  // On Android, a release's location is relative to whichever view is under the finger by then.
  function handleGrant({ nativeEvent }: GestureResponderEvent) {
    touchPoint.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  function handleRelease() {
    if (!viewSize.current || !touchPoint.current) return;
    onPress?.(getCourtLocation(touchPoint.current, viewSize.current, visibleDepth));
  }

  return (
    <View
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      style={[styles.floor, props.style ?? { aspectRatio: COURT.width / visibleDepth }]}
      onLayout={({ nativeEvent }) => {
        viewSize.current = nativeEvent.layout;
      }}
      onStartShouldSetResponder={() => onPress !== undefined}
      onResponderGrant={handleGrant}
      onResponderRelease={handleRelease}
    >
      <View style={[StyleSheet.absoluteFill, styles.drawing]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${COURT.width} ${visibleDepth}`}
          preserveAspectRatio="xMidYMin meet"
        >
          <CourtLines arc={arc} />
          {props.children}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  floor: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.courtFloor },
  // Touches must land on the floor view, because their coordinates are relative to the target.
  drawing: { pointerEvents: 'none' },
}));
