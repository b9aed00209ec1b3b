import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { spacing } from '@/constants/tokens';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';

import { AppText } from '../AppText';

/** The props that bind a field to react-hook-form. */
export type FieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
};

type FieldFrameProps = PropsWithChildren<{ label?: string; hint?: string; error?: string }>;

/** A permanent label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  useChangeAnnouncement(error);
  return (
    <View style={styles.frame}>
      {label ? <AppText variant="bodyMedium">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText role="alert" variant="cell" color="red">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="cell" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.xs + 2 } });
