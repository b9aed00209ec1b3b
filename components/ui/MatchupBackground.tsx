import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { addAlpha } from '@/utils/teamColors';

type MatchupBackgroundProps = { awayColor: string; homeColor: string };

/** Fills its parent with a diagonal split: the away colour on the left, home on the right. */
export function MatchupBackground({ awayColor, homeColor }: MatchupBackgroundProps) {
  const { teamShade } = useTheme().colors;
  return (
    <View style={[StyleSheet.absoluteFill, styles.background, { backgroundColor: awayColor }]}>
      <View style={styles.half} />
      <View style={styles.diagonal}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Polygon points="0,100 94,0 100,0 100,100" fill={homeColor} />
        </Svg>
      </View>
      <View style={[styles.half, { backgroundColor: homeColor }]} />
      <LinearGradient
        colors={[addAlpha(teamShade, 0.4), addAlpha(teamShade, 0)]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flexDirection: 'row', pointerEvents: 'none' },
  half: { flex: 1 },
  // The negative margin overlaps the home half, so that rounding leaves no seam between them.
  diagonal: { height: '100%', aspectRatio: 1 / 3, marginRight: -1 },
});
