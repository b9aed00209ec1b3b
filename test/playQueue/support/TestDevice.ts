import type { Transport } from '@/services/playQueue/types';
import { FakeScoringServer } from '@/test/support/FakeScoringServer';
import type { PlayDraft, PlayType } from '@/utils/scoring/types';

import { SimulatedDevice } from './SimulatedDevice';

/** Lets promises settle, and fires the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function buildDraft(type: PlayType, playerId = 'home-12'): PlayDraft {
  return { type, playerId, teamId: playerId.split('-')[0] };
}

/** A device connected to an in-memory server. It needs Jest's fake timers. */
export class TestDevice extends SimulatedDevice {
  constructor(readonly server = new FakeScoringServer()) {
    const backend: Transport = {
      uploadBatch: async (_gameId, batch) => server.uploadBatch(batch),
      fetchLog: async (_gameId, query) => server.getLog(query),
      fetchAssignedGames: async () => [structuredClone(server.game)],
    };
    super(backend, server.game.id, advanceTime);
  }

  static async openConsole(server?: FakeScoringServer): Promise<TestDevice> {
    const device = new TestDevice(server);
    await device.launch();
    await device.openGame();
    return device;
  }

  /** Records each draft as an action of its own. */
  async record(...drafts: PlayDraft[]): Promise<void> {
    for (const draft of drafts) {
      this.actions.recordAction([draft]);
      await advanceTime();
    }
  }
}
