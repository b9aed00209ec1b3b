import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { FORM_MAX_WIDTH } from '@/constants/tokens';

export function PrivacyScreen() {
  return (
    <Screen title="Your privacy">
      <ScreenScrollView maxWidth={FORM_MAX_WIDTH}>
        <ListGroup>
          <ListRow
            icon="megaphone-outline"
            title="No advertising"
            description="The app shows no ads and contains no advertising code."
          />
          <ListRow
            icon="eye-off-outline"
            title="No tracking"
            description="We use no analytics and don’t follow you across apps or websites."
          />
          <ListRow
            icon="pricetag-outline"
            title="No resale"
            description="We never sell data about you or a player."
          />
        </ListGroup>
        <Section title="Players">
          <AppText variant="bodyLarge" color="textSecondary">
            Box scores are public. They show a first name and last initial, or a full name at events
            that choose to publish them. A parent or guardian can show only a jersey number, or hide
            their player entirely. The change applies at once, to past games too.
          </AppText>
          <Button
            variant="outline"
            label="Set a player’s privacy"
            onPress={() => router.push('/player-privacy')}
          />
        </Section>
        <Section title="You">
          <AppText variant="bodyLarge" color="textSecondary">
            Watching needs no account. If you sign in, we keep your name, e-mail address, follows,
            roles and the address that alerts are sent to. You can delete your account at any time
            from the Account tab.
          </AppText>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
