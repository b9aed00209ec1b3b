import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { openSettings } from 'expo-linking';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { LIMITED_FONT_SCALE, radius, spacing } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { createStyles } from '@/contexts/ThemeContext';
import type { TeamFormValues } from '@/schemas/team';

const PERMISSION_MESSAGE =
  'Tallyhoop can’t open your photos. In Settings, choose Tallyhoop and allow access to Photos.';

export function LogoField({ control }: { control: Control<TeamFormValues> }) {
  const styles = useStyles();
  const { apiUrl, pickLogo } = useServices();
  const { field } = useController({ control, name: 'logo' });
  const backgroundColor = useWatch({ control, name: 'color' });
  const picker = useMutation({
    mutationFn: () => pickLogo(),
    onSuccess: (result) => {
      if (result.status === 'picked') field.onChange(result.file);
    },
  });
  const uri = typeof field.value === 'string' ? `${apiUrl}${field.value}` : field.value?.uri;

  return (
    <View style={styles.field}>
      <Touchable
        aria-label={uri ? 'Change logo' : 'Add logo'}
        onPress={() => picker.mutate()}
        style={[styles.frame, uri ? { backgroundColor } : styles.emptyFrame]}
      >
        {uri ? (
          <Image source={uri} accessibilityLabel="Team logo" style={StyleSheet.absoluteFill} />
        ) : (
          <>
            <Icon name="image-outline" size={28} color="textSecondary" />
            <AppText
              variant="captionMedium"
              color="textSecondary"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              Add logo
            </AppText>
          </>
        )}
      </Touchable>
      {uri ? (
        <View style={styles.buttons}>
          <Button
            variant="text"
            size="compact"
            icon="image-outline"
            label="Replace"
            accessibilityLabel="Replace logo"
            onPress={picker.mutate}
          />
          <Button
            variant="text"
            size="compact"
            icon="trash-outline"
            label="Remove"
            accessibilityLabel="Remove logo"
            onPress={() => field.onChange(null)}
          />
        </View>
      ) : null}
      {picker.data?.status === 'denied' && (
        <Notice
          tone="warning"
          message={PERMISSION_MESSAGE}
          action={{ label: 'Settings', onPress: () => void openSettings() }}
        />
      )}
      {picker.isError && (
        <Notice tone="error" message="That picture couldn’t be read. Choose a JPEG or PNG." />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    width: 110,
    height: 110,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  emptyFrame: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
}));
