import { router } from 'expo-router';

import { SignInGate } from '@/components/SignIn/SignInGate';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StateView } from '@/components/ui/StateView';
import { FORM_MAX_WIDTH } from '@/constants/tokens';
import { useAlerts, useMarkAlertsRead } from '@/hooks/Alerts/useAlertQueries';
import { useCoarseTime } from '@/hooks/useCoarseTime';
import type { Schema } from '@/types/api';
import { groupBy } from '@/utils/groupBy';
import { formatStartDay } from '@/utils/scheduleDates';
import { getDeviceTimeZone } from '@/utils/timeZones';

import { AlertRow } from './AlertRow';

function AlertsByDay({ alerts }: { alerts: Schema<'Alert'>[] }) {
  const nowMs = useCoarseTime();
  useMarkAlertsRead(alerts);
  if (alerts.length === 0) {
    return (
      <StateView
        icon="notifications-outline"
        title="No alerts yet"
        message="Tip-offs, close finishes and finals from what you follow will show up here."
        action={{ label: 'Find a team', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  const timeZone = getDeviceTimeZone();
  const alertsByDay = groupBy(alerts, (alert) => formatStartDay(alert.createdAt, timeZone, nowMs));
  return [...alertsByDay].map(([day, dayAlerts]) => (
    <Section key={day} title={day}>
      <ListGroup>
        {dayAlerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </ListGroup>
    </Section>
  ));
}

function AlertList() {
  const query = useAlerts();
  return (
    <ScreenScrollView maxWidth={FORM_MAX_WIDTH} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SkeletonList rowCount={5} />}>
        {(alerts) => <AlertsByDay alerts={alerts} />}
      </QueryState>
      <ShowMoreButton query={query} />
    </ScreenScrollView>
  );
}

export function AlertsScreen() {
  const settingsButton = (
    <IconButton
      icon="options-outline"
      label="Alert settings"
      onPress={() => router.push('/alert-settings')}
    />
  );
  return (
    <Screen title="Alerts" actions={settingsButton}>
      <SignInGate
        icon="notifications-outline"
        title="Hear it first"
        message="Sign in and follow a team to get tip-offs, close finishes and finals."
      >
        <AlertList />
      </SignInGate>
    </Screen>
  );
}
