import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';

import { SectionHeading, type SectionHeadingProps } from './SectionHeading';

export function Section({ children, ...headingProps }: PropsWithChildren<SectionHeadingProps>) {
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
