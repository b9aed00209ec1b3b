import { useState } from 'react';

import { AlertsBell } from '@/components/Alerts/AlertsBell';
import { Screen } from '@/components/ui/Screen';

import { HomeGames } from './HomeGames';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

export function HomeScreen() {
  const [searchText, setSearchText] = useState('');
  const trimmedText = searchText.trim();
  return (
    <Screen isTabRoot title="Tallyhoop" actions={<AlertsBell />}>
      <SearchField text={searchText} onChangeText={setSearchText} />
      {trimmedText ? <SearchResults text={trimmedText} /> : <HomeGames />}
    </Screen>
  );
}
