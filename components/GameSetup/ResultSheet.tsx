import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useFormState, useWatch, type Control } from 'react-hook-form';

import { FieldFrame } from '@/components/ui/form/FieldFrame';
import { FieldRow } from '@/components/ui/form/FieldRow';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { TextField } from '@/components/ui/form/TextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { useEnterResult } from '@/hooks/GameSetup/useGameMutations';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import {
  buildGameResult,
  FORFEIT_SCORE,
  getResultFormValues,
  resultFormSchema,
  type ResultFormValues,
} from '@/schemas/result';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';
import { DISPLAY_SIDES, getTeam } from '@/utils/gameSides';

const RESULT_TYPE_OPTIONS = [
  { value: 'score_only', label: 'Final score' },
  { value: 'forfeit', label: 'Forfeit' },
];

type ResultFieldsProps = { control: Control<ResultFormValues>; game: Schema<'GameSummary'> };

function ScoreFields({ control, game }: ResultFieldsProps) {
  return (
    <FieldRow>
      {DISPLAY_SIDES.map((side) => (
        <TextField
          key={side}
          control={control}
          name={`${side}Score`}
          label={getTeam(game, side).name}
          placeholder="Points"
          keyboardType="number-pad"
          maxLength={3}
        />
      ))}
    </FieldRow>
  );
}

function ForfeitField({ control, game }: ResultFieldsProps) {
  const { field, fieldState } = useController({ control, name: 'forfeitingSide' });
  return (
    <FieldFrame
      label="Which team forfeited?"
      hint={`The other team wins ${FORFEIT_SCORE}–0.`}
      error={fieldState.error?.message}
    >
      <ListGroup>
        {DISPLAY_SIDES.map((side) => (
          <ListRow
            key={side}
            leading={<TeamBadge team={getTeam(game, side)} />}
            title={getTeam(game, side).name}
            isSelected={field.value === side}
            onPress={() => field.onChange(side)}
          />
        ))}
      </ListGroup>
    </FieldFrame>
  );
}

export function ResultSheet({ game, onClose }: { game: Schema<'GameSummary'>; onClose(): void }) {
  const form = useForm({
    resolver: zodResolver(resultFormSchema),
    defaultValues: getResultFormValues(game),
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const isForfeit = useWatch({ control, name: 'resultType' }) === 'forfeit';
  const entry = useEnterResult(game.id, () => {
    onClose();
    showToast('Result saved');
  });
  const submission = useFormSubmit(form, (values) => entry.mutateAsync(buildGameResult(values)));

  return (
    <FormSheet
      title="Enter result"
      subtitle="The game becomes final, without player stats."
      submitLabel="Save result"
      submission={submission}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      <SegmentedField
        control={control}
        name="resultType"
        label="Result"
        options={RESULT_TYPE_OPTIONS}
      />
      {isForfeit ? (
        <ForfeitField control={control} game={game} />
      ) : (
        <ScoreFields control={control} game={game} />
      )}
    </FormSheet>
  );
}
