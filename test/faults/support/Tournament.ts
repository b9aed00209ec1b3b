import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createGame, followTarget } from '@/dev/api/builders';
import {
  createApiClient,
  getData,
  signInLogin,
  type ApiClient,
  type ApiUser,
  type Schemas,
} from '@/dev/api/client';
import { buildPlay } from '@/dev/api/plays';
import { createGameScenario, type GameScenario } from '@/dev/api/scenario';
import { simulatePlays } from '@/dev/demo/simulatePlays';
import { waitUntil } from '@/dev/stack/waitUntil';

import type { Cluster } from './cluster';
import { Viewer } from './Viewer';

const COURT_COUNT = 3;
const GAME_COUNT = 90;
const GAME_PROGRESS = 0.06;
const PLAY_INTERVAL_MS = 100;
const RETRY_DELAY_MS = 200;
const RETRY_TIMEOUT_MS = 90_000;

type Game = Schemas['GameRecord'];
type Reply<Data> = { data?: Data; error?: unknown; response: Response };

/** Scores short games back to back on several courts, retrying as the app's queue does. */
export class Tournament {
  readonly finalGames: { game: Game; acknowledgedPlayIds: string[] }[] = [];
  readonly viewers: Viewer[] = [];
  /** The status of each failed request, or 0 when it got no reply. */
  readonly failureStatuses: number[] = [];
  private readonly clients: ApiClient[];
  private requestCount = 0;
  private scoring?: Promise<unknown>;

  private constructor(
    readonly cluster: Cluster,
    readonly operator: ApiUser,
    private readonly scenario: GameScenario,
    private readonly scheduledGames: Game[],
  ) {
    this.clients = cluster.apiUrls.map((url) => createApiClient(url, operator.session.token));
  }

  /** The operator also coaches and follows the home team, and so gets every sheet and alert. */
  static async start(cluster: Cluster): Promise<Tournament> {
    const operator = await signInLogin(cluster.stack.apiUrl, randomUUID());
    const scenario = await createGameScenario(operator, {
      home: { coachEmails: [operator.email] },
    });
    const { organization, home, away } = scenario;
    await followTarget(operator, 'team', home.id);
    await getData(operator.api.POST('/me/push-tokens', { body: { token: operator.login } }));
    const fields = { organizationId: organization.id, homeTeamId: home.id, awayTeamId: away.id };
    const games = Array.from({ length: GAME_COUNT }, () => createGame(operator, fields));

    const tournament = new Tournament(cluster, operator, scenario, await Promise.all(games));
    const courts = Array.from({ length: COURT_COUNT }, () => tournament.scoreCourt());
    tournament.scoring = Promise.all(courts);
    await tournament.waitForWholeGame();
    return tournament;
  }

  /** Resolves once a game that starts after this call is final. */
  async waitForWholeGame(): Promise<void> {
    const targetCount = this.finalGames.length + COURT_COUNT + 1;
    await waitUntil(`${targetCount} games are final`, () => this.finalGames.length >= targetCount);
  }

  /** Lets the games in progress end, and starts no more. */
  async finish(): Promise<void> {
    this.scheduledGames.length = 0;
    await this.scoring;
  }

  private async scoreCourt(): Promise<void> {
    for (let game = this.scheduledGames.pop(); game; game = this.scheduledGames.pop()) {
      await this.scoreGame(game);
    }
  }

  private async scoreGame(game: Game): Promise<void> {
    this.viewers.push(...this.cluster.apiUrls.map((url) => new Viewer([url], game.id)));
    const params = { path: { game_id: game.id } };
    const options = { seed: this.scheduledGames.length, progress: GAME_PROGRESS };
    const acknowledgedPlayIds: string[] = [];

    for (const play of simulatePlays(this.scenario, options).map(buildPlay)) {
      const { results } = await this.sendWithRetry((api) =>
        api.POST('/games/{game_id}/plays', { params, body: { plays: [play] } }),
      );
      if (results[0]?.status === 'rejected') throw new Error(JSON.stringify(results));
      acknowledgedPlayIds.push(play.id);
      await sleep(PLAY_INTERVAL_MS);
    }
    const body = { playCount: acknowledgedPlayIds.length };
    await this.sendWithRetry((api) => api.POST('/games/{game_id}/finalize', { params, body }));
    this.finalGames.push({ game, acknowledgedPlayIds });
  }

  /** Alternates between the API processes, as a load balancer would. */
  private async sendWithRetry<Data>(send: (api: ApiClient) => Promise<Reply<Data>>): Promise<Data> {
    const deadline = Date.now() + RETRY_TIMEOUT_MS;
    while (Date.now() < deadline) {
      this.requestCount += 1;
      const request = send(this.clients[this.requestCount % this.clients.length]!);
      const status = await request.then(
        ({ response }) => response.status,
        () => 0,
      );
      if (status !== 0 && status < 500) return getData(request);
      this.failureStatuses.push(status);
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`A request still failed after ${RETRY_TIMEOUT_MS} ms of retries`);
  }
}
