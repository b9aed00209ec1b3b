import * as Linking from 'expo-linking';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ShareActions } from '@/components/ui/ShareActions';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';

/** Offers the iCalendar feed at `path`, which follows later changes of time or court. */
export function CalendarButton({ path }: { path: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const feedUrl = `${useServices().apiUrl}${path}`;

  // An https link would import the games once. Android has no webcal handler by default.
  function openCalendarApp() {
    Linking.openURL(feedUrl.replace(/^https?:/, 'webcal:')).catch(() => setHasOpenFailed(true));
  }

  return (
    <>
      <Button
        variant="outline"
        size="compact"
        icon="calendar-outline"
        label="Add to calendar"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Add to calendar"
        subtitle="It updates when a time or court changes."
      >
        {hasOpenFailed && (
          <Notice tone="error" message="No calendar app opened. Copy the link instead." />
        )}
        <Button icon="calendar-outline" label="Open in my calendar" onPress={openCalendarApp} />
        <AppText color="textSecondary">
          For Google Calendar or Outlook, copy the link and add a calendar “From URL”.
        </AppText>
        <ShareActions copyLabel="Copy link" copyText={feedUrl} shareMessage={feedUrl} />
      </Sheet>
    </>
  );
}
