import { useState } from 'react';

import { useApiClient } from '@/contexts/ApiClientContext';
import { previewRosterImport } from '@/services/api/players';
import type { Schema } from '@/types/api';

type ImportedPlayer = Schema<'ImportedPlayer'>;

/** A player with a single name keeps it as the first name, which the API requires. */
function swapPlayerNames(player: ImportedPlayer): ImportedPlayer {
  if (!player.lastName) return player;
  return { ...player, firstName: player.lastName, lastName: player.firstName };
}

/** The rows that the server read from a file, and the user's edits before they are saved. */
export function useRosterImportDraft() {
  const api = useApiClient();
  const [draft, setDraft] = useState<Schema<'RosterImportPreview'> | null>(null);

  function editPlayers(edit: (players: ImportedPlayer[]) => ImportedPlayer[]) {
    setDraft((current) => current && { ...current, players: edit(current.players) });
  }

  return {
    draft,
    loadDraft: async (fileForm: FormData) => setDraft(await previewRosterImport(api, fileForm)),
    clearDraft: () => setDraft(null),
    swapNames: () => editPlayers((players) => players.map(swapPlayerNames)),
    removePlayer: (player: ImportedPlayer) =>
      editPlayers((players) => players.filter((other) => other !== player)),
  };
}
