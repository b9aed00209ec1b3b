import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/tokens';
import { formatCode } from '@/utils/codes';

import { CodeText } from './CodeText';
import { Panel } from './Panel';
import { ShareActions } from './ShareActions';

export function CodePanel({ code, shareMessage }: { code: string; shareMessage: string }) {
  return (
    <Panel style={styles.panel}>
      <CodeText code={code} />
      <ShareActions copyLabel="Copy code" copyText={formatCode(code)} shareMessage={shareMessage} />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md, padding: spacing.md } });
