import { useState, type PropsWithChildren } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StateView } from '@/components/ui/StateView';
import { FORM_MAX_WIDTH } from '@/constants/tokens';
import { useSheets } from '@/hooks/Sheets/useSheetQueries';
import { getSeasonCsvFile } from '@/services/exportFiles';
import type { Schema } from '@/types/api';

import { ExportAllowance } from './ExportAllowance';
import { FileRow } from './FileRow';
import { SheetActions } from './SheetActions';
import { SheetRow } from './SheetRow';

const EMPTY_STATE = (
  <StateView
    icon="document-text-outline"
    title="No stat sheets yet"
    message="When a game is finalized, its sheet appears here and goes to every coach by e-mail."
  />
);

/** `children` come first in the scrolling content. */
export function TeamSheets({ team, children }: PropsWithChildren<{ team: Schema<'TeamSummary'> }>) {
  const query = useSheets(team.id);
  const [openSheetId, setOpenSheetId] = useState<string | null>(null);
  const openSheet = query.data?.find((sheet) => sheet.id === openSheetId);
  return (
    <ScreenScrollView maxWidth={FORM_MAX_WIDTH} onRefresh={query.refetch}>
      {children}
      <QueryState query={query} skeleton={<SkeletonList rowHeight={96} />}>
        {(sheets) =>
          sheets.length === 0 ? (
            EMPTY_STATE
          ) : (
            <>
              <ExportAllowance />
              <ListGroup>
                <FileRow
                  icon="grid-outline"
                  title="Season spreadsheet"
                  description="Every player’s totals as CSV"
                  file={getSeasonCsvFile(team)}
                />
              </ListGroup>
              <Section title="Games">
                <ListGroup>
                  {sheets.map((sheet) => (
                    <SheetRow
                      key={sheet.id}
                      sheet={sheet}
                      onPress={() => setOpenSheetId(sheet.id)}
                    />
                  ))}
                </ListGroup>
                <ShowMoreButton query={query} />
              </Section>
            </>
          )
        }
      </QueryState>
      {openSheet && <SheetActions sheet={openSheet} onClose={() => setOpenSheetId(null)} />}
    </ScreenScrollView>
  );
}
