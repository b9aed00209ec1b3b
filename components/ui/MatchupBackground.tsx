import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { addAlpha } from '@/utils/teamColors';

type MatchupBackgroundProps = { awayColor: string; homeColor: string };

/** Fills its parent with a diagonal split: the away colour on the left, home on the right. */
export function MatchupBackground({ awayColor, homeColor }: MatchupBackgroundProps) {
  const { teamShade } = useTheme().colors;
  return (
    <View style={[StyleSheet.absoluteFill, styles.background, { backgroundColor: awayColor }]}>
      <View style={[styles.homeHalf, { backgroundColor: homeColor }]} />
      <View style={[styles.homeEdge, { backgroundColor: homeColor }]} />
      <LinearGradient
        colors={[addAlpha(teamShade, 0.4), addAlpha(teamShade, 0)]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden', pointerEvents: 'none' },
  // Rotated rather than skewed, because Android does not support skewX.
  homeHalf: {
    position: 'absolute',
    top: '-300%',
    bottom: '-300%',
    left: '50%',
    width: '100%',
    transformOrigin: 'left center',
    transform: [{ rotate: '18deg' }],
  },
  // In a wide, low header the rotated half does not reach the far corner.
  homeEdge: { position: 'absolute', top: 0, bottom: 0, right: 0, width: '30%' },
});
