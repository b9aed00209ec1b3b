import { Circle, G, Path, Rect } from 'react-native-svg';

import { COURT, THREE_POINT_LINES, type ThreePointArc } from '@/constants/court';
import { useTheme } from '@/contexts/ThemeContext';
import { getCornerDepth } from '@/utils/court';

const LINE_WIDTH = 0.22;
const CENTER_X = COURT.width / 2;

function buildSemicirclePath(depth: number, sweepFlag: 0 | 1): string {
  const radius = COURT.circleRadius;
  return `M${CENTER_X - radius} ${depth} a${radius} ${radius} 0 0 ${sweepFlag} ${radius * 2} 0`;
}

function buildThreePointPath(arc: ThreePointArc): string {
  const { arcRadius, cornerDistance } = THREE_POINT_LINES[arc];
  const corner = `M${CENTER_X - cornerDistance} 0 V${getCornerDepth(arc)}`;
  return `${corner} a${arcRadius} ${arcRadius} 0 0 0 ${cornerDistance * 2} 0 V0`;
}

/** The markings of a half court, in feet. */
export function CourtLines({ arc }: { arc: ThreePointArc }) {
  const { colors } = useTheme();
  return (
    <G fill="none" stroke={colors.courtLine} strokeWidth={LINE_WIDTH}>
      <Rect
        x={CENTER_X - COURT.laneWidth / 2}
        y={-LINE_WIDTH}
        width={COURT.laneWidth}
        height={COURT.freeThrowLineDepth + LINE_WIDTH}
        fill={colors.courtLane}
      />
      <Path d={buildSemicirclePath(COURT.freeThrowLineDepth, 0)} />
      <Path d={buildThreePointPath(arc)} />
      <Path
        d={`M${CENTER_X - COURT.backboardWidth / 2} ${COURT.backboardDepth} h${COURT.backboardWidth}`}
      />
      <Circle cx={CENTER_X} cy={COURT.basketDepth} r={COURT.rimRadius} />
      <Path d={buildSemicirclePath(COURT.depth, 1)} />
    </G>
  );
}
