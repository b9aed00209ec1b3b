import { router } from 'expo-router';

import { Columns } from '@/components/Browse/Columns';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSession } from '@/contexts/SessionContext';
import { setThemePreference, useThemeStore } from '@/store/themeStore';

import { AccountActions } from './AccountActions';
import { ProfileCard } from './ProfileCard';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AccountScreen() {
  const { user } = useSession();
  const themePreference = useThemeStore((state) => state.preference);
  return (
    <Screen isTabRoot title="Account">
      <ScreenScrollView>
        <Columns>
          <>
            <ProfileCard />
            <Section title="Fans and families">
              <ListGroup>
                <ListRow
                  icon="notifications-outline"
                  title="Alert settings"
                  onPress={() => router.push('/alert-settings')}
                />
                <ListRow
                  icon="shield-checkmark-outline"
                  title="Player privacy"
                  onPress={() => router.push('/player-privacy')}
                />
              </ListGroup>
            </Section>
            <Section title="Coaches">
              <ListGroup>
                <ListRow
                  icon="document-text-outline"
                  title="Stat sheets"
                  onPress={() => router.push('/sheets')}
                />
                <ListRow
                  icon="ribbon-outline"
                  title="Subscription"
                  onPress={() => router.push('/subscription')}
                />
              </ListGroup>
            </Section>
          </>
          <>
            <Section title="Appearance">
              <SegmentedControl
                label="Theme"
                options={THEME_OPTIONS}
                value={themePreference}
                onChange={setThemePreference}
              />
            </Section>
            <ListGroup>
              <ListRow
                icon="lock-closed-outline"
                title="Your privacy"
                description="No advertising, no tracking, no resale"
                onPress={() => router.push('/privacy')}
              />
            </ListGroup>
            {user && <AccountActions />}
          </>
        </Columns>
      </ScreenScrollView>
    </Screen>
  );
}
