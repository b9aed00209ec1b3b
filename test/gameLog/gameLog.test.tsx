import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { GameLog } from '@/components/GameLog/GameLog';
import { LocalGameGate } from '@/components/GameLog/LocalGameGate';
import { SyncAlert } from '@/components/GameLog/SyncAlert';
import { SyncIndicator } from '@/components/GameLog/SyncIndicator';
import { POLL_INTERVAL_MS } from '@/services/playQueue/GameSync';
import type { FakeScoringServer } from '@/test/support/FakeScoringServer';
import { renderWithProviders } from '@/test/support/render';

import { advanceTime, createServer, findButton, MAYA, NORA } from './support';

async function renderLog(server: FakeScoringServer, isSignedIn = true) {
  const view = await renderWithProviders(
    <LocalGameGate gameId={server.game.id}>
      <SyncAlert />
      <GameLog />
      <SyncIndicator variant="tile" />
    </LocalGameGate>,
    { isSignedIn, routes: server.routes },
  );
  const press = async (name: string | RegExp) => view.user.press(await findButton(name));
  return { ...view, press };
}

const buildRefusal = (status: number) => ({
  status,
  body: { errorCode: 'refused', message: 'Refused.' },
});

describe('opening a game', () => {
  test('asks a signed-out user to sign in', async () => {
    await renderLog(createServer([]), false);

    expect(await screen.findByText('Sign in to score')).toBeOnTheScreen();
  });

  test.each([
    ['networkError' as const, 'This game isn’t on this device yet'],
    [buildRefusal(403), 'You’re not a scorer for this game'],
    [buildRefusal(404), 'This game is no longer available'],
  ])('explains a failure of %j', async (failure, title) => {
    const server = createServer([]);
    server.failure = failure;

    await renderLog(server);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});

test('a row shows its jersey, scorer, sync state and score', async () => {
  await renderLog(createServer([{ type: 'fg3_made', ...MAYA }]));

  const row = await findButton(/#12 Maya R. makes a three/);

  expect(row).toHaveTextContent(/1st · Scored by Sam Lee · Sent0–3/);
});

test('a correction made offline shows as not sent', async () => {
  const server = createServer([{ type: 'foul', ...MAYA }]);
  const { press } = await renderLog(server);
  await press(/Maya R. foul/);
  server.failure = 'networkError';

  await press('Change player');
  await press('#5 Nora B., River City Storm');

  expect(await findButton(/Corrected: #5 Nora B. foul/)).toHaveTextContent(
    /Scored by you · Not sent yet/,
  );
});

test('choosing the player that a play already has records nothing', async () => {
  const server = createServer([{ type: 'foul', ...MAYA }]);
  const { press } = await renderLog(server);
  await press(/Maya R. foul/);

  await press('Change player');
  await press('#12 Maya R., Northside Hawks');
  await advanceTime(POLL_INTERVAL_MS);

  expect(server.plays).toHaveLength(1);
});

test('a substitution can be voided whole from either of its rows', async () => {
  const server = createServer([
    { type: 'sub_out', ...MAYA, actionId: 'substitution' },
    { type: 'sub_in', teamId: 'home', playerId: 'home-0', actionId: 'substitution' },
  ]);
  const { press } = await renderLog(server);

  await press(/Maya R. goes out/);
  await press('Void all 2 entered together');
  await advanceTime(0);

  expect(server.plays.slice(2).map((play) => play.targetPlayId)).toEqual(['other-1', 'other-2']);
});

describe('an assisted basket', () => {
  async function openBasket() {
    const server = createServer([
      { type: 'fg2_made', ...MAYA },
      { type: 'foul', ...NORA },
      { type: 'ast', teamId: 'home', playerId: 'home-3' },
    ]);
    const view = await renderLog(server);
    await view.press(/Maya R. makes a two/);
    return { ...view, server };
  }

  test.each([
    ['changed to a miss', ['Change result', 'Missed two']],
    ['voided', ['Void this play']],
  ])('that is %s offers to void its assist', async (_name, buttonNames) => {
    const { press, server } = await openBasket();

    for (const name of [...buttonNames, 'Void the assist']) await press(name);
    await advanceTime(POLL_INTERVAL_MS);

    expect(server.plays.at(-1)?.targetPlayId).toBe('other-3');
  });

  test('that is changed to a three keeps its assist without a question', async () => {
    const { press } = await openBasket();

    for (const name of ['Change result', 'Three']) await press(name);

    expect(screen.queryByText('Void its assist too?')).not.toBeOnTheScreen();
  });
});

describe('a play that the server refuses', () => {
  async function refuseVoid() {
    const server = createServer([{ type: 'stl', ...NORA }]);
    const view = await renderLog(server);
    await view.press(/Nora B. steal/);
    server.game.status = 'final';
    await view.press('Void this play');
    await view.press('Sync: Needs review · 1');
    return { ...view, server };
  }

  test('is listed with the server’s reason', async () => {
    await refuseVoid();

    expect(screen.getByText('This game is final.')).toBeOnTheScreen();
  });

  test('is stored by Resend once the cause has passed', async () => {
    const { press, server } = await refuseVoid();
    server.game.status = 'live';

    await press('Resend all');

    expect(await findButton('Sync: All plays sent')).toBeOnTheScreen();
    expect(server.plays).toHaveLength(2);
  });

  test('can still be resent after it is set aside', async () => {
    const { press } = await refuseVoid();

    await press('Set all aside');

    expect(await findButton('Sync: All plays sent')).toBeOnTheScreen();
    expect(await findButton('Resend Voided: #5 Nora B. steal')).toBeEnabled();
  });
});

test('a failed write raises an alert until it succeeds', async () => {
  const server = createServer([{ type: 'stl', ...NORA }]);
  const { press } = await renderLog(server);
  await press(/Nora B. steal/);
  server.failure = 'networkError';
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await press('Void this play');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save 1 play/);

  await advanceTime(POLL_INTERVAL_MS);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a device that was taken over says so', async () => {
  const server = createServer([{ type: 'stl', ...NORA }]);
  await renderLog(server);
  await findButton('Sync: All plays sent');

  server.devices.forEach((device) => server.retireDevice(device.deviceId));
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByRole('alert')).toHaveTextContent(/Another device took over/);
});
