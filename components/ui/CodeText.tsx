import { StyleSheet } from 'react-native';

import { fonts } from '@/constants/tokens';
import { formatCode } from '@/utils/codes';

import { AppText } from './AppText';

/** A claim, invite or scorer code, large enough to read out or copy by hand. */
export function CodeText({ code }: { code: string }) {
  return (
    <AppText selectable variant="display" align="center" style={styles.code}>
      {formatCode(code)}
    </AppText>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: fonts.bold, letterSpacing: 3 } });
