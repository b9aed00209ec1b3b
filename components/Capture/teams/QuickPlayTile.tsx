import { PlayerTile } from '@/components/Capture/controls/PlayerTile';
import { useDispatch } from '@/hooks/Capture/useConsole';
import { useTeam } from '@/hooks/Capture/useTeam';
import type { QuickPlayType } from '@/store/entry/types';
import type { Side } from '@/utils/scoring/types';

const TEXTS: Record<QuickPlayType, { title: string; caption: string }> = {
  ft_made: { title: '+1', caption: 'Free throw' },
  fg2_made: { title: '+2', caption: 'Two' },
  fg3_made: { title: '+3', caption: 'Three' },
  foul: { title: 'Foul', caption: 'Team' },
};

/** Records a team play in one tap, for a team without a roster. */
export function QuickPlayTile({ side, playType }: { side: Side; playType: QuickPlayType }) {
  const dispatch = useDispatch();
  const team = useTeam(side);
  const { title, caption } = TEXTS[playType];
  return (
    <PlayerTile
      title={title}
      caption={caption}
      teamColor={team.color}
      tone="team"
      accessibilityLabel={`${title}, ${team.name}`}
      onPress={() => dispatch({ type: 'quickPlayTapped', side, playType })}
    />
  );
}
