import { useEffect, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import type { ZodType } from 'zod';

import { spacing } from '@/constants/tokens';
import { useRequiredContext } from '@/contexts/useRequiredContext';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { DraftsContext } from './DraftsContext';
import type { FieldProps } from './FieldFrame';
import { TextBox } from './TextBox';

type ChipListFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  TextInputProps & {
    itemSchema: ZodType<string, string>;
    addLabel: string;
    maxCount: number;
  };

/** Edits an array of distinct strings. Several can be entered at once, separated by commas. */
export function ChipListField<Values extends FieldValues, Output>(
  props: ChipListFieldProps<Values, Output>,
) {
  const { control, name, itemSchema, addLabel, maxCount, ...textBoxProps } = props;
  const { field, fieldState } = useController({ control, name });
  const { draftCommits, setDraftCount } = useRequiredContext(DraftsContext, 'DraftsContext');
  const [draft, setDraft] = useState('');
  const [draftError, setDraftError] = useState<string>();
  const items: string[] = field.value;
  const hasDraft = draft.trim() !== '';

  function commitDraft() {
    const entries = draft.split(/,\s|;/).map((entry) => entry.trim());
    const parsed = itemSchema.array().safeParse(entries.filter(Boolean));
    if (!parsed.success) {
      setDraftError(parsed.error.issues[0]?.message);
      return false;
    }
    const nextItems = [...new Set([...items, ...parsed.data])];
    if (nextItems.length > maxCount) {
      setDraftError(`You can add up to ${maxCount}.`);
      return false;
    }
    if (nextItems.length > items.length) field.onChange(nextItems);
    setDraft('');
    return true;
  }

  useEffect(() => {
    draftCommits.add(commitDraft);
    return () => void draftCommits.delete(commitDraft);
  });

  useEffect(() => {
    if (!hasDraft) return;
    setDraftCount((count) => count + 1);
    return () => setDraftCount((count) => count - 1);
  }, [hasDraft, setDraftCount]);

  return (
    <View style={styles.field}>
      <TextBox
        returnKeyType="done"
        submitBehavior="submit"
        {...textBoxProps}
        value={draft}
        error={draftError ?? fieldState.error?.message}
        onChangeText={(text) => {
          setDraft(text);
          setDraftError(undefined);
        }}
        onSubmitEditing={commitDraft}
        accessory={
          <Button
            variant="outline"
            label="Add"
            accessibilityLabel={addLabel}
            onPress={commitDraft}
          />
        }
      />
      {items.length > 0 && (
        <View style={styles.chips}>
          {items.map((item) => (
            <Chip
              key={item}
              label={item}
              onRemove={() => field.onChange(items.filter((other) => other !== item))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
