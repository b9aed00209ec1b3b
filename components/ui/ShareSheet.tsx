import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { createStyles, useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { CodeText } from './CodeText';
import { QrCode } from './QrCode';
import { ShareActions } from './ShareActions';
import { Sheet } from './Sheet';

type ShareSheetProps = PropsWithChildren<{
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** The link's path on the API's origin, such as /g/abc. */
  path: string;
  /** Precedes the link in the shared text. */
  message?: string;
  /** The code in the link, for people who prefer to type it. */
  code?: string;
}>;

export function ShareSheet({ path, message, code, children, ...sheetProps }: ShareSheetProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const link = `${useServices().apiUrl}${path}`;
  return (
    <Sheet {...sheetProps}>
      <View accessible role="img" aria-label="QR code of the link" style={styles.qrCode}>
        <QrCode value={link} size={176} color={colors.qrDark} />
      </View>
      {code ? <CodeText code={code} /> : null}
      <AppText selectable color="textSecondary" align="center">
        {link}
      </AppText>
      <ShareActions
        copyLabel="Copy link"
        copyText={link}
        shareMessage={message ? `${message}\n${link}` : link}
      />
      {children}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  qrCode: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.lg,
    backgroundColor: colors.qrLight,
  },
}));
