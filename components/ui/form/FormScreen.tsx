import { useState, type PropsWithChildren } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FORM_MAX_WIDTH, spacing } from '@/constants/tokens';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { Screen } from '../Screen';
import { ScreenFooter } from '../ScreenFooter';
import { DraftsContext, type CommitDraft } from './DraftsContext';
import { LeaveGuard } from './LeaveGuard';
import { SubmitButton } from './SubmitButton';

/** Keeps the focused input and its error above the footer, which moves up with the keyboard. */
const KEYBOARD_BOTTOM_OFFSET = 128;

type FormScreenProps<Values extends FieldValues, Output> = PropsWithChildren<{
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Saves, then navigates. A rejection is shown and the input is kept. */
  onSubmit: (values: Output) => Promise<unknown>;
  submitLabel: string;
}>;

export function FormScreen<Values extends FieldValues, Output>(
  props: FormScreenProps<Values, Output>,
) {
  const { title, form, onSubmit, submitLabel, children } = props;
  const insets = useSafeAreaInsets();
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmit(form, onSubmit);
  const [draftCommits] = useState(() => new Set<CommitDraft>());
  const [draftCount, setDraftCount] = useState(0);

  function submitForm() {
    const commitResults = [...draftCommits].map((commitDraft) => commitDraft());
    if (commitResults.every(Boolean)) submission.submit();
    else submission.reportInvalidInput();
  }

  return (
    <Screen title={title}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.fields}>
          <DraftsContext value={{ draftCommits, setDraftCount }}>{children}</DraftsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          <SubmitButton {...submission} label={submitLabel} submit={submitForm} />
        </ScreenFooter>
      </KeyboardStickyView>
      <LeaveGuard hasUnsavedInput={(isDirty || draftCount > 0) && !submission.isSubmitting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.xl,
    padding: spacing.md,
    paddingBottom: spacing.xxxl,
  },
});
