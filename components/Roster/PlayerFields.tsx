import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import {
  PRIVACY_MODE_DESCRIPTIONS,
  PRIVACY_MODE_LABELS,
  PRIVACY_MODES,
} from '@/constants/privacyModes';
import { spacing } from '@/constants/tokens';
import { useFontScale } from '@/hooks/useFontScale';
import type { PlayerFormValues } from '@/schemas/player';
import type { Schema } from '@/types/api';
import { getFullName } from '@/utils/playerRecords';

const MIN_NAME_WIDTH = 110;
const MIN_JERSEY_WIDTH = 64;

type PlayerFieldsProps = {
  form: UseFormReturn<PlayerFormValues>;
  teammates: Schema<'PlayerRecord'>[];
  /** The mode that a guardian chose. Looser modes are not offered. */
  guardianMode?: Schema<'PrivacyMode'> | null;
  autoFocus?: boolean;
  onSubmit: () => void;
};

export function PlayerFields({
  form,
  teammates,
  guardianMode,
  autoFocus,
  onSubmit,
}: PlayerFieldsProps) {
  const { control } = form;
  const fontScale = useFontScale();
  const nameStyle = { flexGrow: 2, flexBasis: MIN_NAME_WIDTH * fontScale };
  const jerseyStyle = { flexGrow: 1, flexBasis: MIN_JERSEY_WIDTH * fontScale };
  const [jersey, privacyMode] = useWatch({ control, name: ['jersey', 'privacyMode'] });
  const jerseyHolder = teammates.find((teammate) => jersey && teammate.jersey === jersey);
  const allowedModes = PRIVACY_MODES.slice(PRIVACY_MODES.indexOf(guardianMode ?? 'default'));
  const nameProps = {
    autoCapitalize: 'words',
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;
  return (
    <>
      <View style={styles.row}>
        <View style={nameStyle}>
          <TextField
            {...nameProps}
            control={control}
            name="firstName"
            label="First name"
            autoFocus={autoFocus}
            onSubmitEditing={() => form.setFocus('lastName')}
          />
        </View>
        <View style={nameStyle}>
          <TextField
            {...nameProps}
            control={control}
            name="lastName"
            label="Last name"
            onSubmitEditing={() => form.setFocus('jersey')}
          />
        </View>
        <View style={jerseyStyle}>
          <TextField
            control={control}
            name="jersey"
            label="Jersey"
            keyboardType="number-pad"
            maxLength={2}
            submitBehavior="submit"
            onSubmitEditing={onSubmit}
          />
        </View>
      </View>
      {jerseyHolder && (
        <Notice tone="warning" message={`${getFullName(jerseyHolder)} also wears #${jersey}.`} />
      )}
      <SegmentedField
        control={control}
        name="privacyMode"
        label="Shown in public as"
        hint={PRIVACY_MODE_DESCRIPTIONS[privacyMode]}
        options={allowedModes.map((value) => ({ value, label: PRIVACY_MODE_LABELS[value] }))}
      />
      {allowedModes.length < PRIVACY_MODES.length && (
        <Notice message="A parent or guardian chose this privacy. Only they can loosen it." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
