import { HIGH_SCHOOL_RULES } from '@/test/support/scorerGame';
import { changeActor, changeLocation, changeType } from '@/utils/scoring/corrections';
import type { Play } from '@/utils/scoring/types';

import { buildPlays, type PartialPlay } from './buildPlays';

const buildPlay = (play: PartialPlay) => buildPlays([{ teamId: 'home', ...play }])[0] as Play;

test('a rebound moved to the other team changes its kind', () => {
  const changes = changeActor(buildPlay({ type: 'oreb' }), { teamId: 'away', playerId: 'a1' });

  expect(changes.type).toBe('dreb');
});

test('a rebound moved to a teammate keeps its kind', () => {
  const changes = changeActor(buildPlay({ type: 'oreb' }), { teamId: 'home', playerId: 'h2' });

  expect(changes.type).toBe('oreb');
});

test('a missed two moved behind the arc becomes a missed three', () => {
  const location = { x: 0.5, y: 0.8 };

  expect(changeLocation(buildPlay({ type: 'fg2_miss' }), location, HIGH_SCHOOL_RULES)).toEqual({
    ...location,
    type: 'fg3_miss',
  });
});

test('a field goal changed to a free throw loses its location', () => {
  expect(changeType('ft_made')).toEqual({ type: 'ft_made', x: null, y: null });
});
