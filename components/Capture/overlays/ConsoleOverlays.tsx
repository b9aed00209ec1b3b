import { LocalBoxScore } from '@/components/Capture/LocalBoxScore';
import { GameLogSheet } from '@/components/GameLog/GameLogSheet';
import { SyncSheet } from '@/components/GameLog/SyncSheet';
import { ShareSheet } from '@/components/ui/ShareSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useCloseOverlay, useConsole } from '@/hooks/Capture/useConsole';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { getMatchupName } from '@/utils/gameStatus';

import { ConsoleMenu } from './ConsoleMenu';
import { ExitSheet } from './ExitSheet';
import { FixScoreSheet } from './FixScoreSheet';
import { PeriodEndSheet } from './PeriodEndSheet';
import { RosterSheet } from './RosterSheet';
import { SetClockSheet } from './SetClockSheet';
import { SetPeriodSheet } from './SetPeriodSheet';
import { SubstitutionSheet } from './SubstitutionSheet';
import { TrackingSwitches } from './TrackingSwitches';
import { useGameSection, usePlaySection } from './useMenuSections';

type OverlayProps = { onClose: () => void };

function GameMenu({ onClose }: OverlayProps) {
  return <ConsoleMenu sections={[useGameSection()]} onClose={onClose} />;
}

function PlayMenu({ isPhone, onClose }: OverlayProps & { isPhone: boolean }) {
  return <ConsoleMenu sections={[usePlaySection(isPhone), useGameSection()]} onClose={onClose} />;
}

function GameShareSheet({ onClose }: OverlayProps) {
  const game = useLocalGame((state) => state.game);
  return (
    <ShareSheet
      isOpen
      onClose={onClose}
      title="Share this game"
      subtitle="Anyone can scan this to follow the box score live."
      path={`/g/${game.shareSlug}`}
      message={getMatchupName(game)}
    />
  );
}

/** The one sheet or menu that is open over the console. */
export function ConsoleOverlays({ isPhone }: { isPhone: boolean }) {
  const overlay = useConsole((state) => state.overlay);
  const onClose = useCloseOverlay();
  switch (overlay?.name) {
    case undefined:
      return null;
    case 'substitution':
      return <SubstitutionSheet initialSide={overlay.side} onClose={onClose} />;
    case 'roster':
      return <RosterSheet initialSide={overlay.side} onClose={onClose} />;
    case 'playMenu':
      return <PlayMenu isPhone={isPhone} onClose={onClose} />;
    case 'gameMenu':
      return <GameMenu onClose={onClose} />;
    case 'setClock':
      return <SetClockSheet onClose={onClose} />;
    case 'setPeriod':
      return <SetPeriodSheet onClose={onClose} />;
    case 'periodEnd':
      return <PeriodEndSheet onClose={onClose} />;
    case 'fixScore':
      return <FixScoreSheet onClose={onClose} />;
    case 'boxScore':
      return (
        <Sheet isOpen onClose={onClose} title="Box score">
          <LocalBoxScore />
        </Sheet>
      );
    case 'log':
      return <GameLogSheet isOpen onClose={onClose} />;
    case 'tracking':
      return (
        <Sheet
          isOpen
          onClose={onClose}
          title="What to track"
          subtitle="These apply to the whole game, on every scorer’s device."
        >
          <TrackingSwitches />
        </Sheet>
      );
    case 'share':
      return <GameShareSheet onClose={onClose} />;
    case 'sync':
      return <SyncSheet isOpen onClose={onClose} />;
    case 'exit':
      return <ExitSheet onClose={onClose} />;
  }
}
