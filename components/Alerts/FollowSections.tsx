import { useState } from 'react';

import { FollowBadge } from '@/components/Following/FollowBadge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { AlertToggles, Follow } from '@/services/api/follows';
import { getFollowName } from '@/utils/follows';
import { formatDayRange, formatShortDate } from '@/utils/scheduleDates';

import { ALERT_TYPE_ORDER, ALERT_TYPES } from './alertTypes';
import { FollowAlertsSheet } from './FollowAlertsSheet';

const SECTIONS = [
  { targetType: 'team', title: 'Teams' },
  { targetType: 'event', title: 'Events' },
  { targetType: 'game', title: 'Games' },
] as const;

function describeToggles(toggles: AlertToggles): string {
  const enabledTypes = ALERT_TYPE_ORDER.filter((type) => toggles[type]);
  if (enabledTypes.length === ALERT_TYPE_ORDER.length) return 'All alerts';
  return enabledTypes.map((type) => ALERT_TYPES[type].title).join(', ') || 'No alerts';
}

function describeFollow({ game, team, event, alerts }: Follow): string {
  const parts = [
    team?.season,
    event && formatDayRange(event.startDate, event.endDate),
    game && formatShortDate(game.startAt, game.timeZone),
    describeToggles(alerts),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Every follow by type. A row opens that follow's own toggles. */
export function FollowSections({ follows }: { follows: Follow[] }) {
  const [openTargetId, setOpenTargetId] = useState<string | null>(null);
  const openFollow = follows.find((follow) => follow.targetId === openTargetId);
  const sections = SECTIONS.map(({ targetType, title }) => ({
    title,
    items: follows.filter((follow) => follow.targetType === targetType),
  })).filter(({ items }) => items.length > 0);

  if (follows.length === 0) {
    return <Notice message="Follow a team, game or event, and you can set its own alerts here." />;
  }
  return (
    <>
      {sections.map(({ title, items }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {items.map((follow) => (
              <ListRow
                key={follow.targetId}
                leading={<FollowBadge follow={follow} size={40} />}
                title={getFollowName(follow)}
                description={describeFollow(follow)}
                onPress={() => setOpenTargetId(follow.targetId)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      {openFollow && (
        <FollowAlertsSheet follow={openFollow} onClose={() => setOpenTargetId(null)} />
      )}
    </>
  );
}
