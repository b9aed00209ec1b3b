import { Circle } from 'react-native-svg';

import { COURT } from '@/constants/court';
import { useTheme } from '@/contexts/ThemeContext';
import type { CourtLocation } from '@/utils/court';

export type CourtShot = CourtLocation & { color: string; isMade: boolean };

type ShotMarkerProps = { shot: CourtShot; radius: number };

/** A make is a disc and a miss is a ring, so colour is not the only cue. `radius` is in feet. */
export function ShotMarker({ shot, radius }: ShotMarkerProps) {
  const { colors } = useTheme();
  return (
    <Circle
      cx={shot.x * COURT.width}
      cy={shot.y * COURT.depth}
      r={shot.isMade ? radius : radius * 0.8}
      fill={shot.isMade ? shot.color : colors.onTeam}
      stroke={shot.isMade ? colors.onTeam : shot.color}
      strokeWidth={radius * (shot.isMade ? 0.2 : 0.4)}
    />
  );
}
