import type { Schema } from '@/types/api';
import { getMatchupName } from '@/utils/gameStatus';

import type { StatSheet } from './api/sheets';
import type { FileDownload } from './types';

export type ExportFile = Omit<FileDownload, 'api'>;

const PDF = 'application/pdf';
const CSV = 'text/csv';

export function getSheetFile({ pdfUrl, game }: StatSheet): ExportFile {
  return { path: pdfUrl, fileName: `${getMatchupName(game)} stat sheet.pdf`, mimeType: PDF };
}

export function getVerifiedCopyFile({ pdfUrl, verificationCode }: Schema<'SheetFile'>): ExportFile {
  return { path: pdfUrl, fileName: `Verified stat sheet ${verificationCode}.pdf`, mimeType: PDF };
}

export function getGameCsvFile({ teamId, game }: StatSheet): ExportFile {
  const path = `/teams/${teamId}/exports/games/${game.id}.csv`;
  return { path, fileName: `${getMatchupName(game)}.csv`, mimeType: CSV };
}

export function getMaxPrepsFile({ teamId, game }: StatSheet): ExportFile {
  const path = `/teams/${teamId}/exports/games/${game.id}/maxpreps.txt`;
  return { path, fileName: `${getMatchupName(game)} MaxPreps.txt`, mimeType: 'text/plain' };
}

export function getSeasonCsvFile(team: Schema<'TeamSummary'>): ExportFile {
  const path = `/teams/${team.id}/exports/season.csv`;
  return { path, fileName: `${team.name} ${team.season}.csv`, mimeType: CSV };
}
