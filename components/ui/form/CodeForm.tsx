import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { spacing } from '@/constants/tokens';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { codeSchema } from '@/schemas/fields';
import { formatCode } from '@/utils/codes';

import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';

const codeFormSchema = z.object({ code: codeSchema });

type CodeFormProps = {
  label: string;
  hint?: string;
  submitLabel: string;
  initialCode?: string;
  onSubmit: (code: string) => Promise<unknown>;
};

/** One field for a claim, invite or scorer code. It is cleared after a success. */
export function CodeForm({ label, hint, submitLabel, initialCode = '', onSubmit }: CodeFormProps) {
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: formatCode(initialCode) },
  });
  const submission = useFormSubmit(form, async ({ code }) => {
    await onSubmit(code);
    form.reset({ code: '' });
  });
  return (
    <View style={styles.form}>
      <TextField
        control={form.control}
        name="code"
        label={label}
        hint={hint}
        placeholder="XXXXX-XXXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton {...submission} label={submitLabel} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
