import { screen } from '@testing-library/react-native';

import { JoinScreen } from '@/components/Scorers/JoinScreen';
import { FakeScoringServer } from '@/test/support/FakeScoringServer';
import { renderWithProviders } from '@/test/support/render';

test('a joined game shows its current status, not its status at redemption', async () => {
  const server = new FakeScoringServer({ status: 'final' });
  const games = [{ ...server.game, status: 'scheduled' }];
  const { user } = await renderWithProviders(<JoinScreen />, {
    isSignedIn: true,
    routes: {
      ...server.routes,
      'POST /me/scorer-codes': { body: { eventName: null, court: null, games } },
    },
  });
  await user.paste(await screen.findByLabelText('Scorer code'), 'ABCDE-FGHJK');

  await user.press(screen.getByRole('button', { name: 'Join as scorer' }));

  expect(await screen.findByRole('button', { name: /^Review River City/ })).toBeOnTheScreen();
});
