import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipListField } from '@/components/ui/form/ChipListField';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { SelectField } from '@/components/ui/form/SelectField';
import { TextField } from '@/components/ui/form/TextField';
import {
  AGE_GROUPS,
  MAX_COACH_EMAIL_COUNT,
  MAX_SOCIAL_LINK_COUNT,
  PROGRAM_TYPE_OPTIONS,
} from '@/constants/programs';
import { spacing } from '@/constants/tokens';
import { emailSchema } from '@/schemas/fields';
import { socialLinkSchema, type TeamFormValues } from '@/schemas/team';

import { ColorField } from './ColorField';
import { LogoField } from './LogoField';

const AGE_GROUP_OPTIONS = [
  { value: null, label: 'None' },
  ...AGE_GROUPS.map((ageGroup) => ({ value: ageGroup, label: ageGroup })),
];

export function TeamFields({ control }: { control: Control<TeamFormValues> }) {
  const isClub = useWatch({ control, name: 'programType' }) === 'club';
  return (
    <>
      <LogoField control={control} />
      <TextField
        control={control}
        name="name"
        label="Team name"
        placeholder="Northside Hawks"
        autoCapitalize="words"
      />
      <SegmentedField
        control={control}
        name="programType"
        label="Program"
        options={PROGRAM_TYPE_OPTIONS}
      />
      <View style={styles.row}>
        {isClub && (
          <View style={styles.cell}>
            <SelectField
              control={control}
              name="ageGroup"
              label="Age group"
              options={AGE_GROUP_OPTIONS}
            />
          </View>
        )}
        <View style={styles.cell}>
          <TextField control={control} name="season" label="Season" />
        </View>
      </View>
      <ColorField control={control} />
      <ChipListField
        control={control}
        name="socialLinks"
        label="Social links"
        placeholder="instagram.com/yourteam"
        addLabel="Add social link"
        itemSchema={socialLinkSchema}
        maxCount={MAX_SOCIAL_LINK_COUNT}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipListField
        control={control}
        name="coachEmails"
        label="Coach e-mails"
        hint="Each coach gets the stat sheet when a game is finalized."
        placeholder="coach@example.com"
        addLabel="Add coach e-mail"
        itemSchema={emailSchema}
        maxCount={MAX_COACH_EMAIL_COUNT}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
