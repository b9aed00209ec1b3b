import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertsBell } from '@/components/Alerts/AlertsBell';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { CONTENT_MAX_WIDTH, spacing } from '@/constants/tokens';

import { HomeGames } from './HomeGames';
import { SearchResults } from './SearchResults';

export function HomeScreen() {
  const [searchText, setSearchText] = useState('');
  const trimmedText = searchText.trim();
  return (
    <Screen isTabRoot title="Tallyhoop" actions={<AlertsBell />}>
      <View style={styles.search}>
        <SearchField
          label="Search teams and events"
          text={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {trimmedText ? <SearchResults text={trimmedText} /> : <HomeGames />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
