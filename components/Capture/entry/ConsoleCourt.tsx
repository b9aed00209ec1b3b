import { useShallow } from 'zustand/react/shallow';

import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { HalfCourt } from '@/components/Court/HalfCourt';
import { ShotMarker, type CourtShot } from '@/components/Court/ShotMarker';
import { lightColors } from '@/constants/colors';
import { COURT, THREE_POINT_LINES } from '@/constants/court';
import { useConsole, useDispatch } from '@/hooks/Capture/useConsole';
import { useTeam } from '@/hooks/Capture/useTeam';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { Entry } from '@/store/entry/types';
import type { Side } from '@/utils/scoring/types';

/** Feet of floor to tap behind the top of the arc. */
const DEPTH_BEHIND_ARC = 5;
const MARKER_RADIUS = 1.15;
/** The floor is light in both themes. */
const PENDING_SHOT_COLOR = lightColors.text;

/** The shot that is waiting for its shooter, its assist or its rebound. */
function getMarkedShot(entry: Entry, teamColors: Record<Side, string>): CourtShot | null {
  if (entry.mode === 'shot' && entry.location) {
    return { ...entry.location, color: PENDING_SHOT_COLOR, isMade: true };
  }
  if (entry.mode !== 'prompt' || !('shot' in entry.prompt)) return null;
  const { shooter, location } = entry.prompt.shot;
  const isMade = entry.prompt.kind === 'assist';
  return location && { ...location, color: teamColors[shooter.side], isMade };
}

function PendingShotMarker() {
  const teamColors = { away: useTeam('away').color, home: useTeam('home').color };
  const shot = useConsole(useShallow(({ entry }) => getMarkedShot(entry, teamColors)));
  return shot && <ShotMarker shot={shot} radius={MARKER_RADIUS} />;
}

export function ConsoleCourt() {
  const dispatch = useDispatch();
  const arc = useLocalGame(({ rules }) => rules.threePointArc);
  return (
    <HalfCourt
      arc={arc}
      label="Court: tap where the shot was taken"
      visibleDepth={COURT.basketDepth + THREE_POINT_LINES[arc].arcRadius + DEPTH_BEHIND_ARC}
      onPress={(location) => dispatch({ type: 'courtTapped', location })}
      style={layoutStyles.fill}
    >
      <PendingShotMarker />
    </HalfCourt>
  );
}
