import type { StatSheet } from '@/services/api/sheets';
import type { FakeRoutes } from '@/test/support/fakeApi';
import { buildScorerGame } from '@/test/support/scorerGame';
import type { Schema } from '@/types/api';

const GAME = buildScorerGame({ status: 'final', homeScore: 54, awayScore: 52 });

const SHEET_FILE: Schema<'SheetFile'> = {
  id: 'sheet-1',
  gameId: GAME.id,
  teamId: GAME.homeTeam.id,
  pdfUrl: '/sheets/sheet-1/pdf',
  verified: false,
  verificationCode: null,
  seasonKey: '2026-27',
  createdAt: '2027-01-09T18:00:00Z',
};

export const VERIFIED_COPY: Schema<'SheetFile'> = {
  ...SHEET_FILE,
  id: 'copy-1',
  pdfUrl: '/sheets/copy-1/pdf',
  verified: true,
  verificationCode: 'ABCDE23456',
};

const QUOTA_REFUSAL = { errorCode: 'export_quota_exceeded', message: 'No free exports left.' };

type Options = { usedCount?: number; expiresAt?: string; failedTo?: string[] };

/** Routes for one sheet, which keep the quota, the entitlement and the mail as the server would. */
export function createSheetRoutes(options: Options = {}): FakeRoutes {
  let { usedCount = 0, expiresAt = null, failedTo = [] } = options;
  const isActive = () => expiresAt !== null && Date.parse(expiresAt) > Date.now();
  const getSubscription = (): Schema<'Subscription'> => ({
    entitlement: { coachActive: isActive(), expiresAt },
    quota: { seasonKey: '2026-27', usedCount, limit: 3 },
  });
  const getSheet = (): StatSheet => ({
    ...SHEET_FILE,
    game: GAME,
    isCorrection: false,
    sentTo: ['ana@example.com'],
    pendingTo: [],
    failedTo,
    verifiedCopy: null,
  });

  return {
    'GET /me/staffed-teams': { body: { items: [GAME.homeTeam], nextOffset: null } },
    'GET /sheets': () => ({ body: { items: [getSheet()], nextOffset: null } }),
    'GET /me/subscription': () => ({ body: getSubscription() }),
    'POST /me/subscription': ({ body }) => {
      ({ expiresAt } = JSON.parse((body as Schema<'PurchaseReceipt'>).receipt));
      return { body: getSubscription() };
    },
    'POST /sheets/export': () => {
      if (isActive()) return { body: VERIFIED_COPY };
      if (usedCount === 3) return { status: 402, body: QUOTA_REFUSAL };
      usedCount += 1;
      return { body: VERIFIED_COPY };
    },
    'POST /sheets/sheet-1/resend': () => {
      failedTo = [];
      return { status: 204 };
    },
  };
}
