import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useGameActions, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { LogRow } from '@/services/playQueue/types';
import { canHavePlayer, getAlternativeTypes } from '@/utils/scoring/corrections';
import { isFieldGoal } from '@/utils/scoring/playTypes';

import { LogRowView } from '../LogRowView';

export type CorrectionStep = 'actor' | 'type' | 'location' | 'insert';

type CorrectionMenuProps = {
  row: LogRow;
  onStep: (step: CorrectionStep) => void;
  onDone: () => void;
};

/** The original entry as it was recorded, then every entry that refers to it. */
function History({ row }: { row: LogRow }) {
  const { id } = row.entry;
  const laterRows = useLocalGame((game) => game.getLogRows()).filter(
    ({ kind, subject }) => kind !== 'play' && (subject.replacesPlayId ?? subject.id) === id,
  );
  if (laterRows.length === 0) return null;
  const firstRow = { ...row, subject: row.entry, isVoided: false, isCorrected: false, score: null };
  return (
    <Section title="History">
      <View>
        {[firstRow, ...laterRows].map((historyRow) => (
          <LogRowView key={historyRow.entry.id} row={historyRow} />
        ))}
      </View>
    </Section>
  );
}

/** Voids or restores the play, alone or with the others of its action that are in its state. */
function VoidOptions({ row, onDone }: Omit<CorrectionMenuProps, 'onStep'>) {
  const actions = useGameActions();
  const { entry, isVoided } = row;
  const actionPlays = useLocalGame((game) => game.getLogRows())
    .filter((other) => other.entry.actionId === entry.actionId && other.isVoided === isVoided)
    .map((other) => other.entry);
  const verb = isVoided ? 'Restore' : 'Void';
  const options = [{ title: `${verb} this play`, plays: [entry] }];
  if (actionPlays.length > 1) {
    options.push({
      title: `${verb} all ${actionPlays.length} entered together`,
      plays: actionPlays,
    });
  }
  return (
    <ListGroup>
      {options.map(({ title, plays }) => (
        <ListRow
          key={title}
          icon={isVoided ? 'refresh-outline' : 'close-circle-outline'}
          title={title}
          isDestructive={!isVoided}
          onPress={() => {
            if (isVoided) actions.restorePlays(plays);
            else actions.voidPlays(plays);
            onDone();
          }}
        />
      ))}
    </ListGroup>
  );
}

export function CorrectionMenu({ row, onStep, onDone }: CorrectionMenuProps) {
  const { type, teamId } = row.subject;
  const canEdit = !row.isVoided;
  return (
    <>
      <ListGroup>
        {canEdit && teamId !== null && (
          <ListRow
            icon="person-outline"
            title={canHavePlayer(type) ? 'Change player' : 'Change team'}
            onPress={() => onStep('actor')}
          />
        )}
        {canEdit && getAlternativeTypes(type).length > 0 && (
          <ListRow icon="create-outline" title="Change result" onPress={() => onStep('type')} />
        )}
        {canEdit && isFieldGoal(type) && (
          <ListRow
            icon="locate-outline"
            title="Change location"
            onPress={() => onStep('location')}
          />
        )}
        <ListRow
          icon="add-circle-outline"
          title="Insert a missed play after this"
          onPress={() => onStep('insert')}
        />
      </ListGroup>
      <VoidOptions row={row} onDone={onDone} />
      <History row={row} />
    </>
  );
}
