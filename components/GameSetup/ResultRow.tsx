import { useState } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { Schema } from '@/types/api';

import { ResultSheet } from './ResultSheet';

type ResultRowProps = Omit<ListRowProps, 'onPress'> & { game: Schema<'GameSummary'> };

/** A list row that opens the sheet for a forfeit or a score without plays. */
export function ResultRow({ game, ...rowProps }: ResultRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon="create-outline" {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && <ResultSheet game={game} onClose={() => setIsOpen(false)} />}
    </>
  );
}
