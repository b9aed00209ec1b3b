import { View } from 'react-native';

import { fonts, radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

type JerseyDiscProps = { jersey: string | null | undefined; color: string; size?: number };

/** A player's avatar. Without a jersey it shows a figure, because initials would leak a name. */
export function JerseyDisc({ jersey, color, size = 44 }: JerseyDiscProps) {
  const styles = useStyles();
  const fontSize = Math.round(size * 0.42);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      {jersey ? (
        <AppText
          color="onTeam"
          allowFontScaling={false}
          style={[styles.text, { fontSize, lineHeight: Math.round(fontSize * 1.4) }]}
        >
          {jersey}
        </AppText>
      ) : (
        <Icon name="person" size={fontSize} color="onTeam" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.teamOutline,
  },
  text: { fontFamily: fonts.displayMedium },
}));
