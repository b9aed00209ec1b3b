import { getTestStack } from '@/test/e2e/support/testStack';

import { defineScreens } from './support/defineScreens';

function buildPageUrl(path: string): string {
  return `${getTestStack().apiUrl}${path}`;
}

defineScreens([
  {
    name: 'link-game-live',
    path: ({ demo }) => buildPageUrl(`/g/${demo.liveGame.shareSlug}`),
    viewportHeight: 1500,
  },
  { name: 'link-game-final', path: ({ demo }) => buildPageUrl(`/g/${demo.finalGame.shareSlug}`) },
  {
    name: 'link-game-scheduled',
    path: ({ demo }) => buildPageUrl(`/g/${demo.scheduledGame.shareSlug}`),
  },
  { name: 'link-event', path: ({ demo }) => buildPageUrl(`/e/${demo.eventSlug}`) },
  { name: 'link-team', path: ({ demo }) => buildPageUrl(`/t/${demo.teamId}`) },
  { name: 'link-claim', path: ({ demo }) => buildPageUrl(`/claim/${demo.unusedClaimCode}`) },
  { name: 'link-deleted', path: () => buildPageUrl('/g/deleted') },
]);
