import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { CalendarButton } from '@/components/Browse/CalendarButton';
import { ActionRow } from '@/components/Browse/ActionRow';
import { Button } from '@/components/ui/Button';
import { SOCIAL_LINK_KINDS } from '@/constants/socialLinks';
import { spacing } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useStaffedTeams } from '@/hooks/Sheets/useSheetQueries';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';

export function TeamActions({ team }: { team: Schema<'TeamPage'> }) {
  const { apiUrl, shareText } = useServices();
  const isStaff = useStaffedTeams().data?.some(({ id }) => id === team.id);

  function shareTeamPage() {
    shareText(`${team.name}\n${apiUrl}/t/${team.id}`).catch(() =>
      showToast('Sharing didn’t open. Please try again.', 'error'),
    );
  }

  function openLink(url: string) {
    Linking.openURL(url).catch(() => showToast('That link didn’t open.', 'error'));
  }

  return (
    <View style={styles.actions}>
      <ActionRow>
        {isStaff && (
          <Button
            variant="outline"
            size="compact"
            icon="document-text-outline"
            label="Stat sheets"
            onPress={() => router.push({ pathname: '/sheets', params: { teamId: team.id } })}
          />
        )}
        <Button
          variant="outline"
          size="compact"
          icon="share-outline"
          label="Share page"
          onPress={shareTeamPage}
        />
        <CalendarButton path={`/teams/${team.id}/calendar.ics`} />
        {team.socialLinks.map(({ kind, url }, index) => (
          <Button
            variant="outline"
            size="compact"
            key={index}
            {...SOCIAL_LINK_KINDS[kind]}
            onPress={() => openLink(url)}
          />
        ))}
      </ActionRow>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { paddingTop: spacing.md } });
