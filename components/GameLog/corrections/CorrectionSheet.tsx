import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useGameActions, useLocalGame, useLocalGameStore } from '@/hooks/Scoring/useLocalGame';
import type { LogRow } from '@/services/playQueue/types';
import { formatClock } from '@/utils/gameClock';
import { getPeriodName } from '@/utils/periods';
import {
  changeActor,
  changeLocation,
  changeType,
  findAssist,
  getAlternativeTypes,
  INSERTABLE_TYPES,
  isAssistFor,
  type PlayChanges,
} from '@/utils/scoring/corrections';
import { describePlay } from '@/utils/scoring/describePlay';
import { PLAY_TYPE_LABELS } from '@/utils/scoring/labels';
import type { Play, PlayType } from '@/utils/scoring/types';

import { usePlayContext } from '../usePlayContext';
import { ActorPicker } from './ActorPicker';
import { AssistQuestion } from './AssistQuestion';
import { CorrectionMenu, type CorrectionStep } from './CorrectionMenu';
import { LocationPicker } from './LocationPicker';
import { TypePicker } from './TypePicker';

const STEP_PROMPTS: Record<CorrectionStep, string> = {
  actor: 'Who was it?',
  type: 'What was it?',
  location: 'Tap where the shot was taken.',
  insert: 'What happened next?',
};

/** `row` is an original play. Each choice records its correction at once. */
export function CorrectionSheet({ row, onClose }: { row: LogRow; onClose: () => void }) {
  const actions = useGameActions();
  const context = usePlayContext();
  const rules = useLocalGame((game) => game.rules);
  const tracksClock = useLocalGame((game) => game.tracking.tracksClock);
  const [step, setStep] = useState<CorrectionStep | null>(null);
  const [insertedType, setInsertedType] = useState<PlayType | null>(null);
  const [orphanedAssist, setOrphanedAssist] = useState<Play | null>(null);
  const localGameStore = useLocalGameStore();
  const play = row.subject;
  if (orphanedAssist) return <AssistQuestion assist={orphanedAssist} onClose={onClose} />;

  /** `result` is what `play` has become, or null if it was voided. */
  function finishEdit(result: Play | null) {
    const assist = findAssist(localGameStore.getState().activePlays, play);
    if (assist && !(result && isAssistFor(assist, result))) setOrphanedAssist(assist);
    else onClose();
  }

  function correctPlay(changes: PlayChanges) {
    const keys = Object.keys(changes) as (keyof PlayChanges)[];
    if (keys.some((key) => changes[key] !== play[key])) actions.correctPlay(play, changes);
    finishEdit({ ...play, ...changes });
  }

  function getSubtitle(): string {
    if (insertedType) return `Next: ${PLAY_TYPE_LABELS[insertedType]}. Who was it?`;
    if (step) return STEP_PROMPTS[step];
    const time = [
      getPeriodName(play.period, rules.periods),
      tracksClock && formatClock(play.clockSec),
    ];
    return [...time, row.isVoided && 'Voided'].filter(Boolean).join(' · ');
  }

  const goBack = () => (insertedType ? setInsertedType(null) : setStep(null));
  return (
    <Sheet
      isOpen
      title={describePlay(play, context)}
      subtitle={getSubtitle()}
      footer={step && <Button variant="outline" label="Back" onPress={goBack} />}
      onClose={onClose}
    >
      {step === null && (
        <CorrectionMenu row={row} onStep={setStep} onDone={() => finishEdit(null)} />
      )}
      {step === 'actor' && (
        <ActorPicker
          type={play.type}
          current={play}
          onSelect={(actor) => correctPlay(changeActor(play, actor))}
        />
      )}
      {step === 'type' && (
        <TypePicker
          types={getAlternativeTypes(play.type)}
          current={play.type}
          onSelect={(type) => correctPlay(changeType(type))}
        />
      )}
      {step === 'location' && (
        <LocationPicker
          play={play}
          onSelect={(location) => correctPlay(changeLocation(play, location, rules))}
        />
      )}
      {step === 'insert' && !insertedType && (
        <TypePicker types={INSERTABLE_TYPES} onSelect={setInsertedType} />
      )}
      {insertedType && (
        <ActorPicker
          type={insertedType}
          onSelect={(actor) => {
            actions.insertPlay(play, { ...actor, type: insertedType });
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
