import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { fonts, MIN_TOUCH_TARGET } from '@/constants/tokens';
import type { Schema } from '@/types/api';

/** The Game screen's title, which opens the event. Two lines fit the usual event name whole. */
export function EventTitle({ event }: { event: Schema<'EventSummary'> }) {
  return (
    <Touchable role="link" onPress={() => router.push(`/e/${event.slug}`)} style={styles.link}>
      <AppText variant="tab" color="onTeam" align="center" numberOfLines={2} style={styles.name}>
        {event.name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  name: { fontFamily: fonts.displayBold, lineHeight: 22, letterSpacing: 0.5 },
});
